import { formatMoney } from "@bideworth/domain/money";
import { z } from "zod";
import { getHomeMoney } from "../../services/home/homeService.js";
import { getAccountOverview } from "../../services/money/accountOverviewService.js";
import { searchTransactions } from "../../services/money/transactionService.js";
import {
  formatBullets,
  formatDate,
  formatList,
  joinParagraphs,
  joinSentences,
} from "../answerText.js";
import { describeAccount, describeDataGaps } from "./moneyText.js";

const MAX_LISTED_CHARGE_COUNT = 10;

const NO_ACCOUNTS_RESULT = {
  text: "You haven’t added any accounts yet. Connect a bank or add one by hand, then ask me again.",
  accounts: [],
  link: { screen: "Accounts" },
};

const FLAG_REASON_TEXTS = {
  new_merchant: "a new merchant",
  price_increase: "the price went up",
  trial_ended: "a trial ended",
};

const FLAG_SCOPE_TEXT =
  "I flag new merchants, price rises and ended trials. I don’t look for bank fees or double charges.";

async function getNetWorth(dependencies, { userId, today }) {
  const [{ money }, overview] = await Promise.all([
    getHomeMoney(dependencies, { userId, today }),
    getAccountOverview(dependencies, { userId }),
  ]);
  if (money.accounts.length === 0) return NO_ACCOUNTS_RESULT;

  const { total, assets, debts, currency, excludedAccountIds, areRatesStale, ratesAsOf } =
    money.netWorth;
  const excludedNames = money.accounts
    .filter((account) => excludedAccountIds.includes(account.id))
    .map((account) => account.name);
  const text = joinParagraphs(
    formatBullets(`Your net worth today is ${formatMoney(total, currency)}.`, [
      `Assets: ${formatMoney(assets, currency)}`,
      `Debts: ${formatMoney(debts, currency)}`,
    ]),
    joinSentences(
      excludedNames.length > 0 &&
        `With no exchange rate, this leaves out ${formatList(excludedNames)}.`,
      areRatesStale && `Rates are as of ${formatDate(ratesAsOf)}.`,
      describeDataGaps(overview),
    ),
  );
  return { text, total, assets, debts, currency, link: { screen: "NetWorth" } };
}

async function getAccountBalances(dependencies, { userId }) {
  const overview = await getAccountOverview(dependencies, { userId });
  if (overview.accounts.length === 0) return NO_ACCOUNTS_RESULT;

  const accounts = overview.accounts.map((account) => {
    const { name, institutionName, type, owner, currency, balance, sharePct } = account;
    const needsReconnect = overview.connections.some(
      ({ id, status }) => id === account.connectionId && status === "needs_reconnect",
    );
    return { name, institutionName, type, owner, currency, balance, sharePct, needsReconnect };
  });
  const warning = describeDataGaps(overview);
  return {
    text: joinParagraphs(formatBullets("Your balances:", accounts.map(describeAccount)), warning),
    accounts,
    warning,
    link: { screen: "Accounts" },
  };
}

function describeCharge({ merchant, date, amount, currency, flagReason }) {
  const amountText = formatMoney(amount.replace("-", ""), currency);
  return `${merchant}, ${formatDate(date)}: ${amountText} (${FLAG_REASON_TEXTS[flagReason]})`;
}

async function getUnexpectedCharges(dependencies, { userId }) {
  const { transactions, nextCursor } = await searchTransactions(dependencies, {
    userId,
    isFlaggedOnly: true,
    pageSize: MAX_LISTED_CHARGE_COUNT,
  });
  if (transactions.length === 0) {
    return {
      text: joinParagraphs("No unexpected charges are waiting for review.", FLAG_SCOPE_TEXT),
      link: { screen: "Transactions" },
    };
  }

  const heading = nextCursor
    ? `The latest ${MAX_LISTED_CHARGE_COUNT} unexpected charges waiting for review:`
    : "Unexpected charges waiting for review:";
  return {
    text: joinParagraphs(formatBullets(heading, transactions.map(describeCharge)), FLAG_SCOPE_TEXT),
    link: { screen: "Transactions", params: { isFlaggedOnly: true } },
  };
}

export const MONEY_TOOLS = {
  getNetWorth: {
    description: "Today's net worth, assets and debts, in the member's base currency.",
    schema: z.object({}),
    run: getNetWorth,
  },
  getAccountBalances: {
    description: "The current balance of each account, loan and property, in its own currency.",
    schema: z.object({}),
    run: getAccountBalances,
  },
  getUnexpectedCharges: {
    description: "Flagged charges that await review: new merchants, price rises and ended trials.",
    schema: z.object({}),
    run: getUnexpectedCharges,
  },
};
