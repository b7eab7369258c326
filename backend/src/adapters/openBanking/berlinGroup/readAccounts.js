// context: { institution, clock, logger, resolveUrl, fetchResource, fromDate }
import { getUtcDate } from "@bideworth/domain/calendar";
import { assignUniqueNumbers, getAccountKey, splitByCurrency } from "../bankAccounts.js";
import { BankError, hasBankCode } from "../BankError.js";
import { fetchLongestHistory, fetchPages, joinPages } from "../paging.js";
import { convertAccount, convertBalances, convertTransactions } from "./convertResponses.js";
import {
  accountListSchema,
  balanceReportSchema,
  cardAccountListSchema,
  transactionReportSchema,
} from "./schemas.js";

const MULTI_CURRENCY_CODE = "XXX";
const UNSUPPORTED_STATUSES = [404, 405, 501];

async function fetchPaymentAccounts({ fetchResource, resolveUrl }) {
  const url = resolveUrl("/v1/accounts");
  const list = await fetchResource({
    operationName: "listAccounts",
    url,
    schema: accountListSchema,
  });
  return list.accounts.map((account) => ({ ...account, listUrl: url }));
}

/** Returns none when the bank lacks the optional card endpoints or the consent covers no card. */
async function fetchCardAccounts({ fetchResource, resolveUrl, institution }) {
  const url = resolveUrl("/v1/card-accounts");
  try {
    const request = { operationName: "listCardAccounts", url, schema: cardAccountListSchema };
    return (await fetchResource(request)).cardAccounts.map((account) => ({
      ...account,
      listUrl: url,
      cashAccountType: "CARD",
      debitAccounting: account.debitAccounting ?? institution.cardDebitAccounting,
    }));
  } catch (error) {
    const hasNoCards =
      UNSUPPORTED_STATUSES.includes(error.status) ||
      hasBankCode(error, "SERVICE_INVALID", "RESOURCE_UNKNOWN", "CONSENT_INVALID");
    if (hasNoCards) return [];
    throw error;
  }
}

async function listAccounts(context) {
  let paymentAccounts;
  try {
    paymentAccounts = await fetchPaymentAccounts(context);
  } catch (error) {
    // A consent for cards alone is invalid for /v1/accounts.
    const cardAccounts = hasBankCode(error, "CONSENT_INVALID")
      ? await fetchCardAccounts(context)
      : [];
    if (cardAccounts.length === 0) throw error;
    return cardAccounts;
  }
  return [...paymentAccounts, ...(await fetchCardAccounts(context))];
}

async function fetchTransactions({ fetchResource, resolveUrl, clock }, account, firstUrl) {
  async function fetchPage(url) {
    const request = { operationName: "listTransactions", url, schema: transactionReportSchema };
    const report = await fetchResource(request);
    const list = report.transactions ?? report.cardTransactions;
    if (!list && report._links?.download)
      throw new BankError("bank_unavailable", "listTransactions returned only a download link");
    const nextHref = list?._links?.next;
    return {
      rows: convertTransactions(list ?? {}, {
        debitAccounting: report.debitAccounting ?? account.debitAccounting,
        today: getUtcDate(clock.getNow()),
      }),
      nextUrl: nextHref && resolveUrl(nextHref, url),
    };
  }
  return joinPages(await fetchPages(firstUrl, fetchPage, clock), ({ externalId }) => externalId);
}

async function readAccount(context, account) {
  const { fetchResource, institution, logger } = context;
  const accountUrl = `${account.listUrl}/${encodeURIComponent(account.resourceId)}`;
  const balanceReport = await fetchResource({
    operationName: "fetchBalances",
    url: `${accountUrl}/balances`,
    schema: balanceReportSchema,
  });

  const rows = await fetchLongestHistory(context, (dateFrom) => {
    const url = `${accountUrl}/transactions?dateFrom=${dateFrom}`;
    // Pending rows are optional for a bank.
    return fetchTransactions(context, account, `${url}&bookingStatus=both`).catch((error) => {
      if (!hasBankCode(error, "PARAMETER_NOT_SUPPORTED")) throw error;
      return fetchTransactions(context, account, `${url}&bookingStatus=booked`);
    });
  });
  const transactions = rows.filter(({ date }) => date);
  if (transactions.length < rows.length) {
    const rowCount = rows.length - transactions.length;
    logger.warn({ institutionId: institution.id, rowCount }, "booked bank rows have no date");
  }

  return splitByCurrency({
    ...convertAccount(account, institution),
    balances: convertBalances(balanceReport, account),
    transactions,
  });
}

export async function readAccounts(context) {
  // The consent gives no access to an account without a resourceId.
  const accounts = (await listAccounts(context)).filter(
    ({ resourceId, status }) => resourceId && status !== "deleted",
  );
  const readMatchingAccounts = async (isMatch) =>
    (
      await Promise.all(accounts.filter(isMatch).map((account) => readAccount(context, account)))
    ).flat();
  const [singleAccounts, aggregatedAccounts] = await Promise.all([
    readMatchingAccounts(({ currency }) => currency !== MULTI_CURRENCY_CODE),
    readMatchingAccounts(({ currency }) => currency === MULTI_CURRENCY_CODE),
  ]);

  // A bank can list a multi-currency account both as a whole and as its sub-accounts.
  const singleKeys = new Set(
    singleAccounts.filter((account) => account.accountNumber).map(getAccountKey),
  );
  return assignUniqueNumbers([
    ...singleAccounts,
    ...aggregatedAccounts.filter((account) => !singleKeys.has(getAccountKey(account))),
  ]);
}
