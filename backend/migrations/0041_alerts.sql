CREATE DOMAIN alert_type AS text CHECK (
  VALUE IN ('reconnect', 'unexpected_charge', 'advisor_message', 'task', 'residency_limit', 'checkup')
);

-- A type with no row is enabled.
CREATE TABLE alert_preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type alert_type NOT NULL,
  enabled boolean NOT NULL,
  PRIMARY KEY (user_id, type)
);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type alert_type NOT NULL,
  -- Identifies the state that raised the alert. NULL once that state has ended, so it can recur.
  dedupe_key text,
  text_key text NOT NULL,
  target text NOT NULL,
  created_at timestamptz NOT NULL,
  emailed_at timestamptz,
  read_at timestamptz,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (user_id, type, dedupe_key)
);
CREATE INDEX alerts_recency_index ON alerts (user_id, creation_order DESC);
