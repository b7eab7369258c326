import { DAY_MS, HOUR_MS } from "../calendar/index.js";
import { isObserved } from "../residency/dayRecords.js";
import { listObservedDays } from "../residency/dayTracking.js";
import { resolveObservation } from "./locationDay.js";

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MAX_SAMPLE_GAP_MS = 2 * HOUR_MS;

function getEpochDay(timestampMs) {
  return Math.floor(timestampMs / DAY_MS);
}

/** Returns the epoch days from firstDate to lastDate that have no observed record. */
function findUnrecordedDays({ dayRecords, firstDate, lastDate }) {
  const epochDays = new Set();
  const lastDay = getEpochDay(Date.parse(lastDate));
  for (let day = getEpochDay(Date.parse(firstDate)); day <= lastDay; day += 1) epochDays.add(day);
  for (const { date } of dayRecords.filter(isObserved)) {
    epochDays.delete(getEpochDay(Date.parse(date)));
  }
  return epochDays;
}

/** A photo's local date is unknown until its position is read, so every time zone is considered. */
function canFallOnDays({ timestampMs }, epochDays) {
  return (
    epochDays.has(getEpochDay(timestampMs)) ||
    epochDays.has(getEpochDay(timestampMs + MIN_UTC_OFFSET_MS)) ||
    epochDays.has(getEpochDay(timestampMs + MAX_UTC_OFFSET_MS))
  );
}

function canSkipBetween(first, last) {
  return (
    first.date === last.date &&
    first.countryCode === last.countryCode &&
    last.timestampMs - first.timestampMs <= MAX_SAMPLE_GAP_MS
  );
}

/**
 * Bisects photos until the located photos at both ends of each range agree. This finds each change
 * of date or country between them, so a day's first and last located photos are always read.
 */
async function sampleObservations({ photos, readPosition, onProgress, signal }) {
  const observationsByIndex = new Map();

  async function readObservation(index) {
    if (!observationsByIndex.has(index)) {
      const { id, timestampMs } = photos[index];
      const position = await readPosition(id);
      observationsByIndex.set(index, position && resolveObservation({ ...position, timestampMs }));
    }
    return observationsByIndex.get(index);
  }

  async function sampleRange(firstIndex, lastIndex) {
    while (firstIndex <= lastIndex && !signal.aborted) {
      onProgress(firstIndex / photos.length);
      const first = await readObservation(firstIndex);
      const last = await readObservation(lastIndex);
      if (!first) {
        firstIndex += 1;
      } else if (!last) {
        lastIndex -= 1;
      } else if (lastIndex - firstIndex <= 1 || canSkipBetween(first, last)) {
        return;
      } else {
        const middleIndex = Math.floor((firstIndex + lastIndex) / 2);
        await sampleRange(firstIndex, middleIndex);
        firstIndex = middleIndex;
      }
    }
  }

  await sampleRange(0, photos.length - 1);
  return [...observationsByIndex.values()].filter(Boolean);
}

/**
 * Finds the countries of the unrecorded days from firstDate to lastDate.
 *
 * - photos: `[{ id, timestampMs }]` by ascending time
 * - readPosition(id): resolves with `{ latitude, longitude }` or null
 * - onProgress(fraction), and signal, an AbortSignal that ends the scan with a partial result
 *
 * Resolves with `{ days, candidateCount, locatedCount }`: listObservedDays' result, the number of
 * photos that could fall on an unrecorded day, and the number of those found to be in a country.
 */
export async function scanPhotos({
  photos,
  dayRecords,
  firstDate,
  lastDate,
  readPosition,
  onProgress = () => {},
  signal = { aborted: false },
}) {
  const unrecordedDays = findUnrecordedDays({ dayRecords, firstDate, lastDate });
  const candidates = photos.filter((photo) => canFallOnDays(photo, unrecordedDays));
  const observations = await sampleObservations({
    photos: candidates,
    readPosition,
    onProgress,
    signal,
  });
  const days = listObservedDays(observations).filter(({ date }) =>
    unrecordedDays.has(getEpochDay(Date.parse(date))),
  );
  return { days, candidateCount: candidates.length, locatedCount: observations.length };
}
