import { formatMoney, getMerchantKey, groupItems } from "@bideworth/domain/money";
import { createTextSchema } from "@bideworth/domain/text";
import { z } from "zod";
import {
  listMerchants,
  listMerchantTotals,
} from "../../repositories/assistant/spendingRepository.js";
import { findPortfolio } from "../../repositories/money/portfolioRepository.js";
import { getAccountOverview } from "../../services/money/accountOverviewService.js";
import { summarizeNetWorth } from "../../services/money/netWorthService.js";
import {
  formatBullets,
  formatCount,
  formatDate,
  formatList,
  formatPeriod,
  joinParagraphs,
  joinSentences,
} from "../answerText.js";
import { isSpellingOf } from "../spelling.js";
import { describeDataGaps, formatTotals, sumByCurrency } from "./moneyText.js";

const MAX_MERCHANT_LENGTH = 100;
const MAX_LISTED_MERCHANT_COUNT = 5;

// In order of precedence. Whole words keep "BP" from matching "Subpar Coffee".
const WORD_MATCHERS = [
  (word, keyWords) => keyWords.some((keyWord) => removePlural(keyWord) === removePlural(word)),
  (word, keyWords) => keyWords.join("") === word,
  (word, keyWords) => word.length > 2 && keyWords.map(([initial]) => initial).join("") === word,
  (word, keyWords) => word.length > 3 && keyWords.some((keyWord) => isSpellingOf(word, keyWord)),
];

function removePlural(word) {
  return word.replace(/(?<=...)s$/, "");
}

/** Returns the merchantKeys that contain every word of `merchant`, by the strictest matcher. */
function matchMerchantKeys(merchantKeys, merchant) {
  const words = getMerchantKey(merchant.replace(/ and /gi, " ")).split(" ");
  for (const isMatch of WORD_MATCHERS) {
    const matches = merchantKeys.filter((key) =>
      words.every((word) => isMatch(word, key.split(" "))),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

function sumCounts(rows, field) {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

function describePayments(rows) {
  const amounts = formatTotals(sumByCurrency(rows, (row) => row.amountOut));
  return `${amounts} in ${formatCount(sumCounts(rows, "paymentCount"), "payment")}`;
}

function describeMerchantSpending(rows, { merchant, period }) {
  if (rows.length === 0) return `“${merchant}”, ${period}: no payments.`;
  if (rows.every((row) => row.merchant === rows[0].merchant)) {
    return `${rows[0].merchant}, ${period}: ${describePayments(rows)}.`;
  }
  return formatBullets(
    `Names that match “${merchant}”, ${period}: ${describePayments(rows)}. The largest:`,
    rows
      .slice(0, MAX_LISTED_MERCHANT_COUNT)
      .map((row) => `${row.merchant}: ${describePayments([row])}`),
  );
}

function describeAllSpending(rows, { period }) {
  if (rows.length === 0) return `All accounts, ${period}: no payments.`;
  const lines = [...groupItems(rows, (row) => row.currency)].map(([currency, group]) => {
    const [{ merchant, amountOut }] = group;
    return `${describePayments(group)}, most to ${merchant} (${formatMoney(amountOut, currency)})`;
  });
  return formatBullets(`Money out of all accounts, ${period}:`, lines);
}

/** Converts `totals` as net worth converts balances. Returns null when all are in the base currency. */
function describeConvertedTotal(portfolio, { totals, today }) {
  const { baseCurrency } = portfolio;
  if (totals.every(({ currency }) => currency === baseCurrency)) return null;
  const accounts = totals.map(({ currency, amount }) => ({ currency, balance: amount }));
  const { total, missingRates, areRatesStale, ratesAsOf } = summarizeNetWorth(portfolio, {
    view: { accounts },
    today,
  });
  if (missingRates.length > 0) {
    const currencies = formatList(missingRates.map((rate) => rate.currency));
    return `With no exchange rate for ${currencies}, I can’t give a total in ${baseCurrency}.`;
  }
  const ratesText = areRatesStale ? `the rates of ${formatDate(ratesAsOf)}` : "today’s rates";
  return `That is about ${formatMoney(total, baseCurrency)} in all, at ${ratesText}.`;
}

async function getSpending(dependencies, { userId, today, merchant, ...dates }) {
  const { database } = dependencies;
  const overview = await getAccountOverview(dependencies, { userId });
  const accountIds = overview.accounts.flatMap((account) => account.memberIds);
  const merchants = await listMerchants(database, accountIds);
  if (merchants.length === 0) {
    const text = "You have no transactions yet. Connect a bank or import a statement first.";
    return { text, link: { screen: "Accounts" } };
  }

  const allKeys = merchants.map((row) => row.merchantKey);
  const merchantKeys = merchant ? matchMerchantKeys(allKeys, merchant) : null;
  if (merchantKeys?.length === 0) {
    return {
      text: `I can’t find a merchant called “${merchant}”. I add up payments by the name on the transaction, one name at a time, and not by category, country or account.`,
      link: { screen: "Transactions" },
      isDeclined: true,
    };
  }

  const [{ firstDate }] = merchants;
  const { fromDate = firstDate, toDate = today } = dates;
  if (fromDate > toDate || fromDate > today) {
    return { text: "I have no transactions for those dates.", isDeclined: true };
  }

  const [rows, portfolio] = await Promise.all([
    listMerchantTotals(database, { accountIds, merchantKeys, fromDate, toDate }),
    findPortfolio(database, userId),
  ]);
  const paidRows = rows.filter((row) => row.paymentCount > 0);
  const totals = sumByCurrency(paidRows, (row) => row.amountOut);
  const creditedRows = rows.filter((row) => Number(row.amountIn) > 0);
  const credits = sumByCurrency(creditedRows, (row) => row.amountIn);
  const pendingCount = sumCounts(rows, "pendingCount");
  const describeSpending = merchant ? describeMerchantSpending : describeAllSpending;
  return {
    text: joinParagraphs(
      describeSpending(paidRows, { merchant, period: formatPeriod(fromDate, toDate) }),
      describeConvertedTotal(portfolio, { totals, today }),
      joinSentences(
        !merchant && paidRows.length > 0 && "Transfers between your own accounts count too.",
        merchant && credits.length > 0 && `Separately, ${formatTotals(credits)} came in from them.`,
        pendingCount > 0 && `This includes ${formatCount(pendingCount, "pending payment")}.`,
        fromDate < firstDate && `Your transactions only go back to ${formatDate(firstDate)}.`,
        describeDataGaps(overview),
      ),
    ),
    totals,
    paymentCount: sumCounts(paidRows, "paymentCount"),
    link: {
      screen: "Transactions",
      params: { query: merchantKeys?.length === 1 ? merchantKeys[0] : merchant },
    },
  };
}

export const SPENDING_TOOLS = {
  getSpending: {
    description:
      "Money paid out between two dates inclusive, per currency and in the base currency. Omit merchant for all spending. There are no categories.",
    schema: z.object({
      merchant: createTextSchema(MAX_MERCHANT_LENGTH).optional(),
      fromDate: z.iso.date().optional(),
      toDate: z.iso.date().optional(),
    }),
    run: getSpending,
  },
};
