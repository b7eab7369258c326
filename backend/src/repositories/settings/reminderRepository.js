import { queryRows } from "../../database/queries.js";

export async function listOnboardedUserIds(database) {
  const rows = await queryRows(
    database,
    "SELECT id FROM users WHERE tracking_start_date IS NOT NULL",
  );
  return rows.map((row) => row.id);
}

export async function listUserIdsWithConnections(database) {
  const rows = await queryRows(database, "SELECT DISTINCT user_id FROM bank_connections");
  return rows.map((row) => row.userId);
}
