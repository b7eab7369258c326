import { AppError } from "@bideworth/domain/errors";
import { deleteAccount, findAccount } from "../../repositories/money/accountRepository.js";
import { deleteDailyBalances } from "../../repositories/money/historyRepository.js";
import { findProperty, upsertProperty } from "../../repositories/money/propertyRepository.js";
import { addManualAccount, changeAccount, getOwnedAccount } from "./accountService.js";
import { runWithUserLock } from "./moneyLock.js";

/** Adds the account when accountId is not set, and otherwise updates it. Returns its id. */
async function saveAccount(dependencies, { userId, accountId, account, today }) {
  if (!accountId) return (await addManualAccount(dependencies, { userId, account, today })).id;

  const { currency } = await getOwnedAccount(dependencies, { userId, accountId });
  // Stored balances have no currency of their own, so they would be misread in the new one.
  if (currency !== account.currency) await deleteDailyBalances(dependencies.database, accountId);
  await changeAccount(dependencies, { userId, accountId, changes: account, today });
  return accountId;
}

/** Adds, updates or deletes the property's loan account. Returns its id, or null. */
async function saveMortgage(
  dependencies,
  { userId, accountId, propertyAccountId, property, today },
) {
  const { mortgage, currency } = property;
  if (!mortgage) {
    if (accountId) await deleteAccount(dependencies.database, accountId);
    return null;
  }
  const { name, sharePct, amountOwed } = mortgage;
  const account = { type: "loan", name, currency, sharePct, balance: `-${amountOwed}` };
  if (accountId) return saveAccount(dependencies, { userId, accountId, account, today });

  const { owner, hidden } = await findAccount(dependencies.database, propertyAccountId);
  return saveAccount(dependencies, { userId, account: { ...account, owner, hidden }, today });
}

async function getOwnedProperty(dependencies, { userId, accountId }) {
  await getOwnedAccount(dependencies, { userId, accountId });
  const property = await findProperty(dependencies.database, accountId);
  if (!property) throw new AppError("not_found", `accountId ${accountId} is not a property`);
  return property;
}

/** Adds a property, or replaces the one with accountId. Returns `{ id }`. */
export async function saveProperty(dependencies, { userId, accountId, property, today }) {
  return runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const storedProperty =
      accountId && (await getOwnedProperty(lockedDependencies, { userId, accountId }));
    const { name, currency, sharePct, value, propertyType, country } = property;
    const account = { type: "property", name, currency, sharePct, balance: value };
    const id = await saveAccount(lockedDependencies, { userId, accountId, account, today });
    const mortgageAccountId = await saveMortgage(lockedDependencies, {
      userId,
      accountId: storedProperty?.mortgageAccountId,
      propertyAccountId: id,
      property,
      today,
    });
    await upsertProperty(lockedDependencies.database, {
      accountId: id,
      propertyType,
      country,
      mortgageAccountId,
    });
    return { id };
  });
}
