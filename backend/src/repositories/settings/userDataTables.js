// Every table belongs in exactly one of these two lists. A test fails when one is missing.

const BY_USER = "WHERE user_id = $1";
const BY_ACCOUNT = `WHERE account_id IN (SELECT id FROM accounts ${BY_USER})`;
const BY_THREAD = `WHERE thread_id IN (SELECT id FROM advisor_links ${BY_USER})`;

/** Maps each exported table to the clauses that select the rows of user $1. */
export const EXPORTED_TABLES = {
  accounts: `${BY_USER} ORDER BY creation_order`,
  advisor_links: `${BY_USER} ORDER BY invited_at`,
  advisors: `WHERE id IN (SELECT advisor_id FROM advisor_links ${BY_USER})`,
  alert_preferences: BY_USER,
  alerts: `${BY_USER} ORDER BY creation_order`,
  assistant_turns: `${BY_USER} ORDER BY creation_order`,
  assistant_usage: `${BY_USER} ORDER BY month_start`,
  bank_connections: BY_USER,
  billing_events: `${BY_USER} ORDER BY received_at`,
  custom_rates: BY_USER,
  daily_balances: `${BY_ACCOUNT} ORDER BY date, account_id`,
  day_conflicts: `${BY_USER} ORDER BY date`,
  day_documents: `${BY_USER} ORDER BY date`,
  day_notes: `${BY_USER} ORDER BY date`,
  day_records: `${BY_USER} ORDER BY date`,
  day_revisions: `${BY_USER} ORDER BY id`,
  documents: `${BY_USER} ORDER BY name`,
  files: `${BY_USER} ORDER BY name`,
  messages: `${BY_THREAD} ORDER BY thread_id, sequence`,
  onboarding_answers: BY_USER,
  partner_shares: "WHERE owner_id = $1 ORDER BY created_at",
  properties: BY_ACCOUNT,
  residency_limits: BY_USER,
  schengen_preferences: BY_USER,
  sessions: `${BY_USER} ORDER BY created_at`,
  statement_import_accounts: BY_ACCOUNT,
  statement_imports: `${BY_USER} ORDER BY creation_order`,
  subscriptions: BY_USER,
  tasks: `${BY_THREAD} ORDER BY created_at`,
  tracking_devices: BY_USER,
  transactions: `${BY_ACCOUNT} ORDER BY date, id`,
  uk_ties: `${BY_USER} ORDER BY start_year`,
  users: "WHERE id = $1",
};

/** Maps each table that is not exported to the reason. */
export const EXCLUDED_TABLES = {
  advisor_tokens: "no user data",
  authenticators: "credentials",
  code_lockouts: "no user data",
  day_uploads: "request identifiers",
  email_challenges: "credentials",
  exchange_rates: "no user data",
  migrations: "no user data",
  rate_limits: "no user data",
  recovery_codes: "credentials",
  socket_io_attachments: "no user data",
  two_step_challenges: "credentials",
};

const SECRET_COLUMNS = [
  "consent_state_hash",
  "credentials",
  "file_key",
  "logout_key",
  "password_hash",
  "pending_credentials",
  "token_hash",
];
const INDEXING_COLUMNS = ["creation_order", "merchant_key", "search_text"];

/** Columns with these names are left out of every exported table. */
export const EXCLUDED_COLUMNS = [...SECRET_COLUMNS, ...INDEXING_COLUMNS];
