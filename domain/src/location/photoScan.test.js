import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE_MS } from "../calendar/index.js";
import { listObservedDays } from "../residency/index.js";
import { createStayRecords } from "../residency/testRecords.js";
import { resolveObservation } from "./locationDay.js";
import { scanPhotos } from "./photoScan.js";
import { POSITIONS } from "./testPositions.js";

const { madrid, paris, rome } = POSITIONS;
const DATE = "2025-05-10";

/** Returns one photo per position, intervalMinutes apart from 08:00 UTC on DATE. */
function createPhotos(positions, intervalMinutes = 1) {
  return positions.map((position, index) => ({
    id: index,
    position,
    timestampMs: Date.parse(`${DATE}T08:00Z`) + index * intervalMinutes * MINUTE_MS,
  }));
}

async function runScan(photos, options = {}) {
  let readCount = 0;
  const result = await scanPhotos({
    photos,
    dayRecords: [],
    firstDate: "2025-01-01",
    lastDate: "2025-12-31",
    async readPosition(id) {
      readCount += 1;
      return photos[id].position;
    },
    ...options,
  });
  return { ...result, readCount };
}

test("scanPhotos reads no position inside a recorded stay", async () => {
  const dayRecords = createStayRecords("ES", "2025-05-01", "2025-05-20");
  assert.equal((await runScan(createPhotos([rome]), { dayRecords })).readCount, 0);
});

test("scanPhotos returns no day for a recorded date between unrecorded ones", async () => {
  const dayRecords = createStayRecords("ES", DATE, DATE);
  assert.deepEqual((await runScan(createPhotos([rome]), { dayRecords })).days, []);
});

test("scanPhotos fills a date that was only planned", async () => {
  const dayRecords = createStayRecords("ES", DATE, DATE, "planned");
  const { days } = await runScan(createPhotos([rome]), { dayRecords });
  assert.deepEqual(days, [{ date: DATE, countryCodes: ["IT"] }]);
});

test("scanPhotos reads 2 of 100 photos from one morning in one country", async () => {
  assert.equal((await runScan(createPhotos(Array(100).fill(rome)))).readCount, 2);
});

test("scanPhotos finds a day trip between photos from the home country", async () => {
  const positions = [paris, madrid, paris].flatMap((position) => Array(180).fill(position));
  const { days } = await runScan(createPhotos(positions));
  assert.deepEqual(days, [{ date: DATE, countryCodes: ["FR", "ES", "FR"] }]);
});

test("scanPhotos skips a photo at 0, 0", async () => {
  assert.deepEqual((await runScan(createPhotos([{ latitude: 0, longitude: 0 }]))).days, []);
});

test("scanPhotos skips a photo with creation time 0", async () => {
  assert.deepEqual((await runScan([{ id: 0, position: rome, timestampMs: 0 }])).days, []);
});

test("scanPhotos reports that no photo is located when GPS is redacted", async () => {
  const { candidateCount, locatedCount } = await runScan(createPhotos([null, null]));
  assert.deepEqual({ candidateCount, locatedCount }, { candidateCount: 2, locatedCount: 0 });
});

test("scanPhotos stops reading once signal is aborted", async () => {
  const controller = new AbortController();
  const { readCount } = await runScan(createPhotos(Array(100).fill(rome), 600), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  assert.equal(readCount, 2);
});

test("sampling finds the same first and last country of each day as reading every photo", async () => {
  const listDayEnds = (days) =>
    days.map(({ date, countryCodes }) => [date, countryCodes[0], countryCodes.at(-1)]);
  const positionLists = fc.array(fc.constantFrom(null, madrid, paris, rome), { size: "medium" });
  const intervals = fc.integer({ min: 1, max: 400 });

  const property = fc.asyncProperty(positionLists, intervals, async (positions, interval) => {
    const photos = createPhotos(positions, interval);
    const observations = photos
      .filter((photo) => photo.position)
      .map(({ position, timestampMs }) => resolveObservation({ ...position, timestampMs }));
    const { days } = await runScan(photos);
    assert.deepEqual(listDayEnds(days), listDayEnds(listObservedDays(observations)));
  });
  await fc.assert(property, { seed: 3, numRuns: 300 });
});
