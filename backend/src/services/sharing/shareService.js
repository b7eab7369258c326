import { DAY_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { isAccountInView, resolveMergedAccounts } from "@bideworth/domain/money";
import { isAccountShared, SHARE_UPDATE_EVENT } from "@bideworth/domain/sharing";
import { createAppLink } from "../../emails/appLinks.js";
import { sendEmail } from "../../emails/sendEmail.js";
import { createShareInviteEmail } from "../../emails/sharingEmails.js";
import { findUser } from "../../repositories/auth/userRepository.js";
import { listAccounts } from "../../repositories/money/accountRepository.js";
import {
  activateShare,
  findActiveShare,
  insertShare,
  listGivenShares,
  listReceivedShares,
  revokeShare,
  updateSharedAccounts,
} from "../../repositories/sharing/shareRepository.js";
import { consumeRateLimit } from "../auth/rateLimitService.js";
import { getOwnedAccount } from "../money/accountService.js";
import { runWithUserLock } from "../money/moneyLock.js";

const INVITE_RATE_LIMIT = { name: "share_invite", maxAttempts: 10, windowMs: DAY_MS };

async function getNamedUser({ database }, userId) {
  const user = await findUser(database, userId);
  if (!user.displayName)
    throw new AppError("display_name_required", `userId ${userId} has no displayName`);
  return user;
}

async function assertOwnedAccounts(dependencies, { userId, accountIds }) {
  for (const accountId of new Set(accountIds))
    await getOwnedAccount(dependencies, { userId, accountId });
}

/** Returns the user's live shares as `{ given, received }`. accountCount is what the partner sees. */
export async function listShares({ database }, { userId }) {
  const [given, received, accounts] = await Promise.all([
    listGivenShares(database, userId),
    listReceivedShares(database, userId),
    listAccounts(database, userId),
  ]);
  const visibleAccounts = resolveMergedAccounts(accounts).filter(isAccountInView);
  const countAccounts = (share) =>
    visibleAccounts.filter((account) => isAccountShared(account, share)).length;
  return {
    given: given.map((share) => ({ ...share, accountCount: countAccounts(share) })),
    received,
  };
}

/** Returns the share with its ownerId and viewerId, or throws when userId is on neither side. */
async function getShare({ database }, { userId, shareId }) {
  const hasShareId = ({ id }) => id === shareId;
  const givenShare = (await listGivenShares(database, userId)).find(hasShareId);
  if (givenShare) return { ...givenShare, ownerId: userId };
  const receivedShare = (await listReceivedShares(database, userId)).find(hasShareId);
  if (receivedShare) return { ...receivedShare, viewerId: userId };
  throw new AppError("not_found", `shareId ${shareId} was not found`);
}

function announceUpdate({ realtime }, { ownerId, viewerId }, viewerPayload = {}) {
  realtime.emitToUser(ownerId, SHARE_UPDATE_EVENT, {});
  if (viewerId) realtime.emitToUser(viewerId, SHARE_UPDATE_EVENT, viewerPayload);
}

/** Never looks the address up, so the result cannot reveal whether it is registered. */
export async function invitePartner(dependencies, { userId, email, accountIds }) {
  const { database, clock, config } = dependencies;
  const owner = await getNamedUser(dependencies, userId);
  if (email === owner.email)
    throw new AppError("share_with_self", "email is the caller's own address");
  await assertOwnedAccounts(dependencies, { userId, accountIds });
  await consumeRateLimit(dependencies, INVITE_RATE_LIMIT, userId);

  const share = await insertShare(database, {
    ownerId: userId,
    invitedEmail: email,
    accountIds,
    createdAt: clock.getNow(),
  });
  if (!share) throw new AppError("share_exists", `userId ${userId} already shares with email`);
  try {
    const url = createAppLink(config, "sharing");
    await sendEmail(dependencies, email, createShareInviteEmail({ owner, url }));
  } catch (error) {
    await revokeShare(database, share.id);
    throw error;
  }
  return share;
}

export async function acceptShare(dependencies, { userId, shareId }) {
  const share = await getShare(dependencies, { userId, shareId });
  if (share.ownerId === userId)
    throw new AppError("share_with_self", `userId owns shareId ${shareId}`);
  await getNamedUser(dependencies, userId);
  await runWithUserLock(dependencies, userId, async ({ database }) => {
    // An invite to the viewer's new address replaces the share that they accepted at the old one.
    const activeShare = await findActiveShare(database, share);
    if (activeShare && activeShare.id !== shareId) await revokeShare(database, activeShare.id);
    await activateShare(database, { shareId, viewerId: userId });
  });
  announceUpdate(dependencies, share);
}

/**
 * Returns accountIds, with each merged account that `share` already covers replaced by its shared
 * members, so that undoing the merge shows the partner no other member.
 */
async function resolveSharedAccountIds({ database }, { share, accountIds }) {
  const accounts = resolveMergedAccounts(await listAccounts(database, share.ownerId));
  return accountIds.flatMap((accountId) => {
    const { memberIds } = accounts.find((account) => account.memberIds.includes(accountId));
    const sharedMemberIds = memberIds.filter((id) => share.accountIds.includes(id));
    return sharedMemberIds.length > 0 ? sharedMemberIds : [accountId];
  });
}

export async function changeSharedAccounts(dependencies, { userId, shareId, accountIds }) {
  const share = await getShare(dependencies, { userId, shareId });
  if (share.ownerId !== userId)
    throw new AppError("read_only", `userId only views shareId ${shareId}`);
  await assertOwnedAccounts(dependencies, { userId, accountIds });
  await updateSharedAccounts(dependencies.database, {
    shareId,
    accountIds: await resolveSharedAccountIds(dependencies, { share, accountIds }),
  });
  announceUpdate(dependencies, share, { changedOwnerId: userId });
}

/** The owner revokes the share, or the other side declines or leaves it. */
export async function endShare(dependencies, { userId, shareId }) {
  const share = await getShare(dependencies, { userId, shareId });
  await revokeShare(dependencies.database, shareId);
  announceUpdate(dependencies, share, { endedOwnerId: share.ownerId });
}
