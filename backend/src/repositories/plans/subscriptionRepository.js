import { queryRows } from "../../database/queries.js";

/** Returns one subscription per source, newest first, with the trial last. */
export async function listSubscriptions(database, userId) {
  return queryRows(
    database,
    `SELECT plan, period, source, status, renews_at, will_renew FROM subscriptions
     WHERE user_id = $1 ORDER BY source = 'trial', changed_at DESC`,
    [userId],
  );
}

/** Replaces the source's subscription unless it has a later changedAt. Returns true if it did. */
export async function upsertSubscription(
  database,
  { userId, source, plan, period = null, status, renewsAt, willRenew = false, changedAt },
) {
  const { rowCount } = await database.query(
    `INSERT INTO subscriptions
       (user_id, source, plan, period, status, renews_at, will_renew, changed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id, source) DO UPDATE
     SET plan = $3, period = $4, status = $5, renews_at = $6, will_renew = $7, changed_at = $8
     WHERE subscriptions.changed_at <= $8`,
    [userId, source, plan, period, status, renewsAt, willRenew, changedAt],
  );
  return rowCount === 1;
}

/** Returns the users whose subscription ends within the interval, once for each renewsAt. */
export async function claimEndingReminders(database, { endsAfter, endsBy }) {
  const rows = await queryRows(
    database,
    `UPDATE subscriptions SET reminded_renews_at = renews_at
     WHERE status = 'active' AND NOT will_renew AND renews_at > $1 AND renews_at <= $2
       AND reminded_renews_at IS DISTINCT FROM renews_at
     RETURNING user_id`,
    [endsAfter, endsBy],
  );
  return rows.map((row) => row.userId);
}

export async function deleteSubscription(database, { userId, source }) {
  await database.query("DELETE FROM subscriptions WHERE user_id = $1 AND source = $2", [
    userId,
    source,
  ]);
}

/** Returns false when eventId is already recorded or the user no longer exists. */
export async function insertBillingEvent(database, { userId, eventId, receivedAt }) {
  const { rowCount } = await database.query(
    `INSERT INTO billing_events (user_id, event_id, received_at)
     SELECT id, $2, $3 FROM users WHERE id = $1 ON CONFLICT DO NOTHING`,
    [userId, eventId, receivedAt],
  );
  return rowCount === 1;
}
