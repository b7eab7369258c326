import { z } from "zod";
import { emailSchema } from "../auth/index.js";

/** Tells both sides of a share to refetch. The viewer gets `{ changedOwnerId?, endedOwnerId? }`. */
export const SHARE_UPDATE_EVENT = "share:update";

// A partner receives these fields and no others.
const SHARED_ACCOUNT_FIELDS = [
  "id",
  "name",
  "type",
  "currency",
  "balance",
  "balanceUpdatedAt",
  "sharePct",
  "owner",
  "institutionName",
  "lastFour",
];
const SHARED_TRANSACTION_FIELDS = [
  "id",
  "accountId",
  "accountName",
  "date",
  "amount",
  "currency",
  "description",
  "merchant",
  "status",
];

export const sharedAccountsSchema = z.object({
  accountIds: z.array(z.uuid().toLowerCase()).max(1000),
});
export const shareInviteSchema = sharedAccountsSchema.extend({ email: emailSchema });

function pickFields(object, fields) {
  return Object.fromEntries(fields.map((field) => [field, object[field]]));
}

export function pickSharedAccountFields(account) {
  return pickFields(account, SHARED_ACCOUNT_FIELDS);
}

export function pickSharedTransactionFields(transaction) {
  return pickFields(transaction, SHARED_TRANSACTION_FIELDS);
}

/** A merged account is shared when any of its members is, so undoing a merge restores the share. */
export function isAccountShared(account, share) {
  return account.memberIds.some((id) => share.accountIds.includes(id));
}

/** Returns the shares that would show more if the two accounts were merged. */
export function listWidenedShares(shares, { account, keptAccount }) {
  return shares.filter(
    (share) => isAccountShared(account, share) !== isAccountShared(keptAccount, share),
  );
}
