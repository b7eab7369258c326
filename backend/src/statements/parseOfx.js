// OFX 1 is SGML, where only aggregates have end tags, and OFX 2 is XML. Banks mix the two, so this
// finds aggregates by their tags and reads a value up to the next tag, which suits both.
import { AppError } from "@bideworth/domain/errors";
import { getCurrencyDecimals, isDebtType } from "@bideworth/domain/money";
import Big from "big.js";
import { decodeXML } from "entities";
import { createRowError, createTruncationError } from "./statementErrors.js";
import {
  createDate,
  describeTransaction,
  getLineNumber,
  negateAmount,
  parsePlainAmount,
} from "./statementValues.js";

const VALUE_PATTERN = /<([\w.]+)>((?:[^<]|<(?!\/?[\w.]+\s?\/?>)){0,4000})/g;
const ACCOUNT_TYPES = { CHECKING: "current", SAVINGS: "savings", CREDITLINE: "loan" };
const TRANSACTION_AGGREGATES = [
  { tag: "STMTTRN", dateTag: "DTPOSTED", status: "booked" },
  { tag: "STMTTRNP", dateTag: "DTTRAN", status: "pending" },
];
const DEBIT_TYPES = new Set(["DEBIT", "FEE", "SRVCHG", "DIRECTDEBIT"]);
// The standard lets these go either way. Without signs, a deposit or refund has a type of its own.
const SPENDING_TYPES = new Set([...DEBIT_TYPES, "POS", "ATM", "CHECK", "CASH", "REPEATPMT"]);

/** Replaces each CDATA section with its escaped text. */
function escapeCdata(text) {
  return text.replace(/<!\[CDATA\[(.*?)(?:\]\]>|$)/gs, (_, content) =>
    content.replaceAll("&", "&amp;").replaceAll("<", "&lt;"),
  );
}

/** Returns `{ text, offset }` for each aggregate in parent whose tag matches tagPattern. */
function listAggregates(parent, tagPattern) {
  const pattern = new RegExp(`<(${tagPattern})>.*?(?=</?\\1>|$)`, "gis");
  return Array.from(parent.text.matchAll(pattern), (match) => ({
    text: match[0],
    offset: parent.offset + match.index,
  }));
}

/** Returns the first value of each tag in text. */
function readValues(text) {
  const values = {};
  for (const [, tag, value] of text.matchAll(VALUE_PATTERN)) {
    values[tag.toUpperCase()] ??= decodeXML(value).trim();
  }
  return values;
}

/** Takes the date as written. The time and time zone after it are ignored. */
function parseOfxDate(text = "") {
  const match = /^(\d{4})-?(\d{2})-?(\d{2})/.exec(text);
  return match && createDate(match[1], match[2], match[3]);
}

/** The standard has no group separators, but some banks write "1,234.56" or "- 12.00". */
function parseOfxAmount(text = "") {
  return parsePlainAmount(text.replace(/\s|,(?=[\d,]+\.)|\.(?=[\d.]+,)/g, ""));
}

function readDatedAmount(document, aggregate, dateTag) {
  const values = readValues(aggregate.text);
  const date = parseOfxDate(values[dateTag]);
  const amount = parseOfxAmount(values.TRNAMT);
  if (date && amount) return { date, amount, values };
  throw createRowError({
    rowNumber: getLineNumber(document.text, aggregate.offset),
    field: date ? "amount" : "date",
    text: date ? values.TRNAMT : values[dateTag],
  });
}

/** Returns the function that signs one of rows. Not every bank follows the standard's signs. */
function createAmountSigner(rows, accountType) {
  const getType = ({ values }) => values.TRNTYPE?.toUpperCase();
  const isNegative = ({ amount }) => amount.startsWith("-");
  const debits = rows.filter((row) => DEBIT_TYPES.has(getType(row)) && Number(row.amount) !== 0);
  if (debits.length === 0 || debits.some(isNegative)) return ({ amount }) => amount;

  // A payment is money out of a bank account, but into a card account.
  const isSpending = (row) =>
    SPENDING_TYPES.has(getType(row)) || (getType(row) === "PAYMENT" && accountType !== "card");
  const negativeRows = rows.filter(isNegative);
  if (negativeRows.length === 0) {
    return (row) => (isSpending(row) ? negateAmount(row.amount) : row.amount);
  }
  const isInverted =
    negativeRows.some((row) => getType(row) === "CREDIT") && !negativeRows.some(isSpending);
  return ({ amount }) => (isInverted ? negateAmount(amount) : amount);
}

/** CURRENCY says that TRNAMT is in CURSYM. ORIGCURRENCY says that it is already converted. */
function convertToAccountCurrency(amount, values, currency) {
  const rate = values.CURRATE?.replace(",", ".") ?? "";
  const isForeign = "CURRENCY" in values && currency && values.CURSYM !== currency;
  if (!isForeign || !/^\d{0,6}\.?\d{1,12}$/.test(rate) || Number(rate) === 0) return amount;
  return parsePlainAmount(Big(amount).times(rate).toFixed(getCurrencyDecimals(currency))) ?? amount;
}

function readTransactions(document, statement, { accountType, currency }) {
  const rows = TRANSACTION_AGGREGATES.flatMap(({ tag, dateTag, status }) =>
    listAggregates(statement, tag).map((aggregate) => ({
      ...readDatedAmount(document, aggregate, dateTag),
      status,
    })),
  );
  const signAmount = createAmountSigner(rows, accountType);
  return rows.map((row) => ({
    date: row.date,
    amount: convertToAccountCurrency(signAmount(row), row.values, currency),
    ...describeTransaction([row.values.NAME, row.values.MEMO]),
    status: row.status,
  }));
}

function readClosingBalance(statement, isOwed) {
  const values = readValues(listAggregates(statement, "LEDGERBAL")[0]?.text ?? "");
  const amount = parseOfxAmount(values.BALAMT);
  const date = parseOfxDate(values.DTASOF);
  // LEDGERBAL is mandatory, so a bank that gives no balance writes zero, dated 00000000.
  if (!amount || (!date && Number(amount) === 0)) return null;
  return { amount: isOwed ? negateAmount(amount) : amount, date };
}

function readStatement(document, statement, balanceSign) {
  const values = readValues(statement.text.split(/<STMTTRN>/i, 1)[0]);
  const isCard = "CCSTMTRS" in values;
  const account = {
    identifier: values.ACCTID,
    accountType: isCard ? "card" : ACCOUNT_TYPES[values.ACCTTYPE?.toUpperCase()],
    currency: values.CURDEF?.toUpperCase(),
  };
  // The standard writes a debt as negative, but some lenders write it as positive.
  const isDebt = isDebtType(account.accountType);
  return {
    ...account,
    closing: readClosingBalance(statement, isDebt && balanceSign === "owed"),
    isBalanceSignOpen: isDebt && !balanceSign,
    transactions: readTransactions(document, statement, account),
  };
}

export function parseOfx(text, { savedAnswers, balanceSign = savedAnswers?.ofx?.balanceSign }) {
  if (!/<\/OFX>/i.test(text)) throw createTruncationError("</OFX>");
  const document = { text: escapeCdata(text).replace(/<!--.*?(?:-->|$)/gs, ""), offset: 0 };
  const aggregates = listAggregates(document, "STMTRS|CCSTMTRS");
  if (aggregates.length === 0 && /<INVSTMTRS>/i.test(text)) {
    throw new AppError("statement_is_investment", "INVSTMTRS aggregates are not supported");
  }
  return {
    statements: aggregates.map((aggregate) => readStatement(document, aggregate, balanceSign)),
  };
}
