CREATE DOMAIN money_amount AS numeric CHECK (abs(VALUE) < 1e15);
CREATE DOMAIN exchange_rate AS numeric CHECK (VALUE > 0 AND VALUE < 1e15);

CREATE TABLE bank_connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  institution_id text NOT NULL,
  institution_name text NOT NULL,
  region text NOT NULL CHECK (region IN ('UK', 'EU', 'other')),
  status text NOT NULL CHECK (status IN ('linking', 'active', 'needs_reconnect', 'failed')),
  problem_code text,
  -- Encrypted, and opaque to everything except the bank provider.
  credentials bytea,
  -- Set while a consent is open in the browser. `credentials` stays usable until it completes.
  pending_credentials bytea,
  consent_state_hash bytea,
  link_started_at timestamptz NOT NULL,
  consent_expires_at timestamptz,
  last_sync_at timestamptz,
  next_sync_at timestamptz,
  -- The end of the bank's Retry-After period. No read is made before it.
  rate_limited_until timestamptz,
  failed_sync_count integer NOT NULL DEFAULT 0,
  -- The latest reads that the user did not ask for, oldest first.
  unattended_read_times timestamptz[] NOT NULL DEFAULT '{}',
  CHECK (status <> 'active' OR consent_expires_at IS NOT NULL)
);
CREATE INDEX bank_connections_user_id_index ON bank_connections (user_id);
CREATE INDEX bank_connections_due_index ON bank_connections (next_sync_at);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  connection_id uuid REFERENCES bank_connections ON DELETE SET NULL,
  -- Copied from the connection, so that they outlast a disconnection.
  institution_id text,
  institution_name text,
  -- The IBAN or number. With `currency`, it identifies the account across reconnections.
  account_number text,
  name text NOT NULL CHECK (name <> ''),
  type text NOT NULL
    CHECK (type IN ('current', 'savings', 'card', 'investment', 'property', 'loan')),
  currency currency_code NOT NULL,
  balance money_amount NOT NULL,
  balance_updated_at timestamptz NOT NULL,
  share_pct integer NOT NULL DEFAULT 100 CHECK (share_pct BETWEEN 1 AND 100),
  owner text NOT NULL DEFAULT 'me' CHECK (owner IN ('me', 'partner', 'business')),
  merged_into_id uuid REFERENCES accounts ON DELETE SET NULL CHECK (merged_into_id <> id),
  -- Accounts that look like this one and that the user said are different.
  distinct_from_ids uuid[] NOT NULL DEFAULT '{}',
  hidden boolean NOT NULL DEFAULT false,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (connection_id, account_number, currency),
  CHECK (connection_id IS NULL OR account_number IS NOT NULL)
);
CREATE INDEX accounts_user_id_index ON accounts (user_id);
CREATE INDEX accounts_merged_into_id_index ON accounts (merged_into_id)
  WHERE merged_into_id IS NOT NULL;

-- The property's value and share are its account's balance and share_pct.
CREATE TABLE properties (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  property_type text NOT NULL CHECK (property_type IN ('home', 'rental', 'land', 'other')),
  country country_code NOT NULL,
  mortgage_account_id uuid UNIQUE REFERENCES accounts ON DELETE SET NULL
);

CREATE TABLE daily_balances (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  date date NOT NULL,
  balance money_amount NOT NULL,
  PRIMARY KEY (account_id, date)
);

CREATE TABLE transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  external_id text,
  date date NOT NULL,
  amount money_amount NOT NULL,
  currency currency_code NOT NULL,
  description text NOT NULL,
  merchant text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'booked')),
  merchant_key text COLLATE "C" NOT NULL,
  search_text text NOT NULL,
  -- True when another account of the same merge group holds this transaction.
  is_duplicate boolean NOT NULL DEFAULT false,
  -- The statement import that added the row. NULL once a bank has reported it.
  import_id uuid,
  flag_reason text CHECK (flag_reason IN ('new_merchant', 'price_increase', 'trial_ended')),
  previous_amount money_amount,
  -- The charge is flagged while this is 'pending'.
  review text CHECK (review IN ('pending', 'known', 'not_me')),
  -- True from "Not Me" until the user ticks its Priority Action.
  has_open_action boolean NOT NULL DEFAULT false
);
CREATE INDEX transactions_recency_index ON transactions (account_id, date DESC, id DESC)
  INCLUDE (is_duplicate, amount, search_text);
CREATE INDEX transactions_merchant_index ON transactions (account_id, merchant_key, date);
CREATE INDEX transactions_attention_index ON transactions (account_id)
  WHERE review = 'pending' OR has_open_action;
CREATE INDEX transactions_pending_index ON transactions (account_id) WHERE status = 'pending';
CREATE INDEX transactions_import_id_index ON transactions (import_id) WHERE import_id IS NOT NULL;

CREATE TABLE exchange_rates (
  currency currency_code NOT NULL,
  rate_date date NOT NULL,
  rate_per_euro exchange_rate NOT NULL,
  is_latest boolean NOT NULL,
  PRIMARY KEY (currency, rate_date)
);
CREATE UNIQUE INDEX exchange_rates_latest_index ON exchange_rates (currency) WHERE is_latest;

-- A rate that the user typed for a currency with no reference rate or peg.
CREATE TABLE custom_rates (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  currency currency_code NOT NULL,
  anchor_currency currency_code NOT NULL CHECK (anchor_currency <> currency),
  units_per_anchor exchange_rate NOT NULL,
  rate_date date NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, currency)
);
