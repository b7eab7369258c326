import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();
const DAY_WRITE = { date: "2026-01-01", countryCodes: ["CY", "GR", "CY"], source: "manual" };

function uploadDays(client, dayWrites, uploadId = randomUUID()) {
  return client.post("/days").send({ uploadId, dayWrites });
}

async function getDayRecords(client) {
  const { dayRecords } = (await client.get("/residency")).body;
  return dayRecords.map(({ date, countryCodes, source }) => ({ date, countryCodes, source }));
}

test("PUT /days/:date stores a manual record in travel order", async () => {
  const { client } = await server.createMember();
  await client.put("/days/2026-01-01").send({ countryCodes: DAY_WRITE.countryCodes }).expect(204);
  assert.deepEqual(await getDayRecords(client), [DAY_WRITE]);
});

test("a photo upload does not replace a manual day", async () => {
  const { client } = await server.createMember();
  await uploadDays(client, [DAY_WRITE]).expect(204);
  await uploadDays(client, [{ ...DAY_WRITE, countryCodes: ["IT"], source: "photo" }]).expect(204);
  assert.deepEqual(await getDayRecords(client), [DAY_WRITE]);
});

test("a replayed upload does not undo a later edit", async () => {
  const { client } = await server.createMember();
  const uploadId = randomUUID();
  const earlierWrite = { ...DAY_WRITE, countryCodes: ["IT"] };
  await uploadDays(client, [earlierWrite], uploadId).expect(204);
  await uploadDays(client, [DAY_WRITE]).expect(204);
  await uploadDays(client, [earlierWrite], uploadId).expect(204);
  assert.deepEqual(await getDayRecords(client), [DAY_WRITE]);
});

test("an upload with one invalid day stores nothing", async () => {
  const { client } = await server.createMember();
  await uploadDays(client, [DAY_WRITE, { ...DAY_WRITE, date: "2026-02-30" }]).expect(400);
  assert.deepEqual(await getDayRecords(client), []);
});

test("each change appends a revision", async () => {
  const { client, userId } = await server.createMember();
  await uploadDays(client, [
    { ...DAY_WRITE, countryCodes: ["IT"] },
    { ...DAY_WRITE, countryCodes: null },
  ]).expect(204);
  const { rows } = await server.database.query(
    "SELECT old_country_codes, new_country_codes FROM day_revisions WHERE user_id = $1 ORDER BY id",
    [userId],
  );
  assert.deepEqual(rows.map(Object.values), [
    [null, ["IT"]],
    [["IT"], null],
  ]);
});

const LOCAL_DATE_CASES = [
  ["2026-10-13", "manual"],
  ["2026-10-14", "planned"],
];

for (const [localDate, expectedSource] of LOCAL_DATE_CASES) {
  test(`a write to X-Local-Date ${localDate} is ${expectedSource} when the UTC date is 2026-10-12`, async () => {
    const { client } = await server.createMember();
    await client
      .put(`/days/${localDate}`)
      .set("X-Local-Date", localDate)
      .send({ countryCodes: ["NZ"] })
      .expect(204);
    assert.equal((await getDayRecords(client))[0].source, expectedSource);
  });
}

test("a saved limit is returned with its defaults", async () => {
  const { client } = await server.createMember();
  await client.put("/residency/limits/ES").send({ maxDays: 90 }).expect(204);
  assert.deepEqual((await client.get("/residency")).body.limits, [
    { countryCode: "ES", maxDays: 90, yearStart: "01-01", isTarget: false },
  ]);
});
