import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, HOUR_MS } from "@bideworth/domain/calendar";
import fc from "fast-check";
import { listAlerts } from "../../src/services/settings/alertService.js";
import {
  createTransaction,
  fetchBody,
  fetchTransactions,
  setUpScriptedBank,
} from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { TEST_DATE } from "../support/testTime.js";

const server = await setUpTestServer();
const bank = setUpScriptedBank(server);

const FARE = createTransaction({ amount: "-2.80", description: "Metro" });

/** Returns a member whose two links returned the same account. */
async function createMemberWithDuplicate(transactions) {
  const member = await bank.createLinkedMember(transactions, { displayName: "Alex" });
  const secondConnectionId = await bank.linkBank(member);
  const { accounts } = await fetchBody(member, "/accounts");
  return { ...member, secondConnectionId, duplicateId: accounts[1].id };
}

function mergeDuplicate({ client, accountId, duplicateId }, options) {
  return client
    .post(`/accounts/${duplicateId}/merge`)
    .send({ keptAccountId: accountId, ...options });
}

function undoMerge({ client, accountId }) {
  return client.delete(`/accounts/${accountId}/merge`).expect(204);
}

function syncConnection(connectionId) {
  return server.runJob("sync_connection", { connectionId, userIpAddress: "127.0.0.1" });
}

function shareKeptAccount({ client, accountId }) {
  return client
    .post("/partner-shares")
    .send({ email: "sam@example.com", accountIds: [accountId] })
    .expect(201);
}

test("two links to one account ask one question", async () => {
  const member = await createMemberWithDuplicate();
  assert.equal((await fetchBody(member, "/accounts")).duplicates.length, 1);
});

test("a merge counts the balance once", async () => {
  const member = await createMemberWithDuplicate();
  await mergeDuplicate(member).expect(204);
  assert.equal((await fetchBody(member, "/home")).netWorth.total, "100.00");
});

test("a merged account shows the balance of the link that synced last", async () => {
  const member = await createMemberWithDuplicate();
  await mergeDuplicate(member).expect(204);
  server.clock.advanceTime(HOUR_MS);
  bank.balance = "75.00";
  await syncConnection(member.secondConnectionId);
  assert.equal((await fetchBody(member, "/home")).netWorth.total, "75.00");
});

test("a merged account stays connected after the link that synced last is disconnected", async () => {
  const member = await createMemberWithDuplicate();
  await mergeDuplicate(member).expect(204);
  server.clock.advanceTime(HOUR_MS);
  await syncConnection(member.secondConnectionId);
  await member.client.delete(`/connections/${member.secondConnectionId}`).expect(204);
  const [account] = (await fetchBody(member, "/accounts")).accounts;
  assert.equal(account.connectionId, member.connectionId);
});

test("deleting a merged account deletes both of its copies", async () => {
  const member = await createMemberWithDuplicate();
  await mergeDuplicate(member).expect(204);
  await member.client.delete(`/connections/${member.connectionId}`).expect(204);
  await member.client.delete(`/connections/${member.secondConnectionId}`).expect(204);
  await member.client.delete(`/accounts/${member.accountId}`).expect(204);
  assert.deepEqual((await fetchBody(member, "/accounts")).accounts, []);
});

test("a merged account cannot be deleted while one copy is connected", async () => {
  const member = await createMemberWithDuplicate();
  await mergeDuplicate(member).expect(204);
  await member.client.delete(`/connections/${member.connectionId}`).expect(204);
  const { body } = await member.client.delete(`/accounts/${member.accountId}`);
  assert.equal(body.code, "account_is_linked");
});

test("a stale link's old pending row stays matched after the other link syncs", async () => {
  const member = await createMemberWithDuplicate([
    { ...FARE, date: "2026-06-01", status: "pending" },
  ]);
  await mergeDuplicate(member).expect(204);
  for (const transactions of [[{ ...FARE, date: "2026-06-03" }], []]) {
    bank.transactions = transactions;
    await syncConnection(member.secondConnectionId);
  }
  assert.deepEqual(
    (await fetchTransactions(member)).map(({ status }) => status),
    ["booked"],
  );
});

test("undoing a merge restores each account's transactions", async () => {
  const member = await createMemberWithDuplicate([FARE, FARE]);
  await mergeDuplicate(member).expect(204);
  await undoMerge(member);
  assert.equal((await fetchTransactions(member, { accountId: member.duplicateId })).length, 2);
});

test("a review made on one link survives the other link's copy of the charge", async () => {
  const member = await createMemberWithDuplicate();
  await mergeDuplicate(member).expect(204);
  bank.transactions = [FARE];
  await syncConnection(member.secondConnectionId);
  const [{ id }] = await fetchTransactions(member);
  await member.client.put(`/transactions/${id}/review`).send({ review: "known" }).expect(204);
  await syncConnection(member.connectionId);
  assert.deepEqual(
    (await fetchTransactions(member)).map(({ review }) => review),
    ["known"],
  );
});

test("an answer that the accounts differ outlasts a sync", async () => {
  const member = await createMemberWithDuplicate();
  await member.client
    .post(`/accounts/${member.duplicateId}/distinct`)
    .send({ keptAccountId: member.accountId })
    .expect(204);
  await bank.refreshBanks(member);
  assert.deepEqual((await fetchBody(member, "/accounts")).duplicates, []);
});

test("accounts at different banks cannot be merged", async () => {
  const member = await bank.createLinkedMember();
  await bank.linkBank(member, "alpen");
  const { accounts } = await fetchBody(member, "/accounts");
  assert.equal((await mergeDuplicate({ ...member, duplicateId: accounts[1].id })).status, 400);
});

test("the merge question names a partner who would see more", async () => {
  const member = await createMemberWithDuplicate();
  await shareKeptAccount(member);
  assert.deepEqual((await fetchBody(member, "/accounts")).duplicates[0].partnerNames, [
    "sam@example.com",
  ]);
});

test("a merge that widens a share needs allowsWiderSharing", async () => {
  const member = await createMemberWithDuplicate();
  await shareKeptAccount(member);
  assert.equal((await mergeDuplicate(member)).body.code, "merge_widens_sharing");
  await mergeDuplicate(member, { allowsWiderSharing: true }).expect(204);
});

test("undoing a merge restores a share that was saved while the accounts were merged", async () => {
  const member = await createMemberWithDuplicate();
  const { client, accountId, duplicateId } = member;
  const { body: share } = await client
    .post("/partner-shares")
    .send({ email: "sam@example.com", accountIds: [duplicateId] })
    .expect(201);
  await mergeDuplicate(member, { allowsWiderSharing: true }).expect(204);
  await client
    .put(`/partner-shares/${share.id}/accounts`)
    .send({ accountIds: [accountId] })
    .expect(204);
  await undoMerge(member);
  assert.deepEqual((await fetchBody(member, "/partner-shares")).given[0].accountIds, [duplicateId]);
});

test("a hold that both links book as a charge sends one alert", async () => {
  const charge = { ...FARE, externalId: "p1" };
  const member = await createMemberWithDuplicate([
    { ...charge, amount: "0.00", status: "pending" },
  ]);
  await mergeDuplicate(member).expect(204);
  await bank.refreshBanks(member, [charge]);
  assert.equal((await listAlerts(server.dependencies, member)).length, 1);
});

const purchaseArbitrary = fc.record({
  date: fc.integer({ min: -6, max: -3 }).map((offset) => addDays(TEST_DATE, offset)),
  amount: fc.constantFrom("-2.80", "-3.80"),
  description: fc.constantFrom("Metro", "Corner Café"),
  status: fc.constantFrom("pending", "booked"),
  externalId: fc.oneof(fc.constantFrom(undefined, " ", "reused"), fc.uuid()),
});
const stepArbitrary = fc.record({
  purchases: fc.array(purchaseArbitrary, { maxLength: 3 }),
  bookingDelayDays: fc.option(fc.integer({ min: 0, max: 3 }), { freq: 2 }),
  action: fc.constantFrom("syncFirst", "syncSecond", "merge", "undo"),
});

/** Books every pending row delayDays later, without its id. */
function bookPendingRows(transactions, delayDays) {
  return transactions.map((transaction) =>
    transaction.status === "pending"
      ? {
          ...transaction,
          status: "booked",
          date: addDays(transaction.date, delayDays),
          externalId: undefined,
        }
      : transaction,
  );
}

function listContents(transactions) {
  return transactions
    .map(({ date, amount, description, status }) => `${date} ${amount} ${description} ${status}`)
    .sort();
}

test("no order of syncs, merges and undos loses or doubles a transaction", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 10 }), async (steps) => {
    const member = await createMemberWithDuplicate([]);
    const actions = {
      syncFirst: () => syncConnection(member.connectionId),
      syncSecond: () => syncConnection(member.secondConnectionId),
      merge: () => mergeDuplicate(member).expect(204),
      undo: () => undoMerge(member),
    };
    for (const { purchases, bookingDelayDays, action } of steps) {
      if (bookingDelayDays !== null)
        bank.transactions = bookPendingRows(bank.transactions, bookingDelayDays);
      bank.transactions = [...bank.transactions, ...purchases];
      await actions[action]();
    }
    for (const action of ["merge", "syncSecond", "syncFirst"]) await actions[action]();
    assert.deepEqual(
      listContents(await fetchTransactions(member)),
      listContents(bank.transactions),
    );
  });
  await fc.assert(property, { seed: 20261012, numRuns: 40 });
});
