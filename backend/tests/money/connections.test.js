import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@bideworth/domain/calendar";
import { linkBank } from "../support/bankLinking.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

async function startLink(client) {
  return (await client.post("/connections/start").send({ institutionId: "thames" })).body;
}

function completeLink(client, connectionId, callbackUrl) {
  return client.post(`/connections/${connectionId}/complete`).send({ callbackUrl });
}

test("a linked bank's accounts count toward net worth", async () => {
  const { client } = await server.createMember();
  await linkBank(client, { institutionId: "thames" });
  assert.equal((await client.get("/home")).body.netWorth.total, "71362.75");
});

test("a bank that fails on its first sync reports failed", async () => {
  const { client } = await server.createMember();
  assert.equal((await linkBank(client, { institutionId: "harbour" })).status, "failed");
});

test("a denied consent gets consent_rejected", async () => {
  const { client } = await server.createMember();
  const { connectionId, consentUrl } = await startLink(client);
  assert.equal(
    (await completeLink(client, connectionId, `${consentUrl}&error=access_denied`)).body.code,
    "consent_rejected",
  );
});

test("a link abandoned in the browser times out", async () => {
  const { client } = await server.createMember();
  const { connectionId } = await startLink(client);
  server.clock.advanceTime(HOUR_MS);
  assert.equal(
    (await client.get(`/connections/${connectionId}/status`)).body.problemCode,
    "link_timed_out",
  );
});

test("a consent state works once", async () => {
  const { client } = await server.createMember();
  const { connectionId, consentUrl } = await startLink(client);
  await completeLink(client, connectionId, consentUrl).expect(204);
  assert.equal(
    (await completeLink(client, connectionId, consentUrl)).body.code,
    "consent_state_invalid",
  );
});

test("a consent state expires after an hour", async () => {
  const { client } = await server.createMember();
  const { connectionId, consentUrl } = await startLink(client);
  server.clock.advanceTime(HOUR_MS);
  const { body } = await completeLink(client, connectionId, consentUrl);
  assert.equal(body.code, "consent_state_invalid");
});

test("another user cannot complete a consent", async () => {
  const { connectionId, consentUrl } = await startLink((await server.createMember()).client);
  const stranger = await server.createMember();
  assert.equal((await completeLink(stranger.client, connectionId, consentUrl)).status, 404);
});

test("the bank's callback redirects to the app with its parameters unchanged", async () => {
  const { headers } = await server.anonymousClient.get("/connections/callback?state=abc&state=abc");
  assert.equal(headers.location, "bideworth://bank-consent?state=abc&state=abc");
});

test("an expired consent is a Priority Action", async () => {
  const { client } = await server.createMember();
  await linkBank(client, { institutionId: "norte" });
  server.clock.advanceTime(90 * DAY_MS);
  assert.equal((await client.get("/home")).body.priorityActions[0].type, "reconnect");
});

test("reconnecting leaves the accounts and transactions unchanged", async () => {
  const { client } = await server.createMember();
  const { connectionId } = await linkBank(client, { institutionId: "thames" });
  const homeBefore = (await client.get("/home")).body;
  await linkBank(client, { connectionId });
  assert.deepEqual((await client.get("/home")).body, homeBefore);
});

test("a consent that ends within a week is a Priority Action", async () => {
  const { client } = await server.createMember();
  await linkBank(client, { institutionId: "norte" });
  server.clock.advanceTime(84 * DAY_MS);
  assert.equal((await client.get("/home")).body.priorityActions[0].connection.isExpiring, true);
});

test("a failed first link revokes its consent", async (context) => {
  const { mock } = context.mock.method(server.dependencies.bankProvider, "revokeConsent");
  await linkBank((await server.createMember()).client, { institutionId: "harbour" });
  assert.equal(mock.callCount(), 1);
});

test("reconnecting revokes the consent that it replaces", async (context) => {
  const { mock } = context.mock.method(server.dependencies.bankProvider, "revokeConsent");
  const { client } = await server.createMember();
  const { connectionId } = await linkBank(client, { institutionId: "thames" });
  await linkBank(client, { connectionId });
  assert.equal(mock.callCount(), 1);
});

test("an abandoned link is deleted after a day", async () => {
  const { client } = await server.createMember();
  const { connectionId } = await startLink(client);
  server.clock.advanceTime(DAY_MS + HOUR_MS);
  await server.runJob("remove_unfinished_links");
  assert.equal((await client.get(`/connections/${connectionId}/status`)).status, 404);
});

test("another user cannot disconnect a bank", async () => {
  const { connectionId } = await linkBank((await server.createMember()).client, {
    institutionId: "norte",
  });
  const stranger = await server.createMember();
  assert.equal((await stranger.client.delete(`/connections/${connectionId}`)).status, 404);
});
