import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { createImporter, EARLY_JUNE_CSV, MID_JUNE_CSV } from "../support/statementImports.js";

const server = await setUpTestServer();

/** Imports two overlapping files into an account whose balance of 50.00 was typed in May. */
async function importOverlappingFiles() {
  const member = await createImporter(server);
  const accountId = await member.addAccount();
  await server.database.query(
    "UPDATE accounts SET balance_updated_at = '2026-05-01' WHERE id = $1",
    [accountId],
  );
  const firstImport = await member.importFile(EARLY_JUNE_CSV, { accountId });
  const secondImport = await member.importFile(MID_JUNE_CSV, { accountId });
  return { member, accountId, firstImport, secondImport };
}

const listDates = async (member) => (await member.listTransactions()).map(({ date }) => date);

test("undoing the first of two overlapping imports keeps the shared row", async () => {
  const { member, firstImport } = await importOverlappingFiles();
  await member.undoImport(firstImport).expect(200, { removedCount: 1 });
  assert.deepEqual(await listDates(member), ["2026-06-08", "2026-06-15"]);
});

test("undoing the second of two overlapping imports keeps the shared row", async () => {
  const { member, secondImport } = await importOverlappingFiles();
  await member.undoImport(secondImport);
  assert.deepEqual(await listDates(member), ["2026-06-01", "2026-06-08"]);
});

test("undoing both overlapping imports leaves no row", async () => {
  const { member, firstImport, secondImport } = await importOverlappingFiles();
  await member.undoImport(firstImport);
  await member.undoImport(secondImport);
  assert.deepEqual(await listDates(member), []);
});

test("undoing the newest import restores the balance of the one before", async () => {
  const { member, secondImport } = await importOverlappingFiles();
  await member.undoImport(secondImport);
  assert.deepEqual(await member.listBalances(), ["90.00"]);
});

test("undoing every import, oldest first, restores the typed balance", async () => {
  const { member, firstImport, secondImport } = await importOverlappingFiles();
  await member.undoImport(firstImport);
  await member.undoImport(secondImport);
  assert.deepEqual(await member.listBalances(), ["50.00"]);
});

test("undo keeps a balance that was typed after the import", async () => {
  const { member, accountId, secondImport } = await importOverlappingFiles();
  await member.client.patch(`/accounts/${accountId}`).send({ balance: "5.00" }).expect(204);
  await member.undoImport(secondImport);
  assert.deepEqual(await member.listBalances(), ["5.00"]);
});

test("undo deletes the account that the import created", async () => {
  const member = await createImporter(server);
  await member.undoImport(await member.importFile(EARLY_JUNE_CSV));
  assert.deepEqual(await member.listBalances(), []);
});

test("undo keeps a created account that a later import uses", async () => {
  const member = await createImporter(server);
  const firstImport = await member.importFile(EARLY_JUNE_CSV);
  await member.importFile(MID_JUNE_CSV, { accountId: firstImport.accountId });
  await member.undoImport(firstImport);
  assert.deepEqual(await member.listBalances(), ["70.00"]);
});

test("undoing every import, oldest first, deletes the account that the first created", async () => {
  const member = await createImporter(server);
  const firstImport = await member.importFile(EARLY_JUNE_CSV);
  const secondImport = await member.importFile(MID_JUNE_CSV, { accountId: firstImport.accountId });
  await member.undoImport(firstImport);
  await member.undoImport(secondImport);
  assert.deepEqual(await member.listBalances(), []);
});

test("undoing every import keeps a created account whose balance was typed between them", async () => {
  const member = await createImporter(server);
  const firstImport = await member.importFile(EARLY_JUNE_CSV);
  const { accountId } = firstImport;
  await member.client.patch(`/accounts/${accountId}`).send({ balance: "5.00" }).expect(204);
  const secondImport = await member.importFile(MID_JUNE_CSV, { accountId });
  await member.undoImport(firstImport);
  await member.undoImport(secondImport);
  assert.deepEqual(await member.listBalances(), ["5.00"]);
});

test("undoing an older statement removes its daily balance", async () => {
  const member = await createImporter(server);
  const { accountId } = await member.importFile(MID_JUNE_CSV);
  await member.undoImport(await member.importFile(EARLY_JUNE_CSV, { accountId }));
  assert.deepEqual(await member.listDailyBalances(), [["2026-06-15", "70.00"]]);
});

test("undoing a repeated import keeps the daily balance of the first", async () => {
  const member = await createImporter(server);
  const { accountId } = await member.importFile(EARLY_JUNE_CSV);
  await member.importFile(MID_JUNE_CSV, { accountId });
  await member.undoImport(await member.importFile(EARLY_JUNE_CSV, { accountId }));
  assert.deepEqual((await member.listDailyBalances())[0], ["2026-06-08", "90.00"]);
});

test("a member cannot undo another member's import", async () => {
  const { firstImport } = await importOverlappingFiles();
  await (await createImporter(server)).undoImport(firstImport).expect(404);
});

test("imports are listed newest first", async () => {
  const { member, firstImport, secondImport } = await importOverlappingFiles();
  const { body } = await member.client.get("/statement-imports");
  assert.deepEqual(
    body.imports.map(({ id }) => id),
    [secondImport.importId, firstImport.importId],
  );
});
