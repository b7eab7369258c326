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
  tour_seen boolean NOT NULL DEFAULT false,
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
  -- Ends the session and reads nothing, so a phone that signs out offline can keep it.
  logout_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  device_name text,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- A pending action that waits for the code e-mailed to `email`.
CREATE TABLE email_challenges (
  token_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('signup', 'password_reset', 'email_change')),
  email text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  password_hash text,
  -- NULL when the address is not eligible, so that no code can succeed.
  code_hash bytea,
  code_sent_at timestamptz NOT NULL,
  CHECK ((purpose = 'email_change') = (user_id IS NOT NULL)),
  CHECK ((purpose = 'email_change') = (password_hash IS NULL))
);
CREATE INDEX email_challenges_email_index ON email_challenges (email);
CREATE INDEX email_challenges_user_id_index ON email_challenges (user_id);

CREATE TABLE authenticators (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  encrypted_secret bytea NOT NULL,
  -- The TOTP counter of the last accepted code. Only later counters are accepted.
  last_used_counter integer,
  -- Two-step sign-in is on once this is set.
  confirmed_at timestamptz
);

CREATE TABLE recovery_codes (
  user_id uuid REFERENCES authenticators ON DELETE CASCADE,
  code_hash bytea,
  PRIMARY KEY (user_id, code_hash)
);

-- A sign-in that waits for its second step. new_password_hash is set when it is a password reset.
CREATE TABLE two_step_challenges (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES authenticators ON DELETE CASCADE,
  new_password_hash text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX two_step_challenges_user_id_index ON two_step_challenges (user_id);

-- Consecutive incorrect codes for a subject: an address, a challenge or a user's second step.
CREATE TABLE code_lockouts (
  subject_hash bytea PRIMARY KEY,
  failed_attempt_count integer NOT NULL DEFAULT 0 CHECK (failed_attempt_count >= 0),
  locked_until timestamptz,
  last_attempt_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
