import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@bideworth/domain/calendar";
import { refreshExchangeRates } from "../../src/services/money/exchangeRateService.js";
import { fetchBody } from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

async function addAccount({ client }, fields) {
  const account = { name: "Account", type: "current", currency: "GBP", balance: "100", ...fields };
  return (await client.post("/accounts").send(account).expect(201)).body.id;
}

async function fetchTotals(member) {
  return (await fetchBody(member, "/net-worth")).history.map(({ total }) => total);
}

test("there is no history on the first day", async () => {
  const member = await server.createMember();
  await addAccount(member);
  assert.deepEqual(await fetchTotals(member), []);
});

test("a balance carries forward until it changes", async () => {
  const member = await server.createMember();
  const accountId = await addAccount(member);
  server.clock.advanceTime(2 * DAY_MS);
  await member.client.patch(`/accounts/${accountId}`).send({ balance: "150" }).expect(204);
  server.clock.advanceTime(DAY_MS);
  assert.deepEqual(await fetchTotals(member), ["100.00", "100.00", "150.00", "150.00"]);
});

test("adding an account does not show as growth", async () => {
  const member = await server.createMember();
  await addAccount(member);
  server.clock.advanceTime(DAY_MS);
  await addAccount(member);
  assert.deepEqual(await fetchTotals(member), ["200.00", "200.00"]);
});

test("a past total uses the rate of its date", async () => {
  const member = await server.createMember();
  await addAccount(member, { currency: "JPY", balance: "16000" });
  server.clock.advanceTime(DAY_MS);
  const fetchLatestRates = async () => [
    { currency: "JPY", ratePerEuro: "200", rateDate: "2026-10-13" },
  ];
  await refreshExchangeRates({ ...server.dependencies, exchangeRateSource: { fetchLatestRates } });
  assert.deepEqual(await fetchTotals(member), ["80.00", "64.00"]);
});

test("the split by currency leaves out a currency with no rate", async () => {
  const member = await server.createMember();
  for (const currency of ["EUR", "GBP", "EGP"]) await addAccount(member, { currency });
  assert.deepEqual((await fetchBody(member, "/net-worth")).byCurrency, [
    { key: "GBP", total: "100.00" },
    { key: "EUR", total: "80.00" },
  ]);
});
