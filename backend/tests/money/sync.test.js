import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { linkBank } from "../support/bankLinking.js";
import {
  createTransaction,
  fetchBody,
  fetchTransactions,
  setUpScriptedBank,
} from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { TEST_TIME } from "../support/testTime.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();
const bank = setUpScriptedBank(server);

const UNAVAILABLE_ERROR = new AppError("bank_unavailable", "Status 503");
const RATE_LIMIT_ERROR = new AppError("bank_rate_limited", "Status 429", {
  retryAfterSeconds: 3600,
});
const PENDING_CHARGE = createTransaction({
  externalId: "p1",
  date: "2026-10-02",
  status: "pending",
});

async function fetchConnection(member) {
  return (await fetchBody(member, "/accounts")).connections[0];
}

/** Runs the connection's job every 15 minutes for durationMs. */
async function runScheduledSyncs({ connectionId }, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 15 * MINUTE_MS) {
    server.clock.advanceTime(15 * MINUTE_MS);
    await server.runJob("sync_connection", { connectionId });
  }
}

test("two equal purchases stay two after another sync", async () => {
  const member = await bank.createLinkedMember([createTransaction(), createTransaction()]);
  await bank.refreshBanks(member);
  assert.equal((await fetchTransactions(member)).length, 2);
});

test("a row booked under a new id replaces its pending row and keeps the review", async () => {
  const member = await bank.createLinkedMember([PENDING_CHARGE]);
  const [{ id }] = await fetchTransactions(member);
  await member.client.put(`/transactions/${id}/review`).send({ review: "known" }).expect(204);
  await bank.refreshBanks(member, [createTransaction({ externalId: "b7", date: "2026-10-04" })]);
  assert.deepEqual(
    (await fetchTransactions(member)).map(({ date, status, review }) => [date, status, review]),
    [["2026-10-04", "booked", "known"]],
  );
});

test("a tip added at booking updates the pending row", async () => {
  const member = await bank.createLinkedMember([PENDING_CHARGE]);
  await bank.refreshBanks(member, [{ ...PENDING_CHARGE, amount: "-4.50", status: "booked" }]);
  assert.deepEqual(
    (await fetchTransactions(member)).map(({ amount }) => amount),
    ["-4.50"],
  );
});

test("a pending row that the bank drops disappears", async () => {
  const member = await bank.createLinkedMember([PENDING_CHARGE]);
  await bank.refreshBanks(member, []);
  assert.deepEqual(await fetchTransactions(member), []);
});

test("a released hold disappears even when it is older than the sync period", async () => {
  const member = await bank.createLinkedMember([{ ...PENDING_CHARGE, date: "2026-09-01" }]);
  await bank.refreshBanks(member, []);
  assert.deepEqual(await fetchTransactions(member), []);
});

for (const externalId of ["reused", " ", undefined]) {
  test(`two different rows with the id "${externalId}" stay two`, async () => {
    const first = createTransaction({ externalId });
    const member = await bank.createLinkedMember([first]);
    await bank.refreshBanks(member, [
      createTransaction({ externalId, description: "Bakery" }),
      first,
    ]);
    assert.equal((await fetchTransactions(member)).length, 2);
  });
}

test("rows from before the requested date are not doubled", async () => {
  const member = await bank.createLinkedMember([createTransaction({ date: "2025-01-15" })]);
  await bank.refreshBanks(member);
  assert.equal((await fetchTransactions(member)).length, 1);
});

test("concurrent refreshes store a new row once", async () => {
  const member = await bank.createLinkedMember();
  await Promise.all([1, 2, 3].map(() => bank.refreshBanks(member, [createTransaction()])));
  assert.equal((await fetchTransactions(member)).length, 1);
});

test("a 429 keeps lastSyncAt and asks for no reconnection", async () => {
  const member = await bank.createLinkedMember();
  bank.errors.thames = RATE_LIMIT_ERROR;
  server.clock.advanceTime(HOUR_MS);
  await bank.refreshBanks(member);
  const { status, problemCode, lastSyncAt } = await fetchConnection(member);
  assert.deepEqual(
    [status, problemCode, Date.parse(lastSyncAt)],
    ["active", "bank_rate_limited", Date.parse(TEST_TIME)],
  );
});

test("no read is made during Retry-After, even on request", async () => {
  const member = await bank.createLinkedMember();
  bank.errors.thames = RATE_LIMIT_ERROR;
  await bank.refreshBanks(member);
  bank.reads = [];
  await runScheduledSyncs(member, 45 * MINUTE_MS);
  await bank.refreshBanks(member);
  assert.equal(bank.reads.length, 0);
});

test("a failed sync is retried after 15 minutes", async () => {
  const member = await bank.createLinkedMember();
  bank.errors.thames = UNAVAILABLE_ERROR;
  await bank.refreshBanks(member);
  bank.errors = {};
  await runScheduledSyncs(member, 15 * MINUTE_MS);
  assert.equal((await fetchConnection(member)).problemCode, null);
});

test("retries stay within four unattended reads a day", async () => {
  const member = await bank.createLinkedMember();
  bank.errors.thames = UNAVAILABLE_ERROR;
  await runScheduledSyncs(member, DAY_MS - HOUR_MS);
  assert.equal(bank.reads.length, 4);
});

test("only a read that the user asked for carries their IP address", async () => {
  const member = await bank.createLinkedMember();
  bank.reads = [];
  await bank.refreshBanks(member);
  await runScheduledSyncs(member, 8 * HOUR_MS);
  assert.deepEqual(
    bank.reads.map((read) => read.userIpAddress),
    ["127.0.0.1", undefined],
  );
});

test("a failing bank does not block another", async () => {
  const member = await bank.createLinkedMember();
  await bank.linkBank(member, "alpen");
  bank.errors.alpen = UNAVAILABLE_ERROR;
  bank.balance = "250.00";
  await bank.refreshBanks(member);
  assert.equal((await fetchBody(member, "/home")).netWorth.total, "350.00");
});

test("a consent that the bank ended early needs reconnecting", async () => {
  const member = await bank.createLinkedMember();
  bank.errors.thames = new AppError("consent_expired", "Revoked at the bank");
  await bank.refreshBanks(member);
  assert.equal((await fetchConnection(member)).status, "needs_reconnect");
});

test("a refresh after the trial has ended gets plan_required", async () => {
  const { client } = await bank.createLinkedMember();
  server.clock.advanceTime(20 * DAY_MS);
  assert.equal((await client.post("/connections/refresh")).body.code, "plan_required");
});

test("an account that the bank no longer lists can be deleted", async () => {
  const member = await bank.createLinkedMember();
  bank.isListed = false;
  await bank.refreshBanks(member);
  assert.equal((await member.client.delete(`/accounts/${member.accountId}`)).status, 204);
});

test("an account that the bank lists again is not doubled", async () => {
  const member = await bank.createLinkedMember();
  for (const isListed of [false, true]) {
    bank.isListed = isListed;
    await bank.refreshBanks(member);
  }
  const { accounts } = await fetchBody(member, "/accounts");
  assert.deepEqual(
    accounts.map(({ connectionId }) => connectionId),
    [member.connectionId],
  );
});

test("a read under a replaced consent cannot overwrite the new credentials", async () => {
  const member = await bank.createLinkedMember();
  const [earlierRead] = bank.reads;
  server.clock.advanceTime(DAY_MS);
  await linkBank(member.client, { connectionId: member.connectionId });
  await earlierRead.saveCredentials({ isReplaced: true });
  await bank.refreshBanks(member);
  assert.equal(bank.reads.at(-1).credentials.isReplaced, undefined);
});

test("a token that another read has refreshed does not end the consent", async () => {
  const member = await bank.createLinkedMember();
  bank.onRead = () => bank.reads[0].saveCredentials({ refreshToken: "next" });
  bank.errors.thames = new AppError("consent_expired", "invalid_grant");
  await bank.refreshBanks(member);
  assert.equal((await fetchConnection(member)).status, "active");
});

test("a failure is recorded after the read refreshed its own token", async () => {
  const member = await bank.createLinkedMember();
  bank.onRead = (read) => read.saveCredentials({ refreshToken: "next" });
  bank.errors.thames = UNAVAILABLE_ERROR;
  await bank.refreshBanks(member);
  assert.equal((await fetchConnection(member)).problemCode, "bank_unavailable");
});

test("disconnecting keeps the account's history", async () => {
  const member = await bank.createLinkedMember([createTransaction()]);
  await member.client.delete(`/connections/${member.connectionId}`).expect(204);
  assert.equal((await fetchTransactions(member)).length, 1);
});

test("linking a disconnected bank again takes over its account", async () => {
  const member = await bank.createLinkedMember();
  await member.client.delete(`/connections/${member.connectionId}`).expect(204);
  const connectionId = await bank.linkBank(member);
  const { accounts } = await fetchBody(member, "/accounts");
  assert.deepEqual(
    accounts.map((account) => [account.id, account.connectionId]),
    [[member.accountId, connectionId]],
  );
});

// Last in the file, because the job syncs every connection that the earlier tests made.
test("the scheduled job syncs a connection that is due", async () => {
  const member = await bank.createLinkedMember();
  bank.transactions = [createTransaction()];
  server.clock.advanceTime(8 * HOUR_MS);
  await server.runJob("enqueue_due_syncs");
  const transaction = await waitUntil(async () => (await fetchTransactions(member))[0]);
  assert.equal(transaction.description, "Corner Café");
});
