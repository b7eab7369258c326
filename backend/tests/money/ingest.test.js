import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  ingestTransactions,
  previewIngest,
  removeImportedTransactions,
} from "../../src/services/money/transactionIngestService.js";
import {
  createTransaction,
  fetchTransactions,
  setUpScriptedBank,
} from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { TEST_DATE } from "../support/testTime.js";

const server = await setUpTestServer();
const bank = setUpScriptedBank(server);

function createFile(dates) {
  return dates.map((date) => createTransaction({ date }));
}

async function importFile({ userId, accountId }, transactions) {
  const importId = randomUUID();
  await ingestTransactions(server.dependencies, {
    userId,
    accountId,
    transactions,
    importId,
    today: TEST_DATE,
  });
  return importId;
}

const FILE_SEQUENCES = {
  "a near match": [["2026-04-29"], ["2026-05-01", "2026-05-01"]],
  "overlapping files": [
    ["2026-06-01", "2026-06-08"],
    ["2026-06-08", "2026-06-15"],
  ],
  "overlapping files in reverse": [
    ["2026-06-08", "2026-06-15"],
    ["2026-06-01", "2026-06-08"],
  ],
};

for (const [name, files] of Object.entries(FILE_SEQUENCES)) {
  test(`importing ${name} gives three rows`, async () => {
    const member = await bank.createLinkedMember();
    for (const dates of files) await importFile(member, createFile(dates));
    assert.equal((await fetchTransactions(member)).length, 3);
  });
}

for (const [firstDescription, secondDescription, expectedRowCount] of [
  ["Tesco", "CARD PAYMENT TO TESCO STORES 3297", 1],
  ["CARD PAYMENT TO TESCO STORES 3297", "Tesco", 1],
  ["Payment to Ana", "Payment to Ben", 2],
  ["Invoice 1001", "Invoice 1002", 2],
]) {
  const firstRows = [createTransaction({ description: firstDescription })];
  const secondRows = [createTransaction({ description: secondDescription })];

  test(`a synced "${firstDescription}" and an imported "${secondDescription}" give a row count of ${expectedRowCount}`, async () => {
    const member = await bank.createLinkedMember(firstRows);
    await importFile(member, secondRows);
    assert.equal((await fetchTransactions(member)).length, expectedRowCount);
  });

  test(`an imported "${firstDescription}" and a synced "${secondDescription}" give a row count of ${expectedRowCount}`, async () => {
    const member = await bank.createLinkedMember();
    await importFile(member, firstRows);
    await bank.refreshBanks(member, secondRows);
    assert.equal((await fetchTransactions(member)).length, expectedRowCount);
  });
}

test("a synced pending row that a file reworded is not doubled by the next sync", async () => {
  const member = await bank.createLinkedMember([
    createTransaction({ description: "Tesco", status: "pending" }),
  ]);
  await importFile(member, [createTransaction({ description: "TESCO STORES 3297" })]);
  await bank.refreshBanks(member, [createTransaction({ description: "Tesco" })]);
  assert.equal((await fetchTransactions(member)).length, 1);
});

test("previewIngest counts new and known rows", async () => {
  const member = await bank.createLinkedMember(createFile(["2026-06-01"]));
  const transactions = createFile(["2026-06-01", "2026-06-02", "2026-06-03"]);
  assert.deepEqual(await previewIngest(server.dependencies, { ...member, transactions }), {
    addedCount: 2,
    knownCount: 1,
  });
});

test("undoing an import keeps the rows that the bank has since reported", async () => {
  const member = await bank.createLinkedMember();
  const importId = await importFile(member, createFile(["2026-10-01", "2026-10-02"]));
  await bank.refreshBanks(member, createFile(["2026-10-02"]));
  await removeImportedTransactions(server.dependencies, { userId: member.userId, importId });
  assert.deepEqual(
    (await fetchTransactions(member)).map(({ date }) => date),
    ["2026-10-02"],
  );
});

test("importing older history clears a new-merchant flag", async () => {
  const member = await bank.createLinkedMember([
    createTransaction({ date: "2026-01-05", description: "Rent" }),
    createTransaction(),
  ]);
  assert.equal((await fetchTransactions(member))[0].flag, "unexpected");
  await importFile(member, createFile(["2026-03-01"]));
  assert.equal((await fetchTransactions(member))[0].flag, "none");
});
