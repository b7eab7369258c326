-- The answers for the UK tax year that starts in start_year. A NULL tie follows the day records.
CREATE TABLE uk_ties (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  start_year integer NOT NULL,
  was_resident_in_prior_three_years boolean NOT NULL,
  has_family_tie boolean NOT NULL,
  has_accommodation_tie boolean NOT NULL,
  has_work_tie boolean NOT NULL,
  has_ninety_day_tie boolean,
  has_country_tie boolean,
  PRIMARY KEY (user_id, start_year)
);

-- Without a row, citizenship and tax residence decide whether the Schengen count is shown.
CREATE TABLE schengen_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  is_shown boolean NOT NULL
);

-- A user's latest revision id is the version of their day records.
CREATE INDEX day_revisions_user_id_index ON day_revisions (user_id, id);
