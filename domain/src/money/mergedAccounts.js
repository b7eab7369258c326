import { groupItems } from "./groupItems.js";

function getFresherAccount(first, second) {
  return new Date(second.balanceUpdatedAt) > new Date(first.balanceUpdatedAt) ? second : first;
}

/**
 * Returns one account per merge group: the kept account, with the group's newest balance and most
 * recently synced connection. memberIds lists the group, the kept account first.
 */
export function resolveMergedAccounts(accounts) {
  const accountsByTargetId = groupItems(accounts, (account) => account.mergedIntoId);
  return accounts
    .filter((account) => !account.mergedIntoId)
    .map((account) => {
      const members = [account, ...(accountsByTargetId.get(account.id) ?? [])];
      const { balance, balanceUpdatedAt } = members.reduce(getFresherAccount);
      const linkedMembers = members.filter((member) => member.connectionId);
      const connectionId =
        linkedMembers.length > 0 ? linkedMembers.reduce(getFresherAccount).connectionId : null;
      const memberIds = members.map(({ id }) => id);
      return { ...account, balance, balanceUpdatedAt, connectionId, memberIds };
    });
}

export function isLikelyDuplicate(account, otherAccount) {
  return (
    account.id !== otherAccount.id &&
    Boolean(account.institutionId && account.lastFour) &&
    ["institutionId", "lastFour", "currency"].every(
      (field) => account[field] === otherAccount[field],
    )
  );
}

/**
 * Pairs each account with the first earlier one that looks the same, unless the user has said
 * that they differ. Returns `{ account, keptAccount }`.
 */
export function findDuplicateAccounts(accounts) {
  return accounts.flatMap((account, index) => {
    const keptAccount = accounts
      .slice(0, index)
      .find(
        (earlier) =>
          isLikelyDuplicate(account, earlier) && !account.distinctFromIds.includes(earlier.id),
      );
    return keptAccount ? [{ account, keptAccount }] : [];
  });
}
