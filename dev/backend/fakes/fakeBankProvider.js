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

export function createFakeBankProvider({ publicUrl }, clock) {
  return {
    listInstitutions: () =>
      FAKE_INSTITUTIONS.map(({ id, name, countryCode, region }) => ({
        id,
        name,
        countryCode,
        region,
      })),

    async startConsent({ institutionId, state }) {
      return {
        consentUrl: `${publicUrl}/dev/banks/${institutionId}/consent?state=${state}`,
        credentials: {},
      };
    },

    async completeConsent({ callbackParameters }) {
      if (callbackParameters.error)
        throw new AppError("consent_rejected", `Bank returned error ${callbackParameters.error}`);
      const consentExpiresAt = addMilliseconds(clock.getNow(), CONSENT_LIFETIME_MS);
      return { credentials: { expiresAtMs: consentExpiresAt.getTime() }, consentExpiresAt };
    },

    async fetchAccounts({ institutionId, credentials, fromDate }) {
      const { accounts, failureCode } = FAKE_INSTITUTIONS.find(({ id }) => id === institutionId);
      if (failureCode)
        throw new AppError(failureCode, `institutionId ${institutionId} always fails`);
      if (credentials.expiresAtMs <= clock.getNow())
        throw new AppError("consent_expired", "Consent has expired");

      const today = getUtcDate(clock.getNow());
      const dates = listDates(fromDate ?? addDays(today, -HISTORY_DAYS), today);
      return accounts.map((account) => ({
        ...account,
        transactions: listTransactions(account, dates),
      }));
    },

    async revokeConsent() {},
  };
}
