import { queryRows } from "../../database/queries.js";

/** Returns the user's records by ascending date, optionally only from firstDate to lastDate. */
export async function listDayRecords(
  database,
  { userId, firstDate = "-infinity", lastDate = "infinity" },
) {
  return queryRows(
    database,
    `SELECT date, country_codes, source, exemption FROM day_records
     WHERE user_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date`,
    [userId, firstDate, lastDate],
  );
}

/**
 * Returns `{ date, oldCountryCodes, oldSource, oldExemption, newCountryCodes, newSource,
 * newExemption, createdAt }` by ascending date, oldest change first. Null codes mean no record.
 */
export async function listDayRevisions(database, { userId, firstDate, lastDate }) {
  return queryRows(
    database,
    `SELECT date, old_country_codes, old_source, old_exemption,
       new_country_codes, new_source, new_exemption, created_at
     FROM day_revisions WHERE user_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date, id`,
    [userId, firstDate, lastDate],
  );
}

/** Returns `{ date, note }` for each date that has a note, by ascending date. */
export async function listDayNotes(database, { userId, firstDate, lastDate }) {
  return queryRows(
    database,
    `SELECT date, note FROM day_notes
     WHERE user_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date`,
    [userId, firstDate, lastDate],
  );
}

export async function upsertDayRecords(database, { userId, dayRecords }) {
  await database.query(
    `INSERT INTO day_records (user_id, date, country_codes, source, exemption)
     SELECT $1, date, "countryCodes", source, exemption
     FROM json_to_recordset($2)
       AS record (date date, "countryCodes" text[], source text, exemption text)
     ON CONFLICT (user_id, date) DO UPDATE
     SET country_codes = excluded.country_codes, source = excluded.source,
       exemption = excluded.exemption`,
    [userId, JSON.stringify(dayRecords)],
  );
}

export async function deleteDayRecords(database, { userId, dates }) {
  await database.query("DELETE FROM day_records WHERE user_id = $1 AND date = ANY($2)", [
    userId,
    dates,
  ]);
}

export async function insertDayRevisions(database, { userId, revisions, createdAt }) {
  const rows = revisions.map(({ date, oldRecord, newRecord }) => ({
    date,
    old_codes: oldRecord?.countryCodes,
    old_source: oldRecord?.source,
    old_exemption: oldRecord?.exemption,
    new_codes: newRecord?.countryCodes,
    new_source: newRecord?.source,
    new_exemption: newRecord?.exemption,
  }));
  await database.query(
    `INSERT INTO day_revisions (user_id, date, old_country_codes, old_source, old_exemption,
       new_country_codes, new_source, new_exemption, created_at)
     SELECT $1, date, old_codes, old_source, old_exemption, new_codes, new_source, new_exemption, $3
     FROM json_to_recordset($2) AS revision (date date, old_codes text[], old_source text,
       old_exemption text, new_codes text[], new_source text, new_exemption text)`,
    [userId, JSON.stringify(rows), createdAt],
  );
}

/** Returns false when uploadId is already recorded for the user. */
export async function insertDayUpload(database, { userId, uploadId }) {
  const { rowCount } = await database.query(
    "INSERT INTO day_uploads (user_id, upload_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [userId, uploadId],
  );
  return rowCount === 1;
}

export async function upsertDayNote(database, { userId, date, note }) {
  await database.query(
    `INSERT INTO day_notes (user_id, date, note) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, date) DO UPDATE SET note = excluded.note`,
    [userId, date, note],
  );
}

export async function deleteDayNote(database, { userId, date }) {
  await database.query("DELETE FROM day_notes WHERE user_id = $1 AND date = $2", [userId, date]);
}
