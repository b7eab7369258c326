import { formatMoney, getOwnedBalance, groupItems } from "@bideworth/domain/money";
import Big from "big.js";
import { formatList, joinSentences } from "../answerText.js";

/** Returns `{ currency, amount }` for each currency of items. Amounts are never converted. */
export function sumByCurrency(items, getAmount) {
  return [...groupItems(items, (item) => item.currency)].map(([currency, group]) => ({
    currency,
    amount: group.reduce((sum, item) => sum.plus(getAmount(item)), Big(0)).toFixed(),
  }));
}

export function formatTotals(totals) {
  return formatList(totals.map(({ amount, currency }) => formatMoney(amount, currency)));
}

export function describeAccount(account) {
  const { name, institutionName, balance, currency, sharePct } = account;
  const label = institutionName ? `${name} (${institutionName})` : name;
  const text = `${label}: ${formatMoney(getOwnedBalance(account), currency)}`;
  if (Number(sharePct ?? 100) === 100) return text;
  return `${text}, your ${Number(sharePct)}% of ${formatMoney(balance, currency)}`;
}

/** Says why figures from an account overview may be incomplete or doubled. Empty when they are not. */
export function describeDataGaps({ connections, duplicates }) {
  const bankNames = connections
    .filter((connection) => connection.status === "needs_reconnect")
    .map((connection) => connection.institutionName);
  return joinSentences(
    bankNames.length > 0 && `Reconnect ${formatList(bankNames)} to include the latest figures.`,
    duplicates.length > 0 && "Some accounts look like duplicates. Both count until you merge them.",
  );
}
