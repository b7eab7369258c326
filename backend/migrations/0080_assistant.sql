-- One row holds a question and its answer, so neither is ever stored alone.
CREATE TABLE assistant_turns (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  question_text text NOT NULL,
  is_spoken boolean NOT NULL,
  file_id uuid UNIQUE REFERENCES files ON DELETE CASCADE,
  answer_text text NOT NULL,
  tool_calls json NOT NULL,
  links json NOT NULL,
  is_declined boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX assistant_turns_user_index ON assistant_turns (user_id, creation_order);

-- Separate from assistant_turns, so that clearing the conversation does not reset the quota.
CREATE TABLE assistant_usage (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  month_start date NOT NULL,
  question_count integer NOT NULL,
  PRIMARY KEY (user_id, month_start)
);
