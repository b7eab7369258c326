import { AppError } from "@bideworth/domain/errors";
import { isAccountInView, resolveMergedAccounts } from "@bideworth/domain/money";
import { isAccountShared, pickSharedAccountFields } from "@bideworth/domain/sharing";
import { listAccounts } from "../../repositories/money/accountRepository.js";
import { listCustomRates } from "../../repositories/money/exchangeRateRepository.js";
import { findPortfolio } from "../../repositories/money/portfolioRepository.js";
import { findActiveShare } from "../../repositories/sharing/shareRepository.js";

// Every read of money goes through a view, which decides what userId may see.
// scope: { userId, ownerId?, owner?, accountId? }. ownerId selects a partner, and `owner` an owner tag.
// view: { accounts, accountsByMemberId, partner }. partner is `{ id, name }`, or null for one's own.

export function isPartnerScope({ userId, ownerId = userId }) {
  return ownerId !== userId;
}

/** Returns the view of resolved accounts. The map leads from each merged account to the kept one. */
function createView(accounts, partner = null) {
  return {
    partner,
    accounts: partner ? accounts.map(pickSharedAccountFields) : accounts,
    accountsByMemberId: new Map(
      accounts.flatMap(({ id, name, memberIds }) =>
        memberIds.map((memberId) => [memberId, { id, name }]),
      ),
    ),
  };
}

/** A hidden account is in scope only when its owner asks for it by accountId. */
function selectAccounts(storedAccounts, scope) {
  const { accountId, owner } = scope;
  const includesHidden = Boolean(accountId) && !isPartnerScope(scope);
  return resolveMergedAccounts(storedAccounts).filter(
    (account) =>
      (includesHidden || isAccountInView(account)) &&
      (!accountId || account.id === accountId) &&
      (!owner || account.owner === owner),
  );
}

export function selectHiddenAccounts(storedAccounts, { owner }) {
  return resolveMergedAccounts(storedAccounts).filter(
    (account) => account.hidden && (!owner || account.owner === owner),
  );
}

export function createOwnView(storedAccounts, scope) {
  return createView(selectAccounts(storedAccounts, scope));
}

async function getPartnerView({ database }, scope) {
  const { userId, ownerId } = scope;
  const share = await findActiveShare(database, { ownerId, viewerId: userId });
  if (!share)
    throw new AppError(
      "share_not_found",
      `ownerId ${ownerId} shares nothing with userId ${userId}`,
    );
  const accounts = selectAccounts(await listAccounts(database, ownerId), scope);
  return createView(
    accounts.filter((account) => isAccountShared(account, share)),
    { id: ownerId, name: share.ownerName },
  );
}

export async function getMoneyView(dependencies, scope) {
  if (isPartnerScope(scope)) return getPartnerView(dependencies, scope);
  return createOwnView(await listAccounts(dependencies.database, scope.userId), scope);
}

/**
 * Returns the view and the caller's own portfolio, whose currency and rates apply to any view.
 * A viewer cannot type a rate, so the owner's custom rates follow the viewer's own.
 */
export async function getViewAndPortfolio(dependencies, scope) {
  const portfolio = await findPortfolio(dependencies.database, scope.userId);
  if (!isPartnerScope(scope)) return { view: createOwnView(portfolio.accounts, scope), portfolio };

  const view = await getPartnerView(dependencies, scope);
  const ownerRates = await listCustomRates(dependencies.database, scope.ownerId);
  const customRates = [...portfolio.customRates, ...ownerRates];
  return { view, portfolio: { ...portfolio, customRates } };
}
