import { queryRow } from "../../database/queries.js";

export async function countQuestions(database, { userId, monthStart }) {
  const usage = await queryRow(
    database,
    "SELECT question_count FROM assistant_usage WHERE user_id = $1 AND month_start = $2",
    [userId, monthStart],
  );
  return usage?.questionCount ?? 0;
}

/** Adds one question atomically. Returns false when the count is at `limit`; null is unlimited. */
export async function incrementQuestionCount(database, { userId, monthStart, limit }) {
  const { rowCount } = await database.query(
    `INSERT INTO assistant_usage AS usage (user_id, month_start, question_count) VALUES ($1, $2, 1)
     ON CONFLICT (user_id, month_start) DO UPDATE SET question_count = usage.question_count + 1
     WHERE $3::integer IS NULL OR usage.question_count < $3`,
    [userId, monthStart, limit],
  );
  return rowCount === 1;
}
