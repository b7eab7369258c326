import assert from "node:assert/strict";
import { test } from "node:test";
import { isCalendarDate } from "@bideworth/domain/calendar";
import { AppError, ERROR_STATUSES } from "@bideworth/domain/errors";
import { amountSchema } from "@bideworth/domain/money";
import * as fc from "fast-check";
import { parseStatement } from "../../src/statements/parseStatement.js";
import { createCamt, createCamtEntry, createMt940, createOfx } from "../support/statementFiles.js";
import { CSV_LAYOUTS } from "./csvLayouts.js";

const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 940),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 1000),
};
const SAMPLES_BY_FORMAT = {
  CSV: Object.values(CSV_LAYOUTS),
  OFX: [createOfx(["<DTPOSTED>20260301<TRNAMT>-6.25<NAME><![CDATA[B&Q]]><MEMO>A &amp; B"])],
  CAMT: [createCamt([createCamtEntry({ amount: "300.00", details: "<TxDtls></TxDtls>" })])],
  MT940: [createMt940([":61:2603010302DR10,NTRF", ":86:105?20Rent?32Casa", ":86:/NAME/A/REMI/B"])],
};
const TOKENS = [..."\"',;\t\n\0<>&:-./09€", "</", "<Ntry/>", "<Bal/>", ":61:", "1e9", "__proto__"];

const editArbitrary = fc.record({
  position: fc.noBias(fc.nat(10_000)),
  deleteCount: fc.nat(12),
  insertion: fc.oneof(fc.constantFrom("", ...TOKENS), fc.string({ unit: "binary", maxLength: 3 })),
});
const answersArbitrary = fc.record(
  {
    dateOrder: fc.constantFrom("day_first", "month_first", "year_first"),
    purchaseSign: fc.constantFrom("negative", "positive"),
    creditSign: fc.constantFrom("negative", "positive"),
    balanceSign: fc.constantFrom("owed", "credit"),
    decimalSeparator: fc.constantFrom(".", ","),
    amountColumn: fc.nat(6),
    dateColumn: fc.nat(6),
  },
  { requiredKeys: [] },
);

function applyEdit(text, { position, deleteCount, insertion }) {
  const index = position % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

function assertResultOrCodedError(bytes, answers) {
  try {
    const { accounts } = parseStatement(bytes, answers);
    for (const { date, amount, description } of accounts.flatMap((item) => item.transactions)) {
      assert.ok(isCalendarDate(date), `date ${date}`);
      assert.ok(amountSchema.safeParse(amount).success, `amount ${amount}`);
      assert.doesNotMatch(description, /\p{Cc}/u);
    }
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    assert.ok(ERROR_STATUSES[error.code] < 500, `code ${error.code}`);
  }
}

for (const [format, samples] of Object.entries(SAMPLES_BY_FORMAT)) {
  test(`a damaged ${format} file gives a valid result or a coded error`, () => {
    const bytesArbitrary = fc
      .tuple(fc.constantFrom(...samples), fc.array(editArbitrary, { maxLength: 5 }))
      .map(([sample, edits]) => Buffer.from(edits.reduce(applyEdit, sample)));
    fc.assert(
      fc.property(bytesArbitrary, answersArbitrary, assertResultOrCodedError),
      FUZZ_OPTIONS,
    );
  });
}

test("random bytes give a valid result or a coded error", () => {
  const bytesArbitrary = fc.uint8Array({ maxLength: 300, size: "max" });
  fc.assert(fc.property(bytesArbitrary, answersArbitrary, assertResultOrCodedError), FUZZ_OPTIONS);
});
