-- The statement file itself is never stored.
CREATE TABLE statement_imports (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  -- `answers` applies again to a file with the same layout_key that goes into the same account.
  layout_key text NOT NULL,
  answers jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX statement_imports_user_id_index ON statement_imports (user_id, creation_order);

CREATE TABLE statement_import_accounts (
  import_id uuid NOT NULL REFERENCES statement_imports ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The account's name or masked number in the file. It suggests the account for the next file.
  label text,
  first_date date,
  last_date date,
  added_count integer NOT NULL,
  known_count integer NOT NULL,
  -- Rows of the file that were already stored. They survive an undo of the import that added them.
  known_transaction_ids uuid[] NOT NULL,
  -- The balance that came with the import, whether or not it was the newest.
  balance money_amount,
  balance_updated_at timestamptz,
  -- The account's last balance that came from no import, for undo. NULL when it never had one.
  base_balance money_amount,
  base_balance_updated_at timestamptz,
  PRIMARY KEY (import_id, account_id)
);
CREATE INDEX statement_import_accounts_account_id_index ON statement_import_accounts (account_id);
