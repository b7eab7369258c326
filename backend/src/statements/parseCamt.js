// ISO 20022 CAMT.053 statements, and CAMT.052 reports, which have the same entries.
import { AppError } from "@bideworth/domain/errors";
import { decodeXML } from "entities";
import { XMLParser, XMLValidator } from "fast-xml-parser";
import { createRowError, createTruncationError } from "./statementErrors.js";
import {
  createDate,
  describeTransaction,
  getLineNumber,
  negateAmount,
  parsePlainAmount,
} from "./statementValues.js";

const OPENING_BALANCE_CODES = ["OPBD", "PRCD"];
const CLOSING_BALANCE_CODES = ["CLBD", "ITBD"];
const PENDING_STATUS_CODES = ["PDNG", "FUTR"];

// With processEntities off, entities that a DOCTYPE defines are never expanded.
const xmlParser = new XMLParser({
  captureMetaData: true,
  ignoreAttributes: false,
  parseTagValue: false,
  processEntities: false,
  removeNSPrefix: true,
});

function listNodes(node) {
  return node === undefined ? [] : [node].flat();
}

function getText(node) {
  const text = node?.["#text"] ?? node;
  return typeof text === "string" ? decodeXML(text) : "";
}

function readDate(node) {
  const match = /^(\d{4})-(\d{2})-(\d{2})/.exec(getText(node?.Dt ?? node?.DtTm));
  return match && createDate(match[1], match[2], match[3]);
}

/** CdtDbtInd gives the direction of the entry itself, also when the entry is a reversal. */
function readSignedAmount(node) {
  const amount = parsePlainAmount(getText(node.Amt).replace(/^-/, ""));
  const direction = getText(node.CdtDbtInd);
  if (amount && direction === "DBIT") return negateAmount(amount);
  return direction === "CRDT" ? amount : null;
}

function readBalance(statement, codes) {
  const balances = listNodes(statement.Bal);
  const balance = codes
    .map((code) => balances.findLast((node) => getText(node.Tp?.CdOrPrtry?.Cd) === code))
    .find(Boolean);
  const amount = balance && readSignedAmount(balance);
  return amount && { amount, date: readDate(balance.Dt) };
}

function getStatusCode(entry) {
  return getText(entry.Sts?.Cd ?? entry.Sts);
}

function listEntryTexts(entry) {
  const details = listNodes(entry.NtryDtls).flatMap((node) => listNodes(node.TxDtls));
  const partyTag = getText(entry.CdtDbtInd) === "DBIT" ? "Cdtr" : "Dbtr";
  const parties = details.map((detail) => detail.RltdPties?.[partyTag]);
  const names = parties.map((party) => getText(party?.Nm ?? party?.Pty?.Nm)).filter(Boolean);
  const remittanceLines = details.flatMap((detail) => listNodes(detail.RmtInf?.Ustrd));
  return [
    [...new Set(names)].join(", "),
    remittanceLines.map(getText).join(" "),
    getText(entry.AddtlNtryInf) || getText(details[0]?.AddtlTxInf),
  ];
}

/** A batch stays one row, because only the entry's own amount is sure to be what was booked. */
function readEntry(entry, { text, currency, creationDate }) {
  const createEntryError = (field, node) =>
    createRowError({
      rowNumber: getLineNumber(text, entry[XMLParser.getMetaDataSymbol()]?.startIndex ?? 0),
      field,
      text: getText(node),
    });
  const isPending = PENDING_STATUS_CODES.includes(getStatusCode(entry));
  const dateNode = entry.BookgDt ?? entry.ValDt;
  const date = isPending && !dateNode ? creationDate : readDate(dateNode);
  if (!date) throw createEntryError("date", dateNode?.Dt);
  const amount = readSignedAmount(entry);
  if (!amount) throw createEntryError("amount", entry.Amt);
  const entryCurrency = entry.Amt["@_Ccy"] ?? currency;
  if (entryCurrency !== currency) throw createEntryError("currency", entryCurrency);

  const status = isPending ? "pending" : "booked";
  return { date, amount, ...describeTransaction(listEntryTexts(entry)), status };
}

function readStatement(statement, text) {
  const { Id: accountId, Ccy: accountCurrency } = statement.Acct ?? {};
  // An INFO entry is a notice that moves no money.
  const entries = listNodes(statement.Ntry).filter((entry) => getStatusCode(entry) !== "INFO");
  const firstAmount = (listNodes(statement.Bal)[0] ?? entries[0])?.Amt;
  const currency = getText(accountCurrency) || getText(firstAmount?.["@_Ccy"]);
  const closing = readBalance(statement, CLOSING_BALANCE_CODES);
  const creationDate = readDate({ DtTm: statement.CreDtTm }) ?? closing?.date;
  return {
    identifier: getText(accountId?.IBAN ?? accountId?.Othr?.Id),
    currency,
    opening: readBalance(statement, OPENING_BALANCE_CODES),
    closing,
    transactions: entries.map((entry) => readEntry(entry, { text, currency, creationDate })),
  };
}

function parseXml(text) {
  if (!/<\/(\w+:)?Document\s*>/.test(text)) throw createTruncationError("</Document>");
  const { err: syntaxError } = XMLValidator.validate(text.trimStart());
  if (syntaxError) {
    const line = text.trimStart().split("\n")[syntaxError.line - 1];
    throw createRowError({ rowNumber: syntaxError.line, field: "syntax", text: line?.trim() });
  }
  try {
    return xmlParser.parse(text);
  } catch (error) {
    throw new AppError("statement_unrecognized", `XML parsing failed: ${error.message}`);
  }
}

export function parseCamt(text) {
  const { BkToCstmrStmt, BkToCstmrAcctRpt } = parseXml(text).Document ?? {};
  const nodes = listNodes(BkToCstmrStmt?.Stmt ?? BkToCstmrAcctRpt?.Rpt);
  return { statements: nodes.map((node) => readStatement(node, text)) };
}
