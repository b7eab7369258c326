import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { addDays } from "@bideworth/domain/calendar";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { uploadStatement } from "../support/statementFiles.js";
import {
  createEuroCsv,
  createImporter,
  EARLY_JUNE_CSV,
  MID_JUNE_CSV,
  NEW_ACCOUNT,
} from "../support/statementImports.js";
import { TEST_DATE } from "../support/testTime.js";

const server = await setUpTestServer({ environment: { LOG_LEVEL: "silent" } });

/** Imports the files into one new account, in order, and returns the member. */
async function importFiles(firstText, ...otherTexts) {
  const member = await createImporter(server);
  const { accountId } = await member.importFile(firstText);
  for (const text of otherTexts) await member.importFile(text, { accountId });
  return member;
}

const countRows = async (...texts) =>
  (await (await importFiles(...texts)).listTransactions()).length;

function postImport({ client }, text, choices = { defaultTarget: NEW_ACCOUNT }) {
  return uploadStatement(client, "/statement-imports", text, choices);
}

test("two equal purchases on one day are still two after a second import", async () => {
  const text = createEuroCsv("2026-06-01,Cafe,-3.80,6.20", "2026-06-01,Cafe,-3.80,2.40");
  assert.equal(await countRows(text, text), 2);
});

test("an equal fare on another day is not a known row", async () => {
  const april = createEuroCsv("2026-04-29,Bus,-2.20,7.80");
  const may = createEuroCsv("2026-05-01,Bus,-2.20,5.60", "2026-05-01,Bus,-2.20,3.40");
  assert.equal(await countRows(april, may), 3);
});

test("overlapping files share their common row when the older is imported first", async () => {
  assert.equal(await countRows(EARLY_JUNE_CSV, MID_JUNE_CSV), 3);
});

test("overlapping files share their common row when the newer is imported first", async () => {
  assert.equal(await countRows(MID_JUNE_CSV, EARLY_JUNE_CSV), 3);
});

test("a booked row replaces the pending row of an earlier file", async () => {
  const header = "Balance 01.03.2026;9,00\nDate;Text;Amount (EUR);Status\n";
  const member = await importFiles(
    `${header}22.03.2026;Taxi;-3,00;Pending`,
    `${header}24.03.2026;Taxi;-3,00;Booked`,
  );
  assert.deepEqual(
    (await member.listTransactions()).map(({ status }) => status),
    ["booked"],
  );
});

test("an imported charge from a new merchant is flagged", async () => {
  const recentCsv = createEuroCsv(`${addDays(TEST_DATE, -1)},Gadget Barn,-80.00,10.00`);
  const member = await importFiles(EARLY_JUNE_CSV, recentCsv);
  assert.equal((await member.listTransactions()).at(-1).flag_reason, "new_merchant");
});

test("a newer statement replaces the balance", async () => {
  const member = await importFiles(EARLY_JUNE_CSV, MID_JUNE_CSV);
  assert.deepEqual(await member.listBalances(), ["70.00"]);
});

test("an older statement leaves the balance", async () => {
  const member = await importFiles(MID_JUNE_CSV, EARLY_JUNE_CSV);
  assert.deepEqual(await member.listBalances(), ["70.00"]);
});

test("an older statement adds its closing balance to the daily balances", async () => {
  const member = await importFiles(MID_JUNE_CSV, EARLY_JUNE_CSV);
  assert.deepEqual(await member.listDailyBalances(), [
    ["2026-06-08", "90.00"],
    ["2026-06-15", "70.00"],
  ]);
});

test("of two statements that end on one day, the longer one sets the balance", async () => {
  const eveningCsv = `${MID_JUNE_CSV}\n2026-06-15,Dinner,-30.00,40.00`;
  const member = await importFiles(MID_JUNE_CSV, eveningCsv, MID_JUNE_CSV);
  assert.deepEqual(await member.listBalances(), ["40.00"]);
});

test("a statement leaves a balance that was typed later", async () => {
  const member = await createImporter(server);
  await member.importFile(MID_JUNE_CSV, { accountId: await member.addAccount() });
  assert.deepEqual(await member.listBalances(), ["50.00"]);
});

test("two simultaneous imports of one file add its rows once", async () => {
  const member = await createImporter(server);
  const accountId = await member.addAccount();
  await Promise.all([1, 2].map(() => member.importFile(MID_JUNE_CSV, { accountId })));
  assert.equal((await member.listTransactions()).length, 2);
});

test("repeating an importId creates no second account", async () => {
  const member = await createImporter(server);
  const importId = randomUUID();
  await postImport(member, MID_JUNE_CSV).field("importId", importId).expect(201);
  await postImport(member, MID_JUNE_CSV).field("importId", importId).expect(201);
  assert.deepEqual(await member.listBalances(), ["70.00"]);
});

test("an unreadable row is named in the response", async () => {
  const member = await createImporter(server);
  const { body } = await postImport(member, `${MID_JUNE_CSV}\n2026-06-16,Shop,ten,1.00`).expect(
    422,
  );
  assert.deepEqual(body.details, { rowNumber: 4, field: "amount", excerpt: "ten" });
});

test("a failure in a file's second account stores nothing of the first", async (context) => {
  await server.database.query(
    "ALTER TABLE transactions ADD CONSTRAINT no_francs CHECK (currency <> 'CHF')",
  );
  context.after(() => server.database.query("ALTER TABLE transactions DROP CONSTRAINT no_francs"));
  const member = await createImporter(server);
  const text = "Date,Amount,Currency,Balance\n2026-06-01,-1.00,EUR,5.00\n2026-06-01,-1.00,CHF,5.00";
  await postImport(member, text, { targets: { 0: NEW_ACCOUNT, 1: NEW_ACCOUNT } }).expect(500);
  assert.deepEqual(await member.listBalances(), []);
});

test("an import with an open question is refused", async () => {
  const { body } = await postImport(
    await createImporter(server),
    createEuroCsv("01/02/2026,A,-1,1"),
  );
  assert.equal(body.code, "statement_ambiguous");
});

test("a member cannot import into another member's account", async () => {
  const owner = await createImporter(server);
  const defaultTarget = { accountId: await owner.addAccount() };
  await postImport(await createImporter(server), MID_JUNE_CSV, { defaultTarget }).expect(422);
  assert.deepEqual(await owner.listTransactions(), []);
});

test("an import needs a plan", async () => {
  const { body } = await postImport(await createImporter(server, { plan: "none" }), MID_JUNE_CSV);
  assert.equal(body.code, "plan_required");
});

test("choices that are not JSON are an invalid request", async () => {
  const { client } = await createImporter(server);
  const request = client.post("/statement-imports").field("choices", "{");
  await request.attach("file", Buffer.from(MID_JUNE_CSV), "june.csv").expect(400);
});
