export async function upsertLimit(database, { userId, countryCode, maxDays, yearStart, isTarget }) {
  await database.query(
    `INSERT INTO residency_limits (user_id, country_code, max_days, year_start, is_target)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, country_code) DO UPDATE SET max_days = $3, year_start = $4, is_target = $5`,
    [userId, countryCode, maxDays, yearStart, isTarget],
  );
}

export async function deleteLimit(database, { userId, countryCode }) {
  await database.query("DELETE FROM residency_limits WHERE user_id = $1 AND country_code = $2", [
    userId,
    countryCode,
  ]);
}
