import { syncConnection } from "@bideworth/backend/src/services/money/bankSyncService.js";
import { addManualAccount } from "@bideworth/backend/src/services/money/accountService.js";
import {
  completeConnection,
  startConnection,
} from "@bideworth/backend/src/services/money/connectionService.js";
import { addDays } from "@bideworth/domain/calendar";
import { createFakeClock } from "../fakes/fakeClock.js";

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

async function linkBank(dependencies, { userId, institutionId }) {
  const { connectionId, consentUrl } = await startConnection(dependencies, {
    userId,
    institutionId,
  });
  const callbackParameters = Object.fromEntries(new URL(consentUrl).searchParams);
  await completeConnection(dependencies, { userId, connectionId, callbackParameters });
  await syncConnection(dependencies, { connectionId });
}

export async function seedMoney(dependencies, { userIds, today }) {
  const userId = userIds.member;
  await linkBank(dependencies, { userId, institutionId: "thames" });
  await linkBank(dependencies, { userId, institutionId: "alpen" });
  // Linked 95 days ago, so its 90-day consent has expired.
  await linkBank(
    { ...dependencies, clock: createFakeClock(addDays(today, -95)) },
    { userId, institutionId: "norte" },
  );
  for (const account of MANUAL_ACCOUNTS)
    await addManualAccount(dependencies, { userId, account, today });
}
