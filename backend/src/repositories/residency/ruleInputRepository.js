import { queryRows } from "../../database/queries.js";

// Home's statement nests this one's text.
export const SETTINGS_QUERY = {
  name: "find_residency_settings",
  text: `
    SELECT tracking_start_date AS "trackingStartDate", citizenships,
      tax_residence AS "taxResidence", is_shown AS "isSchengenShown",
      (SELECT max(id) FROM day_revisions WHERE user_id = $1) AS "lastRevisionId",
      (SELECT coalesce(json_agg(json_build_object(
          'countryCode', country_code, 'maxDays', max_days,
          'yearStart', year_start, 'isTarget', is_target) ORDER BY country_code), '[]')
        FROM residency_limits WHERE user_id = $1) AS limits,
      (SELECT coalesce(json_agg(json_build_object(
          'startYear', start_year,
          'wasResidentInPriorThreeYears', was_resident_in_prior_three_years,
          'hasFamilyTie', has_family_tie, 'hasAccommodationTie', has_accommodation_tie,
          'hasWorkTie', has_work_tie, 'hasNinetyDayTie', has_ninety_day_tie,
          'hasCountryTie', has_country_tie) ORDER BY start_year), '[]')
        FROM uk_ties WHERE user_id = $1) AS "ukTies"
    FROM users
    LEFT JOIN onboarding_answers ON onboarding_answers.user_id = users.id
    LEFT JOIN schengen_preferences ON schengen_preferences.user_id = users.id
    WHERE users.id = $1`,
};

/**
 * Returns every input of the rules but the day records, whose changes raise lastRevisionId.
 * citizenships and taxResidence are null before onboarding, and isSchengenShown until it is set.
 */
export async function findResidencySettings(database, userId) {
  const { rows } = await database.query({ ...SETTINGS_QUERY, values: [userId] });
  return rows[0];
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
