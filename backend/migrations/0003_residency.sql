CREATE DOMAIN day_source AS text CHECK (VALUE IN ('planned', 'photo', 'location', 'manual'));
CREATE DOMAIN day_exemption AS text CHECK (VALUE IN ('transit', 'exceptional', 'visa_status'));

CREATE TABLE day_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  -- In travel order. Empty means at sea or in the air.
  country_codes country_code_list NOT NULL,
  source day_source NOT NULL,
  exemption day_exemption,
  PRIMARY KEY (user_id, date)
);

-- Apart from day_records, so that a note outlasts the removal of its day's countries.
CREATE TABLE day_notes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  note text NOT NULL CHECK (length(note) BETWEEN 1 AND 500),
  PRIMARY KEY (user_id, date)
);

-- Append-only. NULL country codes mean that the date had, or has, no record.
CREATE TABLE day_revisions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  old_country_codes country_code_list,
  old_source day_source,
  old_exemption day_exemption,
  new_country_codes country_code_list,
  new_source day_source,
  new_exemption day_exemption,
  created_at timestamptz NOT NULL
);
CREATE INDEX day_revisions_user_date_index ON day_revisions (user_id, date);

-- The uploads already applied, so that a replay changes nothing.
CREATE TABLE day_uploads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  upload_id uuid NOT NULL,
  PRIMARY KEY (user_id, upload_id)
);

-- The one phone whose location uploads are accepted from start_date on.
CREATE TABLE tracking_devices (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  device_id uuid NOT NULL,
  -- Signing out stops tracking on that phone, and removes this row.
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  start_date date NOT NULL
);

-- What tracking saw on a manual day that lacks one of those countries.
CREATE TABLE day_conflicts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  country_codes country_code_list NOT NULL,
  is_dismissed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, date)
);

CREATE TABLE residency_limits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  country_code country_code NOT NULL,
  max_days integer NOT NULL CHECK (max_days BETWEEN 1 AND 366),
  year_start text NOT NULL CHECK (year_start ~ '^[01]\d-[0-3]\d$'),
  is_target boolean NOT NULL,
  PRIMARY KEY (user_id, country_code)
);
