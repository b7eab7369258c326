import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, DAY_MS, getUtcDate } from "@bideworth/domain/calendar";
import {
  createTransaction,
  fetchBody,
  fetchTransactions,
  setUpScriptedBank,
} from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { uploadStatement } from "../support/statementFiles.js";
import { TEST_DATE } from "../support/testTime.js";

const server = await setUpTestServer();
const bank = setUpScriptedBank(server);

/** Returns a member who linked one account twice, merged the copies and disconnected the first. */
async function createRelinkedMember(transactions) {
  const member = await bank.createLinkedMember(transactions);
  const { client, accountId, connectionId } = member;
  await bank.linkBank(member);
  const { accounts } = await fetchBody(member, "/accounts");
  await client
    .post(`/accounts/${accounts[1].id}/merge`)
    .send({ keptAccountId: accountId })
    .expect(204);
  await client.delete(`/connections/${connectionId}`).expect(204);
  return member;
}

/** row is "date,description,amount,balance". */
function importRow({ client, accountId }, row) {
  const text = `Date,Description,Amount (GBP),Balance\n${row}`;
  const choices = { defaultTarget: { accountId } };
  return uploadStatement(client, "/statement-imports", text, choices).expect(201);
}

async function fetchTransactionField(member, field) {
  return (await fetchTransactions(member)).map((transaction) => transaction[field]);
}

test("a file's shorter description of the second link's row gives one row", async () => {
  const member = await createRelinkedMember();
  await bank.refreshBanks(member, [createTransaction({ description: "Corner Café London" })]);
  await importRow(member, `${TEST_DATE},Corner Cafe,-3.80,100.00`);
  assert.deepEqual(await fetchTransactionField(member, "amount"), ["-3.80"]);
});

test("a row that the bank reworded between the two links gives one row", async () => {
  const purchase = createTransaction({ externalId: "b1", description: "Card purchase" });
  bank.onRead = () => {
    if (bank.reads.length > 1) bank.transactions = [{ ...purchase, description: "Corner Café" }];
  };
  const member = await createRelinkedMember([purchase]);
  assert.deepEqual(await fetchTransactionField(member, "amount"), ["-3.80"]);
});

test("the first link's pending row is removed when the second link stops listing it", async () => {
  const member = await createRelinkedMember([
    createTransaction({ externalId: "p1", status: "pending" }),
  ]);
  await bank.refreshBanks(member, [createTransaction({ externalId: "b1", amount: "-4.50" })]);
  assert.deepEqual(await fetchTransactionField(member, "amount"), ["-4.50"]);
});

test("a zero hold that the second link books as a charge is flagged", async () => {
  const hold = createTransaction({ externalId: "p1", status: "pending", amount: "0.00" });
  const member = await createRelinkedMember([{ ...hold, date: addDays(TEST_DATE, -1) }]);
  await bank.refreshBanks(member, [{ ...hold, status: "booked", amount: "-49.00" }]);
  assert.deepEqual(await fetchTransactionField(member, "flag"), ["unexpected"]);
});

test("undoing an import keeps the flag of a charge that the second link also holds", async () => {
  const member = await createRelinkedMember([
    createTransaction({ date: "2026-06-01", description: "Rent" }),
  ]);
  const { body } = await importRow(member, `${TEST_DATE},Corner Cafe,-3.80,100.00`);
  await bank.refreshBanks(member, [createTransaction()]);
  await member.client.delete(`/statement-imports/${body.id}`).expect(200);
  assert.deepEqual(await fetchTransactionField(member, "flag"), ["unexpected", "none"]);
});

test("a statement leaves the balance that the second link synced on its closing date", async () => {
  const member = await createRelinkedMember();
  server.clock.advanceTime(DAY_MS);
  bank.balance = "75.00";
  await bank.refreshBanks(member);
  await importRow(member, `${getUtcDate(server.clock.getNow())},Bakery,-1.00,99.00`);
  assert.equal((await fetchBody(member, "/home")).netWorth.total, "75.00");
});
