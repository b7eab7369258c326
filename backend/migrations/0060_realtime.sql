-- The Socket.IO adapter stores events that exceed the NOTIFY payload limit here, and deletes them
-- within a minute.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
