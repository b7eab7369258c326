// OFX 1 is SGML, where only aggregates have end tags, and OFX 2 is XML. Banks mix the two, so this
// finds aggregates by their tags and reads a value up to the next tag, which suits both.
import { AppError } from "@bideworth/domain/errors";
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
const DEBIT_TYPES = new Set(["DEBIT", "FEE", "SRVCHG", "DIRECTDEBIT"]);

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

function readDatedAmount(document, aggregate, { dateTag, amountTag }) {
  const values = readValues(aggregate.text);
  const date = parseOfxDate(values[dateTag]);
  const amount = parseOfxAmount(values[amountTag]);
  if (date && amount) return { date, amount, values };
  throw createRowError({
    rowNumber: getLineNumber(document.text, aggregate.offset),
    field: date ? "amount" : "date",
    text: values[date ? amountTag : dateTag],
  });
}

function readTransactions(document, statement, { tag, dateTag, status }) {
  const rows = listAggregates(statement, tag).map((aggregate) =>
    readDatedAmount(document, aggregate, { dateTag, amountTag: "TRNAMT" }),
  );
  // Some banks write every amount unsigned, and give the direction only in TRNTYPE.
  const isUnsigned = rows.every(({ amount }) => !amount.startsWith("-"));
  return rows.map(({ date, amount, values }) => ({
    date,
    amount: isUnsigned && DEBIT_TYPES.has(values.TRNTYPE) ? negateAmount(amount) : amount,
    ...describeTransaction([values.NAME, values.MEMO]),
    status,
  }));
}

function readClosingBalance(statement) {
  const values = readValues(listAggregates(statement, "LEDGERBAL")[0]?.text ?? "");
  const amount = parseOfxAmount(values.BALAMT);
  return amount && { amount, date: parseOfxDate(values.DTASOF) };
}

function readStatement(document, statement) {
  const values = readValues(statement.text.split(/<STMTTRN>/i, 1)[0]);
  const booked = { tag: "STMTTRN", dateTag: "DTPOSTED", status: "booked" };
  const pending = { tag: "STMTTRNP", dateTag: "DTTRAN", status: "pending" };
  return {
    identifier: values.ACCTID,
    accountType: "CCSTMTRS" in values ? "card" : ACCOUNT_TYPES[values.ACCTTYPE?.toUpperCase()],
    currency: values.CURDEF?.toUpperCase(),
    closing: readClosingBalance(statement),
    transactions: [booked, pending].flatMap((kind) => readTransactions(document, statement, kind)),
  };
}

export function parseOfx(text) {
  if (!/<\/OFX>/i.test(text)) throw createTruncationError("</OFX>");
  const document = { text: escapeCdata(text).replace(/<!--.*?(?:-->|$)/gs, ""), offset: 0 };
  const aggregates = listAggregates(document, "STMTRS|CCSTMTRS");
  if (aggregates.length === 0 && /<INVSTMTRS>/i.test(text)) {
    throw new AppError("statement_is_investment", "INVSTMTRS aggregates are not supported");
  }
  return { statements: aggregates.map((aggregate) => readStatement(document, aggregate)) };
}
