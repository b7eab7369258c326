import { queryRow, queryRows } from "../../database/queries.js";

/** Returns the user's facts that the rules need. The onboarding answers are null before onboarding. */
export async function findResidencyProfile(database, userId) {
  return queryRow(
    database,
    `SELECT tracking_start_date, citizenships, tax_residence, is_shown AS is_schengen_shown
     FROM users
     LEFT JOIN onboarding_answers ON onboarding_answers.user_id = users.id
     LEFT JOIN schengen_preferences ON schengen_preferences.user_id = users.id
     WHERE users.id = $1`,
    [userId],
  );
}

/** Returns the records that a getRequiredHistory result names, by ascending date. */
export async function listRequiredDayRecords(database, { userId, firstDate, countries }) {
  const countryCodes = countries.map((country) => country.countryCode);
  const firstDates = countries.map((country) => country.firstDate);
  return queryRows(
    database,
    `SELECT date, country_codes, source, exemption FROM day_records
     WHERE user_id = $1 AND date >= $2 AND (
       date >= $3 OR country_codes && $4::text[] AND EXISTS (
         SELECT FROM unnest($4::text[], $5::date[]) AS required (country_code, first_date)
         WHERE country_code = ANY(country_codes) AND date >= first_date))
     ORDER BY date`,
    [userId, firstDates.toSorted()[0], firstDate, countryCodes, firstDates],
  );
}

export async function listUkTies(database, userId) {
  return queryRows(
    database,
    `SELECT start_year, was_resident_in_prior_three_years, has_family_tie, has_accommodation_tie,
       has_work_tie, has_ninety_day_tie, has_country_tie
     FROM uk_ties WHERE user_id = $1 ORDER BY start_year`,
    [userId],
  );
}

export async function upsertUkTies(database, { userId, startYear, answers }) {
  await database.query(
    `INSERT INTO uk_ties (user_id, start_year, was_resident_in_prior_three_years, has_family_tie,
       has_accommodation_tie, has_work_tie, has_ninety_day_tie, has_country_tie)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id, start_year) DO UPDATE
     SET was_resident_in_prior_three_years = $3, has_family_tie = $4, has_accommodation_tie = $5,
       has_work_tie = $6, has_ninety_day_tie = $7, has_country_tie = $8`,
    [
      userId,
      startYear,
      answers.wasResidentInPriorThreeYears,
      answers.hasFamilyTie,
      answers.hasAccommodationTie,
      answers.hasWorkTie,
      answers.hasNinetyDayTie,
      answers.hasCountryTie,
    ],
  );
}

export async function upsertSchengenPreference(database, { userId, isShown }) {
  await database.query(
    `INSERT INTO schengen_preferences (user_id, is_shown) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET is_shown = $2`,
    [userId, isShown],
  );
}
