-- The vault document, such as a boarding pass, that is the evidence for a day.
CREATE TABLE day_documents (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  PRIMARY KEY (user_id, date)
);
CREATE INDEX day_documents_document_id_index ON day_documents (document_id);
