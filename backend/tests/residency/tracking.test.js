import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { TEST_DATE } from "../support/testTime.js";

const server = await setUpTestServer();
const OLD_DEVICE_ID = randomUUID();
const NEW_DEVICE_ID = randomUUID();

function uploadTrackedDay(client, { deviceId, date = TEST_DATE, countryCodes = ["ES"] }) {
  const dayWrites = [{ date, countryCodes, source: "location" }];
  return client.post("/days").send({ uploadId: randomUUID(), deviceId, dayWrites });
}

async function getTracking(client) {
  return (await client.get("/tracking").expect(200)).body;
}

async function createMemberWithNewPhone() {
  const member = await server.createMember();
  await member.client.put(`/tracking/devices/${OLD_DEVICE_ID}`).expect(204);
  await member.client.put(`/tracking/devices/${NEW_DEVICE_ID}`).expect(204);
  return member;
}

async function createMemberWithConflict() {
  const member = await server.createMember();
  await member.client
    .put(`/days/${TEST_DATE}`)
    .send({ countryCodes: ["FR"] })
    .expect(204);
  await uploadTrackedDay(member.client, { countryCodes: ["FR", "ES"] }).expect(204);
  return member;
}

test("the tracking device's upload is accepted", async () => {
  const { client } = await createMemberWithNewPhone();
  await uploadTrackedDay(client, { deviceId: NEW_DEVICE_ID }).expect(204);
});

test("a replaced device's upload fails with tracking_moved", async () => {
  const { client } = await createMemberWithNewPhone();
  const { body } = await uploadTrackedDay(client, { deviceId: OLD_DEVICE_ID }).expect(409);
  assert.equal(body.code, "tracking_moved");
});

test("a replaced device can deliver a day from before the handover", async () => {
  const { client } = await createMemberWithNewPhone();
  await uploadTrackedDay(client, { deviceId: OLD_DEVICE_ID, date: "2026-10-11" }).expect(204);
});

test("a replaced device cannot unregister its successor", async () => {
  const { client } = await createMemberWithNewPhone();
  await client.delete(`/tracking/devices/${OLD_DEVICE_ID}`).expect(204);
  assert.equal((await getTracking(client)).deviceId, NEW_DEVICE_ID);
});

test("signing out unregisters the tracking device", async () => {
  const { client, userId } = await createMemberWithNewPhone();
  await client.post("/auth/logout");
  const { rowCount } = await server.database.query(
    "SELECT FROM tracking_devices WHERE user_id = $1",
    [userId],
  );
  assert.equal(rowCount, 0);
});

test("a further country on a manual day is listed as a conflict", async () => {
  const { client } = await createMemberWithConflict();
  assert.deepEqual((await getTracking(client)).conflicts, [
    { date: TEST_DATE, countryCodes: ["FR", "ES"] },
  ]);
});

test("adding the country resolves the conflict", async () => {
  const { client } = await createMemberWithConflict();
  await client
    .put(`/days/${TEST_DATE}`)
    .send({ countryCodes: ["FR", "ES"] })
    .expect(204);
  assert.deepEqual((await getTracking(client)).conflicts, []);
});

test("a return after the manual day's last country is listed as a conflict", async () => {
  const { client } = await createMemberWithConflict();
  await client
    .put(`/days/${TEST_DATE}`)
    .send({ countryCodes: ["FR", "ES"] })
    .expect(204);
  await uploadTrackedDay(client, { countryCodes: ["FR", "ES", "FR"] }).expect(204);
  assert.deepEqual((await getTracking(client)).conflicts, [
    { date: TEST_DATE, countryCodes: ["FR", "ES", "FR"] },
  ]);
});

test("a dismissed conflict stays dismissed for the same countries", async () => {
  const { client } = await createMemberWithConflict();
  await client.delete(`/tracking/conflicts/${TEST_DATE}`).expect(204);
  await uploadTrackedDay(client, { countryCodes: ["FR", "ES", "FR"] }).expect(204);
  assert.deepEqual((await getTracking(client)).conflicts, []);
});

test("a dismissed conflict reopens for a new country", async () => {
  const { client } = await createMemberWithConflict();
  await client.delete(`/tracking/conflicts/${TEST_DATE}`).expect(204);
  await uploadTrackedDay(client, { countryCodes: ["FR", "ES", "PT"] }).expect(204);
  assert.equal((await getTracking(client)).conflicts.length, 1);
});
