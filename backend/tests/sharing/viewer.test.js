import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import {
  createTransaction,
  fetchBody,
  fetchTransactions,
  setUpScriptedBank,
} from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const bank = setUpScriptedBank(server);

const READ_PATHS = ["/home", "/accounts", "/transactions", "/net-worth"];
const SHARED_TRANSACTIONS = [
  createTransaction({ date: "2026-06-01", description: "Rent" }),
  createTransaction(),
];
const PRIVATE_TEXT_PATTERN =
  /Alpen|Jeweller|777\.77|877\.77|flag|review|connection|taxCheckup|priorityActions|hidden|merged/i;
const ACCOUNT = { name: "New", type: "current", currency: "GBP", balance: "1" };
const PROPERTY = {
  name: "Flat",
  propertyType: "home",
  country: "GB",
  currency: "GBP",
  value: "1",
  sharePct: 100,
};

/** The owner shares an account of 100.00 with a flagged charge, and keeps one of 777.77 private. */
async function createShare() {
  const owner = await bank.createLinkedMember(SHARED_TRANSACTIONS, { displayName: "Sam" });
  const [{ id: transactionId }] = await fetchTransactions(owner);
  Object.assign(bank, {
    balance: "777.77",
    transactions: [createTransaction({ description: "Jeweller" })],
  });
  await bank.linkBank(owner, "alpen");
  const privateAccountId = (await fetchBody(owner, "/accounts")).accounts[1].id;

  const viewer = await server.createMember({ displayName: "Alex" });
  const { accountId, connectionId, userId: ownerId } = owner;
  const { body } = await owner.client
    .post("/partner-shares")
    .send({ email: viewer.email, accountIds: [accountId] })
    .expect(201);
  await viewer.client.post(`/partner-shares/${body.id}/accept`).expect(204);
  return {
    owner,
    viewer,
    ownerId,
    shareId: body.id,
    accountId,
    privateAccountId,
    connectionId,
    transactionId,
  };
}

test("a viewer's Home totals the shared accounts under the owner's name", async () => {
  const { viewer, ownerId } = await createShare();
  const { partner, netWorth } = await fetchBody(viewer, "/home", { ownerId });
  assert.deepEqual([partner.name, netWorth.total], ["Sam", "100.00"]);
});

for (const path of READ_PATHS) {
  test(`GET ${path} gives a viewer nothing unshared`, async () => {
    const { viewer, ownerId, privateAccountId } = await createShare();
    server.clock.advanceTime(2 * DAY_MS);
    const text = JSON.stringify(await fetchBody(viewer, path, { ownerId }));
    assert.doesNotMatch(text, PRIVATE_TEXT_PATTERN);
    assert.equal(text.includes(privateAccountId), false);
  });

  test(`GET ${path} fails straight after a revocation`, async () => {
    const { owner, viewer, ownerId, shareId } = await createShare();
    await owner.client.delete(`/partner-shares/${shareId}`).expect(204);
    assert.equal((await viewer.client.get(path).query({ ownerId })).body.code, "share_not_found");
  });
}

for (const [name, createFilter] of Object.entries({
  "a search for a private merchant": () => ({ query: "jeweller" }),
  "a private accountId": ({ privateAccountId }) => ({ accountId: privateAccountId }),
  "the flag filter": () => ({ isFlaggedOnly: true }),
})) {
  test(`${name} gives a viewer no transactions`, async () => {
    const share = await createShare();
    assert.deepEqual(
      await fetchTransactions(share.viewer, { ownerId: share.ownerId, ...createFilter(share) }),
      [],
    );
  });
}

// [method, path, createBody(share)]. A ":name" in the path is a field of the share.
const VIEWER_WRITES = [
  ["post", "/accounts?ownerId=:ownerId", () => ACCOUNT],
  ["patch", "/accounts/:accountId", () => ({ owner: "partner" })],
  ["delete", "/accounts/:accountId"],
  ["post", "/accounts/:accountId/merge", (share) => ({ keptAccountId: share.privateAccountId })],
  ["delete", "/accounts/:accountId/merge"],
  ["post", "/accounts/:accountId/distinct", (share) => ({ keptAccountId: share.privateAccountId })],
  ["post", "/properties", ({ ownerId }) => ({ ...PROPERTY, ownerId })],
  ["put", "/properties/:accountId", () => PROPERTY],
  ["put", "/transactions/:transactionId/review", () => ({ review: "known" })],
  ["delete", "/transactions/:transactionId/action"],
  ["post", "/connections/refresh?ownerId=:ownerId"],
  ["delete", "/connections/:connectionId?ownerId=:ownerId"],
  ["put", "/custom-rates?ownerId=:ownerId"],
  [
    "post",
    "/partner-shares",
    ({ accountId }) => ({ email: "eve@example.com", accountIds: [accountId] }),
  ],
  [
    "put",
    "/partner-shares/:shareId/accounts",
    (share) => ({ accountIds: [share.privateAccountId] }),
  ],
];

for (const [method, path, createBody] of VIEWER_WRITES) {
  test(`${method.toUpperCase()} ${path} by a viewer gets read_only`, async () => {
    const share = await createShare();
    const url = path.replace(/:(\w+)/g, (_, field) => share[field]);
    const { status, body } = await share.viewer.client[method](url).send(createBody?.(share));
    assert.deepEqual([status, body.code], [403, "read_only"]);
  });
}

test("a viewer's write to a private account gets not_found", async () => {
  const { viewer, privateAccountId } = await createShare();
  assert.equal((await viewer.client.delete(`/accounts/${privateAccountId}`)).status, 404);
});

test("a share works in one direction", async () => {
  const { owner, viewer } = await createShare();
  assert.equal((await owner.client.get("/home").query({ ownerId: viewer.userId })).status, 404);
});

test("an account added later is not shared", async () => {
  const { owner, viewer, ownerId } = await createShare();
  await owner.client.post("/accounts").send(ACCOUNT).expect(201);
  assert.equal((await fetchBody(viewer, "/accounts", { ownerId })).accounts.length, 1);
});

test("a changed selection applies to the next request", async () => {
  const { owner, viewer, ownerId, shareId, privateAccountId } = await createShare();
  await owner.client
    .put(`/partner-shares/${shareId}/accounts`)
    .send({ accountIds: [privateAccountId] })
    .expect(204);
  assert.equal((await fetchBody(viewer, "/home", { ownerId })).netWorth.total, "777.77");
});

test("hiding a shared account hides its transactions from the viewer", async () => {
  const { owner, viewer, ownerId, accountId } = await createShare();
  await owner.client.patch(`/accounts/${accountId}`).send({ hidden: true }).expect(204);
  assert.deepEqual(await fetchTransactions(viewer, { ownerId, accountId }), []);
});

test("a share's accountCount leaves out a hidden account", async () => {
  const { owner, accountId } = await createShare();
  await owner.client.patch(`/accounts/${accountId}`).send({ hidden: true }).expect(204);
  assert.equal((await fetchBody(owner, "/partner-shares")).given[0].accountCount, 0);
});

test("a viewer's total uses the owner's custom rate", async () => {
  const { owner, viewer, ownerId, shareId } = await createShare();
  const { body: account } = await owner.client
    .post("/accounts")
    .send({ ...ACCOUNT, currency: "EGP", balance: "50000" });
  await owner.client
    .put("/custom-rates")
    .send({ currency: "EGP", anchorCurrency: "GBP", unitsPerAnchor: "62.5" });
  await owner.client.put(`/partner-shares/${shareId}/accounts`).send({ accountIds: [account.id] });
  assert.equal((await fetchBody(viewer, "/home", { ownerId })).netWorth.total, "800.00");
});
