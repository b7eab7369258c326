import { upsertDailyBalance } from "@bideworth/backend/src/repositories/money/accountRepository.js";
import {
  activateShare,
  insertShare,
} from "@bideworth/backend/src/repositories/sharing/shareRepository.js";
import {
  addManualAccount,
  listAccountsInView,
} from "@bideworth/backend/src/services/money/accountService.js";
import { saveProperty } from "@bideworth/backend/src/services/money/propertyService.js";
import { ingestTransactions } from "@bideworth/backend/src/services/money/transactionIngestService.js";
import { addDays, getUtcDate } from "@bideworth/domain/calendar";
import { createFakeBankProvider } from "../fakes/fakeBankProvider.js";
import { createFakeClock } from "../fakes/fakeClock.js";
import { linkFakeBank } from "./linkFakeBank.js";
import { TEST_LOGINS } from "./testLogins.js";

const HISTORY_DAYS = 365;
const HISTORY_STEP_DAYS = 3;
const YEARLY_GROWTH_BY_TYPE = {
  current: 0.2,
  savings: 0.25,
  investment: 0.14,
  card: 0,
  loan: -0.06,
  property: 0.04,
};

const MANUAL_ACCOUNTS = [
  {
    name: "Dubai business account",
    type: "current",
    currency: "AED",
    balance: "96500.00",
    owner: "business",
  },
  { name: "US brokerage", type: "investment", currency: "USD", balance: "38120.55", owner: "me" },
  { name: "Sam’s car loan", type: "loan", currency: "GBP", balance: "-6200.00", owner: "partner" },
];

const PROPERTY = {
  name: "Valencia flat",
  propertyType: "home",
  country: "ES",
  currency: "EUR",
  value: "370000.00",
  sharePct: 50,
  mortgage: { name: "Valencia flat mortgage", amountOwed: "182400.00", sharePct: 50 },
};

// [merchant, amount, days before today]. Each merchant's last charge is flagged for another reason.
const UNEXPECTED_CHARGES = [
  ["Streamly", "-9.99", 63],
  ["Streamly", "-9.99", 33],
  ["Streamly", "-13.49", 3],
  ["FitPass", "0.00", 16],
  ["FitPass", "-24.00", 2],
  ["Zenith Digital", "-64.99", 1],
];

async function findAccountId(dependencies, { userId, name }) {
  const accounts = await listAccountsInView(dependencies, { userId });
  return accounts.find((account) => account.name === name).id;
}

/** Links the bank 95 days ago, so that its 90-day consent has expired. */
async function linkExpiredBank(dependencies, { userId, institutionId, today }) {
  const clock = createFakeClock(`${addDays(today, -95)}T09:30:00Z`);
  const bankProvider = createFakeBankProvider(dependencies.config, clock);
  await linkFakeBank({ ...dependencies, clock, bankProvider }, { userId, institutionId });
}

async function seedUnexpectedCharges(dependencies, { userId, today }) {
  const accountId = await findAccountId(dependencies, { userId, name: "Travel card" });
  const transactions = UNEXPECTED_CHARGES.map(([merchant, amount, ageDays]) => ({
    merchant,
    amount,
    description: merchant.toUpperCase(),
    date: addDays(today, -ageDays),
  }));
  await ingestTransactions(dependencies, { userId, accountId, transactions, today });
}

/** Stores a year of balances that lead up to each account's last one. Investments also fluctuate. */
async function seedBalanceHistory(dependencies, { userId }) {
  for (const account of await listAccountsInView(dependencies, { userId })) {
    for (let ageDays = HISTORY_STEP_DAYS; ageDays <= HISTORY_DAYS; ageDays += HISTORY_STEP_DAYS) {
      const growth = (YEARLY_GROWTH_BY_TYPE[account.type] * ageDays) / HISTORY_DAYS;
      const fluctuation = account.type === "investment" ? 0.012 * Math.sin(ageDays / 5) : 0;
      await upsertDailyBalance(dependencies.database, {
        accountId: account.id,
        date: addDays(getUtcDate(account.balanceUpdatedAt), -ageDays),
        balance: (account.balance * (1 - growth - fluctuation)).toFixed(2),
      });
    }
  }
}

/** Writes an accepted share directly, so that seeding sends no e-mail. */
async function seedShare(dependencies, { ownerId, viewerId, invitedEmail, accountNames }) {
  const { database, clock } = dependencies;
  const accountIds = await Promise.all(
    accountNames.map((name) => findAccountId(dependencies, { userId: ownerId, name })),
  );
  const share = await insertShare(database, {
    ownerId,
    invitedEmail,
    accountIds,
    createdAt: clock.getNow(),
  });
  await activateShare(database, { shareId: share.id, viewerId });
}

async function seedMemberMoney(dependencies, { userId, today }) {
  await linkFakeBank(dependencies, { userId, institutionId: "thames" });
  await saveProperty(dependencies, { userId, property: PROPERTY, today });
  await linkFakeBank(dependencies, { userId, institutionId: "alpen" });
  await linkExpiredBank(dependencies, { userId, institutionId: "norte", today });
  await linkFakeBank(dependencies, { userId, institutionId: "lumiere" });
  for (const account of MANUAL_ACCOUNTS)
    await addManualAccount(dependencies, { userId, account, today });
  await seedUnexpectedCharges(dependencies, { userId, today });
  await seedBalanceHistory(dependencies, { userId });
}

async function seedPartnerMoney(dependencies, { userId, today }) {
  await linkFakeBank(dependencies, { userId, institutionId: "norte" });
  await saveProperty(dependencies, { userId, property: PROPERTY, today });
  const account = { name: "Gift fund", type: "savings", currency: "GBP", balance: "950.00" };
  await addManualAccount(dependencies, { userId, account, today });
  await seedBalanceHistory(dependencies, { userId });
}

export async function seedMoney(dependencies, { userIds, today }) {
  await seedMemberMoney(dependencies, { userId: userIds.member, today });
  await seedPartnerMoney(dependencies, { userId: userIds.partner, today });
  await seedShare(dependencies, {
    ownerId: userIds.member,
    viewerId: userIds.partner,
    invitedEmail: TEST_LOGINS.partner.email,
    accountNames: ["Everyday", "Savings", "Sam’s car loan"],
  });
  await seedShare(dependencies, {
    ownerId: userIds.partner,
    viewerId: userIds.member,
    invitedEmail: TEST_LOGINS.member.email,
    accountNames: ["Cuenta corriente", PROPERTY.name, PROPERTY.mortgage.name],
  });
}
