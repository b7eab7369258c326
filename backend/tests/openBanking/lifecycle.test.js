import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@bideworth/domain/calendar";
import { createSession } from "../../src/services/auth/sessionService.js";
import { fetchBody, fetchTransactions } from "../support/scriptedBank.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { waitUntil } from "../support/waitUntil.js";
import { createBerlinCard, createUkCard, setCurrentAccount } from "./support/fixtures.js";
import { setUpBank } from "./support/setUpBank.js";

const { bank, bankProvider, clock, answerConsent } = await setUpBank();
const server = await setUpTestServer({ bankProvider, clock });

const BOOKED_ROWS = [
  { id: "b1", date: "2025-03-01", amount: "2500.00", description: "Salary" },
  { id: "b2", date: "2026-10-01", amount: "-900.00", description: "Rent" },
  { id: "b3", date: "2026-10-05", amount: "-42.10", description: "Grocer" },
];
const PENDING_ROW = { id: "p1", amount: "-3.80", description: "Corner Café", isPending: true };
const ROWS = [...BOOKED_ROWS, PENDING_ROW];

/** Starts a link, answers the bank's page, and returns the URL at which the app is reopened. */
async function answerBankPage({ client }, startBody, decision) {
  const { body } = await client.post("/connections/start").send(startBody).expect(200);
  const { pathname, search, hash } = new URL(await answerConsent(body.consentUrl, decision));
  const { headers } = await server.anonymousClient.get(pathname + search).expect(302);
  return { connectionId: body.connectionId, callbackUrl: headers.location + hash };
}

function completeLink({ client }, { connectionId, callbackUrl }) {
  return client.post(`/connections/${connectionId}/complete`).send({ callbackUrl });
}

async function linkBank(member, startBody) {
  const link = await answerBankPage(member, startBody);
  await completeLink(member, link).expect(204);
  const statusPath = `/connections/${link.connectionId}/status`;
  await waitUntil(async () => (await fetchBody(member, statusPath)).status !== "linking");
  return link;
}

/** Sets the clock, and replaces the session, which can expire in the meantime. */
async function setTimeAndSignIn(member, time) {
  clock.setTime(time);
  const { token } = await createSession(server.dependencies, { userId: member.userId });
  member.client = server.createClient(token);
}

const fetchConnection = async (member) => (await fetchBody(member, "/accounts")).connections[0];
const refreshBanks = ({ client }) => client.post("/connections/refresh").expect(204);

async function fetchBalances(member) {
  const { accounts } = await fetchBody(member, "/accounts");
  return accounts.map(({ type, balance }) => [type, balance]).sort();
}

async function fetchAmounts(member) {
  return (await fetchTransactions(member)).map(({ amount, status }) => `${amount} ${status}`);
}

for (const { id: institutionId } of bank.institutions) {
  async function createLinkedMember() {
    setCurrentAccount(bank, { rows: ROWS });
    const member = await server.createMember({ plan: "starter" });
    return { ...member, ...(await linkBank(member, { institutionId })) };
  }

  describe(institutionId, () => {
    test("a link stores every page of history, with the pending row", async () => {
      assert.deepEqual(await fetchAmounts(await createLinkedMember()), [
        "-3.80 pending",
        "-42.10 booked",
        "-900.00 booked",
        "2500.00 booked",
      ]);
    });

    test("a sync stores the new balances, with card debt negative", async () => {
      const member = await createLinkedMember();
      setCurrentAccount(bank, { balance: "2996.20" });
      bank.berlinCardAccounts.push(createBerlinCard());
      bank.ukAccounts.push(createUkCard());
      await refreshBanks(member);
      assert.deepEqual(await fetchBalances(member), [
        ["card", "-1200.00"],
        ["current", "2996.20"],
      ]);
    });

    test("a sync replaces the pending row with its booking", async () => {
      const member = await createLinkedMember();
      setCurrentAccount(bank, {
        rows: [...BOOKED_ROWS, { ...PENDING_ROW, id: "b4", isPending: false }],
      });
      await refreshBanks(member);
      assert.deepEqual((await fetchAmounts(member)).slice(0, 2), ["-3.80 booked", "-42.10 booked"]);
    });

    test("two days of scheduled syncs stay within the bank's limit and token lifetime", async () => {
      const { connectionId } = await createLinkedMember();
      bank.exchanges = [];
      for (let elapsedMs = 0; elapsedMs < 2 * DAY_MS; elapsedMs += HOUR_MS) {
        clock.advanceTime(HOUR_MS);
        await server.runJob("sync_connection", { connectionId });
      }
      const statuses = bank.listExchanges(/\/accounts$/).map(({ status }) => status);
      assert.deepEqual(statuses, Array(6).fill(200));
    });

    test("a refusal on the bank's page gets consent_rejected", async () => {
      const member = await server.createMember();
      const { body } = await completeLink(
        member,
        await answerBankPage(member, { institutionId }, "deny"),
      );
      assert.equal(body.code, "consent_rejected");
    });

    test("a callback cannot be used twice", async () => {
      const member = await createLinkedMember();
      assert.equal((await completeLink(member, member)).body.code, "consent_state_invalid");
    });

    test("one member's callback does not complete another member's link", async () => {
      const [member, otherMember] = [await server.createMember(), await server.createMember()];
      const { callbackUrl } = await answerBankPage(member, { institutionId });
      const { connectionId } = await answerBankPage(otherMember, { institutionId });
      const { body } = await completeLink(otherMember, { connectionId, callbackUrl });
      assert.equal(body.code, "consent_state_invalid");
    });

    test("no read is made before Retry-After has passed", async () => {
      const member = await createLinkedMember();
      bank.interceptRequests(/\/accounts$/, (request, response) =>
        response.set("Retry-After", "7200").sendStatus(429),
      );
      await refreshBanks(member);
      bank.exchanges = [];
      clock.advanceTime(HOUR_MS);
      await refreshBanks(member);
      const { status, problemCode } = await fetchConnection(member);
      assert.deepEqual([status, problemCode, bank.exchanges], ["active", "bank_rate_limited", []]);
    });

    for (const consentStatus of ["expired", "revoked"]) {
      test(`a consent that is ${consentStatus} at the bank needs a reconnect`, async () => {
        const member = await createLinkedMember();
        bank.getLatestConsent().status = consentStatus;
        await refreshBanks(member);
        assert.equal((await fetchConnection(member)).status, "needs_reconnect");
      });
    }

    test("a consent that the bank shortened expires on the bank's date", async () => {
      bank.maxConsentDays = 10;
      const { consentExpiresAt } = await fetchConnection(await createLinkedMember());
      assert.match(consentExpiresAt, /^2026-10-22/);
    });

    test("a reconnect after expiry updates the same account and adds no row twice", async () => {
      const member = await createLinkedMember();
      await setTimeAndSignIn(member, (await fetchConnection(member)).consentExpiresAt);
      assert.equal((await fetchConnection(member)).status, "needs_reconnect");

      setCurrentAccount(bank, { balance: "10.00", rows: ROWS });
      await linkBank(member, { connectionId: member.connectionId });
      assert.equal((await fetchConnection(member)).status, "active");
      assert.deepEqual(await fetchBalances(member), [["current", "10.00"]]);
      assert.equal((await fetchAmounts(member)).length, ROWS.length);
    });

    test("an early renewal deletes the consent that it replaces", async () => {
      const member = await createLinkedMember();
      await linkBank(member, { connectionId: member.connectionId });
      assert.deepEqual(
        [...bank.consents.values()].map(({ status }) => status),
        ["deleted", "valid"],
      );
    });

    test("a disconnect deletes the consent at the bank", async () => {
      const { client, connectionId } = await createLinkedMember();
      clock.advanceTime(DAY_MS);
      await client.delete(`/connections/${connectionId}`).expect(204);
      assert.equal(bank.getLatestConsent().status, "deleted");
    });
  });
}
