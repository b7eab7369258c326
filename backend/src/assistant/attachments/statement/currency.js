// A currency is an ISO code, or "$", which names no single one.
import { parseCurrency } from "../../../statements/csv/amountCells.js";

// A bare code could be a word, as in "ALL ACCOUNTS", so it counts only with one of these contexts.
const CURRENCY_PATTERNS = [
  /(?:[Cc]urrency|Währung|Devise|Divisa|Moneda|Moeda):? ([A-Z]{3})\b/g,
  /(?:Amount|Balance|Betrag|Saldo|\bin|\ben) ([A-Z]{3})\b/g,
  /\(([A-Z]{3})\)/g,
  /\b([A-Z]{3}) (?:[Ss]tatement|[Aa]ccount)/g,
  /([£€₹₺$])/g,
];

/** Returns the distinct currencies that are printed on the amounts of rows and balances. */
export function listAmountCurrencies(rows, balances) {
  const amounts = [
    ...rows.flatMap(({ debit, credit, amount, balance }) => [debit, credit, amount, balance]),
    ...balances.map((balance) => balance.money),
  ];
  return [...new Set(amounts.map((money) => money?.currency).filter(Boolean))];
}

/** Returns the currency that the text above the transactions names, or null. */
export function findHeadingCurrency(headingText) {
  const currencies = CURRENCY_PATTERNS.flatMap((pattern) =>
    [...headingText.matchAll(pattern)].map(([, label]) =>
      label === "$" ? label : parseCurrency(label),
    ),
  );
  return currencies.find(Boolean) ?? null;
}
