CREATE TABLE partner_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  invited_email text NOT NULL CHECK (invited_email = lower(invited_email)),
  -- NULL until the holder of invited_email accepts.
  viewer_id uuid REFERENCES users ON DELETE CASCADE CHECK (viewer_id <> owner_id),
  account_ids uuid[] NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
  created_at timestamptz NOT NULL,
  CHECK (status <> 'active' OR viewer_id IS NOT NULL)
);
CREATE INDEX partner_shares_owner_id_index ON partner_shares (owner_id);
CREATE INDEX partner_shares_viewer_id_index ON partner_shares (viewer_id);
CREATE UNIQUE INDEX partner_shares_invited_email_index ON partner_shares (invited_email, owner_id)
  WHERE status <> 'revoked';
