CREATE DOMAIN country_code AS text CHECK (VALUE ~ '^[A-Z]{2}$');
CREATE DOMAIN currency_code AS text CHECK (VALUE ~ '^[A-Z]{3}$');
CREATE DOMAIN country_code_list AS text[]
  CHECK (array_to_string(VALUE, ',', '?') ~ '^([A-Z]{2}(,[A-Z]{2})*)?$');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  display_name text CHECK (length(display_name) BETWEEN 1 AND 60),
  base_currency currency_code NOT NULL DEFAULT 'EUR',
  -- The date on which onboarding finished. NULL until then.
  tracking_start_date date,
  created_at timestamptz NOT NULL
);

CREATE TABLE onboarding_answers (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  citizenships country_code_list NOT NULL CHECK (cardinality(citizenships) > 0),
  tax_residence country_code NOT NULL,
  help_topics text[] NOT NULL,
  moving text NOT NULL CHECK (moving IN ('yes', 'no', 'unsure')),
  move_country country_code,
  move_date date
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- A pending action that waits for the code e-mailed to `email`.
CREATE TABLE email_challenges (
  token_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('signup')),
  email text NOT NULL,
  password_hash text,
  -- NULL when no code can succeed: after a lockout, or when the address is not eligible.
  code_hash bytea,
  code_sent_at timestamptz NOT NULL,
  failed_attempt_count integer NOT NULL CHECK (failed_attempt_count >= 0),
  locked_until timestamptz
);
CREATE INDEX email_challenges_email_index ON email_challenges (email, purpose);

-- rate-limiter-flexible defines these columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
