// Builders for small statement files. Every name, number and amount in them is invented.
import { parseStatement } from "../../src/statements/parseStatement.js";

export function createOfx(transactions, closingBalance = "100.00") {
  return `OFXHEADER:100\n\n<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>CAD
<BANKACCTFROM><ACCTID>556677<ACCTTYPE>SAVINGS</BANKACCTFROM><BANKTRANLIST>
${transactions.map((fields) => `<STMTTRN>${fields}</STMTTRN>`).join("\n")}
</BANKTRANLIST><LEDGERBAL><BALAMT>${closingBalance}<DTASOF>20260331</LEDGERBAL>
<AVAILBAL><BALAMT>5.00<DTASOF>20260331</AVAILBAL></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>`;
}

export function createCamtEntry({ amount, direction = "DBIT", status = "BOOK", details = "" }) {
  return `<Ntry><Amt Ccy="CHF">${amount}</Amt><CdtDbtInd>${direction}</CdtDbtInd><Sts>${status}</Sts><BookgDt><Dt>2026-03-02</Dt></BookgDt><ValDt><Dt>2026-03-04</Dt></ValDt><NtryDtls>${details}</NtryDtls></Ntry>`;
}

export function createCamt(entries) {
  const createBalance = (code, amount) =>
    `<Bal><Tp><CdOrPrtry><Cd>${code}</Cd></CdOrPrtry></Tp><Amt Ccy="CHF">${amount}</Amt><CdtDbtInd>CRDT</CdtDbtInd><Dt><Dt>2026-03-31</Dt></Dt></Bal>`;
  return `<?xml version="1.0"?><Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>CH9300762011623852957</IBAN></Id></Acct>
${createBalance("OPBD", "500.00")}${createBalance("CLAV", "150.00")}${createBalance("CLBD", "200.00")}
${entries.join("\n")}
</Stmt></BkToCstmrStmt></Document>`;
}

export function createMt940(lines) {
  const header = [":20:REF", ":25:NL02TEST0123456789", ":28C:1", ":60F:C260101EUR100,00"];
  return [...header, ...lines, ":62F:C260331EUR90,00", "-"].join("\n");
}

export function parseText(text, answers) {
  return parseStatement(Buffer.from(text), answers);
}

export function parseAccount(text, answers) {
  return parseText(text, answers).accounts[0];
}

/** Returns the given field of each transaction in the file's first account. */
export function parseField(text, field, answers) {
  return parseAccount(text, answers).transactions.map((transaction) => transaction[field]);
}

export function getParseError(input, answers) {
  try {
    parseStatement(Buffer.from(input), answers);
  } catch (error) {
    return error;
  }
  throw new Error("parseStatement did not throw");
}

/** Posts text as a statement file, with a supertest client. */
export function uploadStatement(client, path, text, choices = {}) {
  return client
    .post(path)
    .field("choices", JSON.stringify(choices))
    .attach("file", Buffer.from(text), "statement.csv");
}
