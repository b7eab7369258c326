import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCamt,
  createCamtEntry,
  createMt940,
  createOfx,
  parseAccount,
  parseField,
} from "../support/statementFiles.js";

// West of UTC, a date that passed through a local Date would fall on the day before.
process.env.TZ = "America/Vancouver";

const OFX_ROW = "<DTPOSTED>20260301<TRNAMT>-6.25000";

test("an OFX date stays as written", () => {
  assert.deepEqual(parseField(createOfx([OFX_ROW]), "date"), ["2026-03-01"]);
});

test("an OFX amount loses its padding", () => {
  assert.deepEqual(parseField(createOfx([OFX_ROW]), "amount"), ["-6.25"]);
});

test("the OFX closing balance is the ledger balance", () => {
  assert.equal(parseAccount(createOfx([OFX_ROW], "-70.10")).closingBalance, "-70.10");
});

test("unsigned OFX amounts take their sign from TRNTYPE", () => {
  const text = createOfx(["<TRNTYPE>DEBIT<DTPOSTED>20260301<TRNAMT>6,25"]);
  assert.deepEqual(parseField(text, "amount"), ["-6.25"]);
});

for (const name of ["B&amp;Q &lt;UK&gt;", "<![CDATA[B&Q <UK>]]></NAME>", "B&Q &lt;UK><MEMO>"]) {
  test(`the OFX name ${name} is plain text`, () => {
    assert.deepEqual(parseField(createOfx([`${OFX_ROW}<NAME>${name}`]), "merchant"), ["B&Q <UK>"]);
  });
}

test("OFX rows that share a FITID stay separate", () => {
  const text = createOfx([`${OFX_ROW}<FITID>1<NAME>A`, `${OFX_ROW}<FITID>1<NAME>B`]);
  assert.deepEqual(parseField(text, "merchant"), ["A", "B"]);
});

test("a CAMT batch is one row with the entry's amount", () => {
  const details = "<TxDtls><Amt>220.00</Amt></TxDtls><TxDtls><Amt>80.00</Amt></TxDtls>";
  const text = createCamt([createCamtEntry({ amount: "300.00", details })]);
  assert.deepEqual(parseField(text, "amount"), ["-300.00"]);
});

test("a CAMT row takes its booking date", () => {
  assert.deepEqual(parseField(createCamt([createCamtEntry({ amount: "1" })]), "date"), [
    "2026-03-02",
  ]);
});

test("the CAMT closing balance is the booked one", () => {
  assert.equal(parseAccount(createCamt([])).closingBalance, "200.00");
});

test("a CAMT status in the nested form of version 8 is read", () => {
  const text = createCamt([createCamtEntry({ amount: "1", status: "<Cd>PDNG</Cd>" })]);
  assert.deepEqual(parseField(text, "status"), ["pending"]);
});

test("the merchant of a CAMT debit is its creditor", () => {
  const details =
    "<TxDtls><RltdPties><Dbtr><Nm>Me</Nm></Dbtr><Cdtr><Pty><Nm>M&#252;ller &amp; Co</Nm></Pty></Cdtr></RltdPties></TxDtls>";
  const text = createCamt([createCamtEntry({ amount: "1", details })]);
  assert.deepEqual(parseField(text, "merchant"), ["Müller & Co"]);
});

test("CAMT tags can have a namespace prefix", () => {
  const text = createCamt([createCamtEntry({ amount: "1" })]).replace(/<(\/?)(?=\w)/g, "<$1ns2:");
  assert.deepEqual(parseField(text, "amount"), ["-1.00"]);
});

for (const [dates, expected] of [
  ["260301", "2026-03-01"],
  ["2602300301", "2026-03-01"],
  ["2512310102", "2026-01-02"],
  ["2601021231", "2025-12-31"],
]) {
  test(`the MT940 dates ${dates} are booked on ${expected}`, () => {
    assert.deepEqual(parseField(createMt940([`:61:${dates}D10,NTRF`]), "date"), [expected]);
  });
}

for (const [field, expected] of [
  ["DR10,", "-10.00"],
  ["RD10,5", "10.50"],
  ["RC10,125", "-10.125"],
]) {
  test(`the MT940 amount ${field} is ${expected}`, () => {
    assert.deepEqual(parseField(createMt940([`:61:260301${field}NTRF`]), "amount"), [expected]);
  });
}

for (const details of [
  "105?00LASTSCHRIFT?20SVWZ+Rent?32Casa A\nzul",
  "/EREF/1/BENM//NAME/Casa A\nzul/REMI/Rent",
  "/CNTP/NL91TEST0417164300/TESTNL2A/Casa Azul///REMI/USTD//Rent/",
]) {
  test(`the MT940 details ${JSON.stringify(details)} give a name and a purpose`, () => {
    const text = createMt940([":61:260301D10,NTRF", `:86:${details}`]);
    assert.deepEqual(parseField(text, "description"), ["Casa Azul Rent"]);
  });
}

test("a SWIFT envelope around an MT940 message changes nothing", () => {
  const text = createMt940([":61:260301D10,NTRF", ":86:Rent"]);
  assert.deepEqual(parseAccount(`{1:F01TESTNL2A}{2:O940}{4:\n${text}}{5:}`), parseAccount(text));
});
