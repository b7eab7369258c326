import { createRowError, createTruncationError } from "./statementErrors.js";
import {
  createDate,
  describeTransaction,
  negateAmount,
  parsePlainAmount,
} from "./statementValues.js";

const FIELD_PATTERN = /^(?:\{.*\{4:| *):(\d{2}|NS)[A-Z]?:(.*)/;
const ENVELOPE_PATTERN = /^(-\s*$|-\}|\{)/;
const BALANCE_PATTERN = /^([CD])(\d{2})(\d{2})(\d{2})([A-Z]{3})?([\d,.]+)/;
// Value date, optional entry date, direction, optional funds code, amount, transaction type.
const ENTRY_PATTERN =
  /^(\d{2})(\d{2})(\d{2})(?:(\d{2})(\d{2})| {4})?(R?[CD])[A-Z]?([\d,.]+)[NFS](.*)/s;
// RC is the reversal of a credit.
const DEBIT_MARKS = ["D", "RC"];
const SLASH_KEY_PATTERN =
  /\/(ADDR|BENM|BIC|CNTP|CSID|EREF|IBAN|ID|ISDT|MARF|NAME|ORDP|PREF|PURP|REMI|RTRN|TRTP|ULT[BCD])\//;

/** Returns `{ tag, value, rowNumber }` for each field. A value can span lines. */
function splitFields(text) {
  const fields = [];
  let openField = null;
  for (const [index, line] of text.split("\n").entries()) {
    const match = FIELD_PATTERN.exec(line);
    if (match) {
      openField = { tag: match[1], value: match[2].trimStart(), rowNumber: index + 1 };
      fields.push(openField);
    } else if (ENVELOPE_PATTERN.test(line)) {
      openField = null;
    } else if (openField) {
      openField.value += `\n${line}`;
    }
  }
  return fields;
}

function readBalance({ value, rowNumber }) {
  const [, mark, year, month, day, currency, digits] = BALANCE_PATTERN.exec(value) ?? [];
  const amount = parsePlainAmount(digits);
  if (!amount) throw createRowError({ rowNumber, field: "balance", text: value });
  const date = createDate(year, month, day);
  return { currency, date, amount: mark === "D" ? negateAmount(amount) : amount };
}

/** The entry date has no year. Around New Year it falls in the year before or after the value date. */
function getEntryYear(valueYear, valueMonth, entryMonth) {
  const yearOffset = Math.round((valueMonth - entryMonth) / 12);
  return String((Number(valueYear) + yearOffset + 100) % 100).padStart(2, "0");
}

/** Many banks number the subfields: ?00 type, ?20 to ?29 purpose, ?32 and ?33 name. */
function listNumberedTexts(details) {
  const subfields = [...details.matchAll(/[?~>](\d{2})([^?~>]*)/g)];
  const joinSubfields = (keyPattern) =>
    subfields.map(([, key, value]) => (keyPattern.test(key) ? value : "")).join("");
  const purpose = joinSubfields(/2\d|6[0-3]/)
    .split("SVWZ+")
    .at(-1);
  return [joinSubfields(/3[23]/), purpose || joinSubfields(/00/)];
}

/** Dutch banks name the subfields: /NAME/ and /REMI/, or /CNTP/account/BIC/name/. */
function listNamedTexts(details) {
  const parts = details.split(SLASH_KEY_PATTERN);
  const getSubfield = (key) => (parts.includes(key) ? parts[parts.indexOf(key) + 1] : "");
  const name = getSubfield("NAME") || (getSubfield("CNTP").split("/")[2] ?? "");
  return [name, getSubfield("REMI")].map((text = "") => text.replace(/^USTD\/\/|\/$/g, ""));
}

function listDetailTexts(value) {
  // Lines of structured details wrap in the middle of a word.
  const details = value.replaceAll("\n", "");
  if (/^\d{0,3}[?~>]\d{2}/.test(details)) return listNumberedTexts(details);
  if (/\/(NAME|CNTP|REMI)\//.test(details)) return listNamedTexts(details);
  return [value.replace(/^999/, "")];
}

function readEntry({ value, rowNumber }, detailFields) {
  const match = ENTRY_PATTERN.exec(value);
  if (!match) throw createRowError({ rowNumber, field: "syntax", text: value });
  const [, year, month, day, entryMonth, entryDay, mark, digits, references] = match;
  const date = entryMonth
    ? createDate(getEntryYear(year, month, entryMonth), entryMonth, entryDay)
    : createDate(year, month, day);
  const amount = parsePlainAmount(digits);
  if (!date || !amount) {
    throw createRowError({ rowNumber, field: date ? "amount" : "date", text: value });
  }
  const details = detailFields.map((field) => field.value).join("\n");
  return {
    date,
    amount: DEBIT_MARKS.includes(mark) ? negateAmount(amount) : amount,
    ...describeTransaction(details ? listDetailTexts(details) : [references.slice(3)]),
    status: "booked",
  };
}

/** Starts a new list of fields at each field that has one of tags. */
function splitAtTags(fields, tags) {
  const groups = [];
  for (const field of fields) {
    if (groups.length === 0 || tags.includes(field.tag)) groups.push([]);
    groups.at(-1).push(field);
  }
  return groups;
}

function readStatement(fields) {
  const findField = (tag) => fields.find((field) => field.tag === tag);
  const closingField = fields.findLast((field) => field.tag === "62");
  if (!closingField) throw createTruncationError("field :62:");
  const opening = findField("60") && readBalance(findField("60"));
  const closing = readBalance(closingField);
  return {
    identifier: findField("25")?.value.trim(),
    currency: closing.currency ?? opening?.currency,
    opening,
    closing,
    transactions: splitAtTags(fields, ["61", "62"])
      .filter(([firstField]) => firstField.tag === "61")
      .map((group) =>
        readEntry(
          group[0],
          group.filter(({ tag }) => tag === "86"),
        ),
      ),
  };
}

export function parseMt940(text) {
  // Some banks write :20: once for several accounts, so the account field starts a statement.
  const groups = splitAtTags(splitFields(text), ["25"]).filter((fields) =>
    fields.some(({ tag }) => ["25", "60", "61"].includes(tag)),
  );
  return { statements: groups.map(readStatement) };
}
