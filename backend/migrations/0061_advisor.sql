CREATE TABLE advisors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text NOT NULL,
  firm text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE advisor_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  advisor_id uuid NOT NULL REFERENCES advisors ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- An invite, and from its acceptance a thread: the link's id is the threadId.
CREATE TABLE advisor_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  advisor_id uuid NOT NULL REFERENCES advisors,
  -- An invite names an address and no user, so it cannot reveal whether the address has an account.
  email text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('invited', 'accepted', 'declined', 'ended')),
  invited_at timestamptz NOT NULL,
  answered_at timestamptz,
  last_sequence integer NOT NULL DEFAULT 0,
  member_read_sequence integer NOT NULL DEFAULT 0,
  advisor_read_sequence integer NOT NULL DEFAULT 0,
  CHECK ((user_id IS NULL) = (status = 'invited'))
);
CREATE UNIQUE INDEX advisor_links_invite_index ON advisor_links (email, advisor_id)
  WHERE status = 'invited';
CREATE UNIQUE INDEX advisor_links_accepted_index ON advisor_links (user_id)
  WHERE status = 'accepted';
CREATE INDEX advisor_links_user_index ON advisor_links (user_id);
CREATE INDEX advisor_links_advisor_index ON advisor_links (advisor_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES advisor_links ON DELETE CASCADE,
  sequence integer NOT NULL,
  -- Chosen by the sender, so that a retried message is stored once.
  client_id uuid NOT NULL,
  sender_role text NOT NULL CHECK (sender_role IN ('member', 'advisor')),
  kind text NOT NULL CHECK (kind IN ('text', 'voice', 'file')),
  body text,
  file_id uuid UNIQUE REFERENCES files ON DELETE CASCADE,
  duration_sec integer,
  waveform smallint[],
  sent_at timestamptz NOT NULL,
  UNIQUE (thread_id, sequence),
  UNIQUE (thread_id, client_id),
  CHECK ((kind = 'text') = (body IS NOT NULL)),
  CHECK ((kind = 'text') = (file_id IS NULL))
);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES advisor_links ON DELETE CASCADE,
  -- Chosen by the advisor's console, so that a retried assignment is stored once.
  client_id uuid,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('general', 'document_request')),
  document_id uuid UNIQUE REFERENCES documents ON DELETE SET NULL,
  -- The thread's last_sequence when the task was assigned.
  after_sequence integer NOT NULL,
  created_at timestamptz NOT NULL,
  completed_at timestamptz,
  status text GENERATED ALWAYS AS (CASE WHEN completed_at IS NULL THEN 'open' ELSE 'done' END) STORED,
  UNIQUE (thread_id, client_id)
);
