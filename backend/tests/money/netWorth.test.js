import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import { refreshExchangeRates } from "../../src/services/money/exchangeRateService.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

/** Creates a member whose base currency is GBP, with one manual account. */
async function createMemberWithAccount(currency, balance) {
  const { client } = await server.createMember();
  const { body } = await client
    .post("/accounts")
    .send({ name: "Account", type: "current", currency, balance })
    .expect(201);
  return { client, accountId: body.id };
}

async function getNetWorth(client, query) {
  return (await client.get("/home").query(query)).body.netWorth;
}

test("an AED account converts through its USD peg", async () => {
  const { client } = await createMemberWithAccount("AED", "4039.75");
  assert.equal((await getNetWorth(client)).total, "800.00");
});

test("a currency with no rate is reported as missing", async () => {
  const { client } = await createMemberWithAccount("EGP", "50000");
  assert.deepEqual((await getNetWorth(client)).missingRates, [
    { currency: "EGP", anchorCurrency: "GBP" },
  ]);
});

test("a typed rate brings its currency into net worth", async () => {
  const { client } = await createMemberWithAccount("EGP", "50000");
  await client
    .put("/custom-rates")
    .send({ currency: "EGP", anchorCurrency: "GBP", unitsPerAnchor: "62.5" })
    .expect(204);
  assert.equal((await getNetWorth(client)).total, "800.00");
});

test("rates are stale after four days", async () => {
  const { client } = await createMemberWithAccount("USD", "1");
  server.clock.advanceTime(4 * DAY_MS);
  assert.equal((await getNetWorth(client)).areRatesStale, true);
});

test("an implausible rate leaves the earlier rate in place", async () => {
  const { client } = await createMemberWithAccount("JPY", "16000");
  const exchangeRateSource = {
    fetchLatestRates: async () => [
      { currency: "JPY", ratePerEuro: "1.60", rateDate: "2026-10-13" },
    ],
  };
  await refreshExchangeRates({ ...server.dependencies, exchangeRateSource });
  assert.equal((await getNetWorth(client)).total, "80.00");
});

test("the owner filter excludes other owners' accounts", async () => {
  const { client } = await createMemberWithAccount("GBP", "10");
  assert.equal((await getNetWorth(client, { owner: "business" })).total, "0.00");
});

test("an edited balance changes net worth", async () => {
  const { client, accountId } = await createMemberWithAccount("GBP", "10");
  await client.patch(`/accounts/${accountId}`).send({ balance: "-25.50" }).expect(204);
  assert.equal((await getNetWorth(client)).total, "-25.50");
});

test("another user cannot delete an account", async () => {
  const { accountId } = await createMemberWithAccount("GBP", "10");
  const stranger = await server.createMember();
  assert.equal((await stranger.client.delete(`/accounts/${accountId}`)).status, 404);
});

test("a row keeps its currency and its group's subtotal is converted", async () => {
  const { client } = await createMemberWithAccount("USD", "550.00");
  await client.patch("/me").send({ baseCurrency: "EUR" });
  const { accounts, subtotals } = (await client.get("/accounts")).body;
  assert.deepEqual([accounts[0].balance, subtotals], ["550.00", [{ key: "me", total: "500.00" }]]);
});

test("a hidden account leaves the total and is counted", async () => {
  const { client, accountId } = await createMemberWithAccount("GBP", "10");
  await client.patch(`/accounts/${accountId}`).send({ hidden: true }).expect(204);
  const { netWorth, hiddenAccountCount } = (await client.get("/home")).body;
  assert.deepEqual([netWorth.total, hiddenAccountCount], ["0.00", 1]);
});

test("the owner filter applies to hidden accounts", async () => {
  const { client, accountId } = await createMemberWithAccount("GBP", "10");
  await client.patch(`/accounts/${accountId}`).send({ hidden: true }).expect(204);
  const { body } = await client.get("/accounts").query({ owner: "business" });
  assert.deepEqual(body.hiddenAccounts, []);
});

test("a 13-digit balance keeps its cents", async () => {
  const { client } = await createMemberWithAccount("GBP", "9999999999999.0149");
  assert.equal((await getNetWorth(client)).total, "9999999999999.01");
});
