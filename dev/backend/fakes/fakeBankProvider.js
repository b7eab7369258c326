import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getUtcDate,
  listDates,
} from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { FAKE_INSTITUTIONS } from "./fakeInstitutions.js";

const CONSENT_LIFETIME_MS = 90 * DAY_MS;
const HISTORY_DAYS = 365;

function listTransactions({ payments, currency }, dates) {
  return dates.flatMap((date) =>
    payments
      .flatMap(([merchant, amount, daysOfMonth]) =>
        daysOfMonth
          .filter((day) => day === Number(date.slice(8)))
          .map(() => ({ merchant, amount })),
      )
      .map((payment, index) => ({
        ...payment,
        externalId: `${date}-${index}`,
        date,
        currency,
        description: payment.merchant.toUpperCase(),
        status: "booked",
      })),
  );
}

/** Adds the charges that were made from the /dev page, and lowers the balance by them. */
function applyCharges(account, charges) {
  const balance = charges.reduce(
    (sum, { amount }) => sum + Number(amount),
    Number(account.balance),
  );
  return {
    ...account,
    balance: balance.toFixed(2),
    transactions: [...account.transactions, ...charges],
  };
}

/** Implements bankProvider. addCharge, endConsents and setFailure script a bank until the process ends. */
export function createFakeBankProvider({ publicUrl }, clock) {
  const banks = FAKE_INSTITUTIONS.map((institution) => ({
    ...institution,
    charges: [],
    endedConsentCount: 0,
  }));

  function getBank(institutionId) {
    const bank = banks.find(({ id }) => id === institutionId);
    if (!bank)
      throw new AppError("not_found", `institutionId "${institutionId}" is not a fake bank`);
    return bank;
  }

  function assertReadable(bank, { credentials, fromDate }) {
    if (bank.failureCode) {
      const details = bank.failureCode === "bank_rate_limited" ? { retryAfterSeconds: 60 } : {};
      throw new AppError(bank.failureCode, `institutionId ${bank.id} is set to fail`, details);
    }
    const hasEnded =
      credentials.expiresAtMs <= clock.getNow() ||
      credentials.endedConsentCount < bank.endedConsentCount ||
      (bank.endsConsentAfterFirstRead && fromDate !== null);
    if (hasEnded)
      throw new AppError("consent_expired", `The consent for institutionId ${bank.id} has ended`);
  }

  return {
    listInstitutions: () =>
      banks.map(({ id, name, countryCode, region }) => ({ id, name, countryCode, region })),

    async startConsent({ institutionId, state }) {
      return {
        consentUrl: `${publicUrl}/dev/banks/${institutionId}/consent?state=${state}`,
        credentials: {},
      };
    },

    async completeConsent({ institutionId, callbackParameters }) {
      if (callbackParameters.error)
        throw new AppError("consent_rejected", `Bank returned error ${callbackParameters.error}`);
      const consentExpiresAt = addMilliseconds(clock.getNow(), CONSENT_LIFETIME_MS);
      const { endedConsentCount } = getBank(institutionId);
      return {
        credentials: { expiresAtMs: consentExpiresAt.getTime(), endedConsentCount },
        consentExpiresAt,
      };
    },

    async fetchAccounts({ institutionId, credentials, fromDate }) {
      const bank = getBank(institutionId);
      assertReadable(bank, { credentials, fromDate });

      const today = getUtcDate(clock.getNow());
      const dates = listDates(fromDate ?? addDays(today, -HISTORY_DAYS), today);
      return bank.accounts
        .map((account) => ({ ...account, transactions: listTransactions(account, dates) }))
        .map((account, index) => (index === 0 ? applyCharges(account, bank.charges) : account));
    },

    async revokeConsent() {},

    /** Books a charge today on the bank's first account. */
    addCharge({ institutionId, merchant, amount }) {
      const date = getUtcDate(clock.getNow());
      const charge = {
        date,
        amount,
        merchant,
        description: merchant.toUpperCase(),
        status: "booked",
      };
      getBank(institutionId).charges.push(charge);
    },

    endConsents({ institutionId }) {
      getBank(institutionId).endedConsentCount += 1;
    },

    /** failureCode is "bank_unavailable", "bank_rate_limited" or null. */
    setFailure({ institutionId, failureCode }) {
      getBank(institutionId).failureCode = failureCode;
    },
  };
}
