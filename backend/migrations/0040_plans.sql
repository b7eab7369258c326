CREATE TABLE subscriptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('trial', 'web', 'app_store', 'operator')),
  plan text NOT NULL CHECK (plan IN ('starter', 'advanced', 'expert')),
  period text CHECK (period IN ('monthly', 'yearly')),
  status text NOT NULL CHECK (status IN ('active', 'grace', 'expired')),
  -- The end of the current period. Only an operator's grant can have none.
  renews_at timestamptz CHECK (renews_at IS NOT NULL OR source = 'operator'),
  will_renew boolean NOT NULL,
  -- The renews_at for which the ending reminder has been queued.
  reminded_renews_at timestamptz,
  -- When the source made this change. A report of an earlier change is ignored.
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, source)
);

-- The webhook events that have been processed.
CREATE TABLE billing_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id text NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, event_id)
);
