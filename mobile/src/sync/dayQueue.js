import { ERROR_STATUSES } from "@bideworth/domain/errors";
import { applyDayWrites } from "@bideworth/domain/residency";
import { uploadDayWrites } from "../services/dayService";
import { RESIDENCY_RESOURCE } from "../services/residencyService";
import { invalidateResources, updateCachedData } from "../stores/responseCacheStore";
import { getAdapters } from "../utils/adapterRegistry";
import { getToday } from "../utils/dates";
import { showErrorToast } from "../utils/toasts";
import { createDurableQueue } from "./durableQueue";
import { handleTrackingMoved } from "./trackingControl";

// Each item is one upload: { uploadId, dayWrites }. One from tracking has a deviceId and one write.
const queue = createDurableQueue("days");
let activeFlush = null;

export const useDayQueueStore = queue.useStore;

/** Returns false when the upload should be tried again later. */
async function sendUpload(upload) {
  try {
    await uploadDayWrites(upload);
  } catch (error) {
    if (error.code === "tracking_moved") {
      await handleTrackingMoved();
      return true;
    }
    const isRejected = ERROR_STATUSES[error.code] === 400;
    if (isRejected) showErrorToast(error);
    return isRejected;
  }
  // The cache takes over from the queue, so the days stay visible until the next fetch.
  await updateCachedData(RESIDENCY_RESOURCE, {}, (residency) => ({
    ...residency,
    dayRecords: applyDayWrites({
      dayRecords: residency.dayRecords,
      dayWrites: upload.dayWrites,
      today: getToday(),
    }).dayRecords,
  }));
  return true;
}

async function sendQueuedUploads() {
  let [upload] = await queue.loadItems();
  while (upload && (await sendUpload(upload))) {
    const { uploadId } = upload;
    await queue.updateItems((uploads) => uploads.filter((other) => other.uploadId !== uploadId));
    invalidateResources();
    [upload] = await queue.loadItems();
  }
}

/** Sends the queued uploads in order, and stops at the first that cannot be delivered. */
export function flushDayQueue() {
  activeFlush ??= sendQueuedUploads().finally(() => {
    activeFlush = null;
  });
  return activeFlush;
}

function createUpload(dayWrites) {
  return { uploadId: getAdapters().ids.createUuid(), dayWrites };
}

/** Resolves once dayWrites are stored on the phone. The upload continues in the background. */
export async function enqueueDayWrites(dayWrites) {
  if (dayWrites.length === 0) return;
  await queue.updateItems((uploads) => [...uploads, createUpload(dayWrites)]);
  flushDayQueue();
}

/**
 * Stores tracking's dayWrites in place of its queued writes for the same dates, so that the queue
 * grows by one upload a day while offline. The first upload always stays, as it may be in flight.
 */
export function enqueueTrackedDays(dayWrites, deviceId) {
  const dates = dayWrites.map((dayWrite) => dayWrite.date);
  const isSuperseded = (upload) =>
    upload.deviceId === deviceId && dates.includes(upload.dayWrites[0].date);
  return queue.updateItems((uploads) => [
    ...uploads.filter((upload, index) => index === 0 || !isSuperseded(upload)),
    ...dayWrites.map((dayWrite) => ({ ...createUpload([dayWrite]), deviceId })),
  ]);
}

export const dayQueueModule = {
  loadState: queue.loadItems,
  synchronize: flushDayQueue,
  countUnsentItems: () => queue.useStore.getState().items.length,
  clearUserData: () => queue.updateItems(() => []),
};
