import { randomUUID } from "node:crypto";
import { addDays, DAY_MS, getUtcDate, MINUTE_MS, SECOND_MS } from "@bideworth/domain/calendar";

const MAX_DAILY_READS = 4;
const FULL_HISTORY_WINDOW_MS = 5 * MINUTE_MS;
const RECENT_HISTORY_DAYS = 90;

/**
 * Holds what both APIs share, and the rules that both standards set. Tests assign accounts in each
 * standard's own format, with `balances` and `transactions` inside.
 * consent.status: "pending", "valid", "rejected", "expired", "revoked" or "deleted"
 */
export function createBankState(clock) {
  const bank = {
    clock,

    reset() {
      Object.assign(bank, {
        berlinAccounts: [],
        berlinCardAccounts: [],
        ukAccounts: [],
        pageSize: 2,
        maxConsentDays: 180,
        idTokenOverrides: {},
        consents: new Map(),
        accessTokens: new Map(),
        refreshTokens: new Map(),
        interceptors: [],
        exchanges: [],
      });
    },

    /** Runs the Express `handler` in place of the bank for paths that match pathPattern. */
    interceptRequests(pathPattern, handler) {
      bank.interceptors.push({ pathPattern, handler });
    },

    listExchanges: (pathPattern) => bank.exchanges.filter(({ path }) => pathPattern.test(path)),

    getLatestConsent: () => [...bank.consents.values()].at(-1),

    createConsent(fields) {
      const consent = { ...fields, id: randomUUID(), status: "pending", unattendedReads: [] };
      bank.consents.set(consent.id, consent);
      return consent;
    },

    findConsent(consentId) {
      const consent = bank.consents.get(consentId);
      if (consent?.status === "valid" && consent.expiresAt <= clock.getNow())
        consent.status = "expired";
      return consent;
    },

    approveConsent(consent) {
      Object.assign(consent, { status: "valid", approvedAt: clock.getNow() });
    },

    /** Returns the unexpired grant of the request's bearer token. */
    findGrant(request) {
      const grant = bank.accessTokens.get(request.get("Authorization")?.replace("Bearer ", ""));
      return grant?.expiresAt > clock.getNow() ? grant : undefined;
    },

    /** Counts the first page of a list as one read. Returns 0, or the seconds until one is permitted. */
    countUnattendedRead(consent, { path, query }) {
      if (query.page) return 0;
      const nowMs = clock.getNow().getTime();
      const reads = consent.unattendedReads.filter(
        (read) => read.path === path && read.timeMs > nowMs - DAY_MS,
      );
      if (reads.length >= MAX_DAILY_READS) return (reads[0].timeMs + DAY_MS - nowMs) / SECOND_MS;
      consent.unattendedReads.push({ path, timeMs: nowMs });
      return 0;
    },

    isPeriodPermitted(consent, firstDate) {
      const now = clock.getNow();
      return (
        now - consent.approvedAt <= FULL_HISTORY_WINDOW_MS ||
        firstDate >= addDays(getUtcDate(now), -RECENT_HISTORY_DAYS)
      );
    },

    /** Returns the request's page of rows, and the path of the next page if there is one. */
    getPage({ query, baseUrl, path }, rows) {
      const pageIndex = Number(query.page ?? 0);
      const endIndex = (pageIndex + 1) * bank.pageSize;
      const nextPath = `${baseUrl}${path}?${new URLSearchParams({ ...query, page: pageIndex + 1 })}`;
      return {
        rows: rows.slice(endIndex - bank.pageSize, endIndex),
        nextPath: endIndex < rows.length ? nextPath : undefined,
      };
    },
  };
  bank.reset();
  return bank;
}

export function omitReports({ balances, transactions, ...account }) {
  return account;
}
