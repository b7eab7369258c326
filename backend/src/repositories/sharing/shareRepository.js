import { queryRow, queryRows } from "../../database/queries.js";

/** Returns `{ id }`, or null when the owner already has a live share for invitedEmail. */
export async function insertShare(database, { ownerId, invitedEmail, accountIds, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO partner_shares (owner_id, invited_email, account_ids, status, created_at)
     VALUES ($1, $2, $3, 'invited', $4) ON CONFLICT DO NOTHING RETURNING id`,
    [ownerId, invitedEmail, accountIds, createdAt],
  );
}

/** Returns the owner's live shares. viewerId and viewerName are null until the invite is accepted. */
export async function listGivenShares(database, ownerId) {
  return queryRows(
    database,
    `SELECT shares.id, status, invited_email, account_ids, viewer_id, display_name AS viewer_name
     FROM partner_shares AS shares LEFT JOIN users ON users.id = viewer_id
     WHERE owner_id = $1 AND status <> 'revoked' ORDER BY shares.created_at, shares.id`,
    [ownerId],
  );
}

/** Returns the shares that userId has accepted, and the invites to their current address. */
export async function listReceivedShares(database, userId) {
  return queryRows(
    database,
    `SELECT shares.id, status, owner_id, display_name AS owner_name, email AS owner_email
     FROM partner_shares AS shares JOIN users ON users.id = owner_id
     WHERE owner_id <> $1 AND (
       (status = 'active' AND viewer_id = $1) OR
       (status = 'invited' AND invited_email = (SELECT email FROM users WHERE id = $1))
     )
     ORDER BY shares.created_at, shares.id`,
    [userId],
  );
}

export async function findActiveShare(database, { ownerId, viewerId }) {
  return queryRow(
    database,
    `SELECT shares.id, account_ids, display_name AS owner_name
     FROM partner_shares AS shares JOIN users ON users.id = owner_id
     WHERE owner_id = $1 AND viewer_id = $2 AND status = 'active'`,
    [ownerId, viewerId],
  );
}

export async function activateShare(database, { shareId, viewerId }) {
  await database.query(
    "UPDATE partner_shares SET status = 'active', viewer_id = $2 WHERE id = $1 AND status = 'invited'",
    [shareId, viewerId],
  );
}

export async function updateSharedAccounts(database, { shareId, accountIds }) {
  await database.query("UPDATE partner_shares SET account_ids = $2 WHERE id = $1", [
    shareId,
    accountIds,
  ]);
}

export async function revokeShare(database, shareId) {
  await database.query(
    "UPDATE partner_shares SET status = 'revoked', account_ids = '{}' WHERE id = $1",
    [shareId],
  );
}
