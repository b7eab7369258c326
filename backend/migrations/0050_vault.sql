-- Each file belongs to exactly one document, message or assistant turn.
CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_key uuid NOT NULL UNIQUE,
  name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0)
);
CREATE INDEX files_user_index ON files (user_id);

-- A trigger also covers the rows that a cascade deletes.
CREATE FUNCTION enqueue_file_cleanup() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('delete_unreferenced_bytes', json_build_object('fileKey', OLD.file_key));
  RETURN NULL;
END;
$$;
CREATE TRIGGER files_cleanup_trigger AFTER DELETE ON files
  FOR EACH ROW EXECUTE FUNCTION enqueue_file_cleanup();

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_id uuid UNIQUE REFERENCES files ON DELETE CASCADE,
  -- Chosen by the phone, so that a retried upload is stored once.
  client_id uuid,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'uploaded', 'reviewed', 'rejected')),
  -- The foreign key runs the other way, from tasks to documents.
  requested_by_task_id uuid,
  request_title text,
  rejection_reason text,
  updated_at timestamptz NOT NULL,
  UNIQUE (user_id, client_id),
  CHECK ((file_id IS NULL) = (status = 'requested'))
);
