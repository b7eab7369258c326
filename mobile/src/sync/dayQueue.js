import { ERROR_STATUSES } from "@bideworth/domain/errors";
import { applyDayWrites } from "@bideworth/domain/residency";
import { RESIDENCY_RESOURCE, uploadDayWrites } from "../services/residencyService";
import { invalidateResources, updateCachedData } from "../stores/responseCacheStore";
import { getAdapters } from "../utils/adapterRegistry";
import { getToday } from "../utils/dates";
import { showErrorToast } from "../utils/toasts";
import { createDurableQueue } from "./durableQueue";

// Each item is one upload: { uploadId, dayWrites }.
const queue = createDurableQueue("days");
let activeFlush = null;

export const useDayQueueStore = queue.useStore;

/** Returns false when the upload should be tried again later. */
async function sendUpload(upload) {
  try {
    await uploadDayWrites(upload);
  } catch (error) {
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
function flushDayQueue() {
  activeFlush ??= sendQueuedUploads().finally(() => {
    activeFlush = null;
  });
  return activeFlush;
}

/** Resolves once dayWrites are stored on the phone. The upload continues in the background. */
export async function enqueueDayWrites(dayWrites) {
  const upload = { uploadId: getAdapters().ids.createUuid(), dayWrites };
  await queue.updateItems((uploads) => [...uploads, upload]);
  flushDayQueue();
}

export const dayQueueModule = {
  loadState: queue.loadItems,
  synchronize: flushDayQueue,
  countUnsentItems: () => queue.useStore.getState().items.length,
  clearUserData: () => queue.updateItems(() => []),
};
