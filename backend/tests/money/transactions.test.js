import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createTransaction,
  fetchBody,
  fetchTransactions,
  setUpScriptedBank,
} from "../support/scriptedBank.js";
import { listAlerts } from "../../src/services/settings/alertService.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const bank = setUpScriptedBank(server);

const OLD_RENT = createTransaction({
  date: "2026-06-01",
  amount: "-1850.00",
  description: "Rent 100% paid",
});
const NEW_CHARGE = createTransaction({ amount: "-64.99", description: "Zenith Digital" });

function reviewCharge({ client }, { id }, review) {
  return client.put(`/transactions/${id}/review`).send({ review }).expect(204);
}

for (const [query, expectedDescriptions] of [
  ["CAFE", ["Corner Café"]],
  ["café corner", ["Corner Café"]],
  ["3,80", ["Corner Café"]],
  ["£1,850", ["Rent 100% paid"]],
  ["1.850,00", ["Rent 100% paid"]],
  ["64", ["Zenith Digital"]],
  ["1 850,00 €", ["Rent 100% paid"]],
  ["GBP 64.99", ["Zenith Digital"]],
  ["zenith 64.99", ["Zenith Digital"]],
  ["zenith 3.80", []],
  ["%", ["Rent 100% paid"]],
  ["_", []],
  ["\\", []],
]) {
  test(`a search for ${query} finds [${expectedDescriptions}]`, async () => {
    const member = await bank.createLinkedMember([OLD_RENT, NEW_CHARGE, createTransaction()]);
    const transactions = await fetchTransactions(member, { query });
    assert.deepEqual(
      transactions.map(({ description }) => description),
      expectedDescriptions,
    );
  });
}

for (const [query, description] of [
  ["Sainsbury’s", "SAINSBURY'S"],
  ["sainsbury's", "SAINSBURYS"],
  ["fotex", "FØTEX"],
  ["lodz", "Żabka Łódź"],
  ["strasse", "Bäckerei Hauptstraße"],
  ["kadikoy", "MİGROS Kadıköy"],
]) {
  test(`a search for ${query} finds ${description}`, async () => {
    const member = await bank.createLinkedMember([OLD_RENT, createTransaction({ description })]);
    assert.equal((await fetchTransactions(member, { query })).length, 1);
  });
}

test("pages hold each of one day's transactions once", async () => {
  const member = await bank.createLinkedMember(Array(5).fill(NEW_CHARGE));
  const firstPage = await fetchBody(member, "/transactions", { pageSize: 3 });
  const lastPage = await fetchBody(member, "/transactions", {
    pageSize: 3,
    cursor: firstPage.nextCursor,
  });
  assert.deepEqual(
    [...firstPage.transactions, ...lastPage.transactions],
    await fetchTransactions(member),
  );
  assert.equal(lastPage.nextCursor, null);
});

test("a malformed cursor gets invalid_request", async () => {
  const { client } = await server.createMember();
  assert.equal(
    (await client.get("/transactions?cursor=2026-02-30_x")).body.code,
    "invalid_request",
  );
});

test("another user's accountId lists nothing", async () => {
  const { accountId } = await bank.createLinkedMember([NEW_CHARGE]);
  assert.deepEqual(await fetchTransactions(await server.createMember(), { accountId }), []);
});

test("the owner filter applies to transactions", async () => {
  const member = await bank.createLinkedMember([NEW_CHARGE]);
  assert.deepEqual(await fetchTransactions(member, { owner: "business" }), []);
});

test("a hidden account's transactions leave the list", async () => {
  const member = await bank.createLinkedMember([NEW_CHARGE]);
  await member.client.patch(`/accounts/${member.accountId}`).send({ hidden: true }).expect(204);
  assert.deepEqual(await fetchTransactions(member), []);
});

test("a first sync with no older history flags nothing", async () => {
  const member = await bank.createLinkedMember([NEW_CHARGE]);
  assert.equal((await fetchBody(member, "/home")).flaggedChargeCount, 0);
});

test("flaggedChargeCount ignores the owner filter", async () => {
  const member = await bank.createLinkedMember([OLD_RENT, NEW_CHARGE]);
  assert.equal((await fetchBody(member, "/home", { owner: "business" })).flaggedChargeCount, 1);
});

test("a merchant known from another account is not new", async () => {
  const member = await bank.createLinkedMember([{ ...NEW_CHARGE, date: "2026-05-01" }]);
  bank.transactions = [OLD_RENT, NEW_CHARGE];
  await bank.linkBank(member, "alpen");
  assert.deepEqual(await fetchTransactions(member, { isFlaggedOnly: true }), []);
});

test("a first sync sends no alert for its flags", async () => {
  const member = await bank.createLinkedMember([OLD_RENT, NEW_CHARGE]);
  assert.deepEqual(await listAlerts(server.dependencies, member), []);
});

test("a charge flagged in a later sync sends one alert", async () => {
  const member = await bank.createLinkedMember([OLD_RENT]);
  await bank.refreshBanks(member, [OLD_RENT, NEW_CHARGE]);
  server.clock.advanceTime(1000);
  await bank.refreshBanks(member);
  assert.deepEqual(
    (await listAlerts(server.dependencies, member)).map(({ type }) => type),
    ["unexpected_charge"],
  );
});

test("a new merchant's hold of 0.00 is flagged when it is booked as a charge", async () => {
  const charge = { ...NEW_CHARGE, externalId: "p1" };
  const member = await bank.createLinkedMember([
    OLD_RENT,
    { ...charge, amount: "0.00", status: "pending" },
  ]);
  await bank.refreshBanks(member, [OLD_RENT, charge]);
  assert.equal((await fetchTransactions(member))[0].flagReason, "new_merchant");
});

test("a price increase stays flagged when it is booked under a new id at another amount", async () => {
  const history = ["2026-08-10", "2026-09-10"].map((date) => ({ ...NEW_CHARGE, date }));
  const member = await bank.createLinkedMember([
    ...history,
    { ...NEW_CHARGE, date: "2026-10-10", amount: "-89.00", status: "pending" },
  ]);
  await bank.refreshBanks(member, [...history, { ...NEW_CHARGE, amount: "-89.40" }]);
  assert.equal((await fetchTransactions(member))[0].flagReason, "price_increase");
});

test("a known review clears the merchant's other flags", async () => {
  const member = await bank.createLinkedMember([
    OLD_RENT,
    NEW_CHARGE,
    { ...NEW_CHARGE, description: "ZENITH DIGITAL 0042" },
  ]);
  const [, charge] = await fetchTransactions(member, { isFlaggedOnly: true });
  await reviewCharge(member, charge, "known");
  assert.deepEqual(await fetchTransactions(member, { isFlaggedOnly: true }), []);
});

test("a not_me review adds a Priority Action", async () => {
  const member = await bank.createLinkedMember([OLD_RENT, NEW_CHARGE]);
  const [charge] = await fetchTransactions(member);
  await reviewCharge(member, charge, "not_me");
  assert.equal((await fetchBody(member, "/home")).priorityActions[0].type, "not_me");
});

test("finishing a not_me action removes it", async () => {
  const member = await bank.createLinkedMember([OLD_RENT, NEW_CHARGE]);
  const [charge] = await fetchTransactions(member);
  await reviewCharge(member, charge, "not_me");
  await member.client.delete(`/transactions/${charge.id}/action`).expect(204);
  assert.deepEqual((await fetchBody(member, "/home")).priorityActions, []);
});
