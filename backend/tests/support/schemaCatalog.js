async function queryNames(database, text) {
  const { rows } = await database.query({ text, rowMode: "array" });
  return rows.flat().sort();
}

export function listTableNames(database) {
  return queryNames(database, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
}

/** Returns `users` and every table that its ON DELETE CASCADE reaches, directly or not. */
export function listCascadingTableNames(database) {
  return queryNames(
    database,
    `WITH RECURSIVE cascading (table_id) AS (
       SELECT 'users'::regclass::oid
       UNION
       SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = table_id
       WHERE confdeltype = 'c'
     )
     SELECT table_id::regclass::text FROM cascading`,
  );
}
