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

test("an exemption leaves a tracked day's source as it is", async () => {
  const { client } = await server.createMember();
  const trackedDay = { ...DAY_WRITE, source: "location" };
  await uploadDays(client, [trackedDay, { date: DAY_WRITE.date, exemption: "transit" }]).expect(
    204,
  );
  assert.deepEqual((await client.get("/residency")).body.dayRecords, [
    { ...trackedDay, exemption: "transit" },
  ]);
});

test("concurrent automatic uploads and their replays leave a manual day unchanged", async () => {
  const { client } = await server.createMember();
  const automaticWrites = ["planned", "photo", "location"].flatMap((source) =>
    [["IT"], null].map((countryCodes) => ({ ...DAY_WRITE, countryCodes, source })),
  );
  const uploads = [DAY_WRITE, ...automaticWrites].map((dayWrite) => [[dayWrite], randomUUID()]);
  await Promise.all(
    [...uploads, ...uploads].map((upload) => uploadDays(client, ...upload).expect(204)),
  );
  assert.deepEqual(await getDayRecords(client), [DAY_WRITE]);
});

const INVALID_DAY_CASES = [
  ["2026-02-30", { countryCodes: ["ES"] }, "date_invalid"],
  ["12-10-2026", { countryCodes: ["ES"] }, "date_invalid"],
  ["2006-10-11", { countryCodes: ["ES"] }, "date_too_early"],
  ["2028-10-13", { countryCodes: ["ES"] }, "date_too_late"],
  ["2026-01-01", { countryCodes: ["ES", "ZZ"] }, "country_unknown"],
  ["2026-01-01", { countryCodes: ["ES"], exemption: "holiday" }, "invalid_request"],
];

for (const [date, body, expectedCode] of INVALID_DAY_CASES) {
  test(`PUT /days/${date} with ${JSON.stringify(body)} fails with ${expectedCode}`, async () => {
    const { client } = await server.createMember();
    const response = await client.put(`/days/${date}`).send(body).expect(400);
    assert.equal(response.body.code, expectedCode);
  });
}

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
