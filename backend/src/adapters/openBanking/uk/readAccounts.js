// context: { institution, clock, fetchResource, fromDate }
import { assignUniqueNumbers, splitByCurrency } from "../bankAccounts.js";
import { fetchLongestHistory, fetchPages, joinPages } from "../paging.js";
import { convertAccount, convertBalances, convertTransactions } from "./convertResponses.js";
import { accountPageSchema, balancePageSchema, transactionPageSchema } from "./schemas.js";

const UNUSABLE_STATUSES = ["Deleted", "Pending", "ProForma"];

function isOpenAccount({ Status, SwitchStatus }) {
  return !UNUSABLE_STATUSES.includes(Status) && SwitchStatus !== "UK.CASS.SwitchCompleted";
}

/** A time on the hour stands for the whole day, so two purchases can share it. */
function isIdentifiableTransaction({ TransactionId, Balance, BookingDateTime }) {
  return Boolean(TransactionId || Balance) || !/T\d\d:00:00/.test(BookingDateTime);
}

async function fetchRows(
  { fetchResource, clock },
  { url: firstUrl, ...request },
  isIdentifiable = () => true,
) {
  async function fetchPage(url) {
    const { rows, nextHref } = await fetchResource({ ...request, url });
    return { rows, nextUrl: nextHref && new URL(nextHref, url).href };
  }
  return joinPages(await fetchPages(firstUrl, fetchPage, clock), isIdentifiable);
}

async function readAccount(context, account) {
  const { institution } = context;
  const accountUrl = `${institution.apiUrl}/accounts/${encodeURIComponent(account.AccountId)}`;
  const balances = await fetchRows(context, {
    operationName: "fetchBalances",
    url: `${accountUrl}/balances`,
    schema: balancePageSchema,
  });
  const transactions = await fetchLongestHistory(context, (firstDate) => {
    // The standard forbids a time zone in this parameter.
    const url = `${accountUrl}/transactions?fromBookingDateTime=${firstDate}T00:00:00`;
    const request = { operationName: "listTransactions", url, schema: transactionPageSchema };
    return fetchRows(context, request, isIdentifiableTransaction);
  });
  return splitByCurrency({
    ...convertAccount(account, institution),
    balances: convertBalances(balances, account),
    transactions: convertTransactions(transactions),
  });
}

export async function readAccounts(context) {
  const accounts = await fetchRows(context, {
    operationName: "listAccounts",
    url: `${context.institution.apiUrl}/accounts`,
    schema: accountPageSchema,
  });
  const accountLists = await Promise.all(
    accounts.filter(isOpenAccount).map((account) => readAccount(context, account)),
  );
  return assignUniqueNumbers(accountLists.flat());
}
