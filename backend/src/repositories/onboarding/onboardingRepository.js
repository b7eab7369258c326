import { queryRow } from "../../database/queries.js";

export async function upsertOnboardingAnswers(database, { userId, answers }) {
  const { citizenships, taxResidence, helpTopics, moving, moveCountry, moveDate } = answers;
  await database.query(
    `INSERT INTO onboarding_answers
       (user_id, citizenships, tax_residence, help_topics, moving, move_country, move_date)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id) DO UPDATE
     SET citizenships = $2, tax_residence = $3, help_topics = $4,
         moving = $5, move_country = $6, move_date = $7`,
    [userId, citizenships, taxResidence, helpTopics, moving, moveCountry, moveDate],
  );
}

export async function findOnboardingAnswers(database, userId) {
  return queryRow(
    database,
    `SELECT citizenships, tax_residence, help_topics, moving, move_country, move_date
     FROM onboarding_answers WHERE user_id = $1`,
    [userId],
  );
}
