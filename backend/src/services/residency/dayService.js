import { applyDayWrites, assertDayWrite, findDayConflicts } from "@bideworth/domain/residency";
import { runInTransaction } from "../../database/queries.js";
import { lockUser } from "../../repositories/auth/userRepository.js";
import {
  deleteDayRecords,
  insertDayRevisions,
  insertDayUpload,
  listDayRecords,
  upsertDayRecords,
} from "../../repositories/residency/dayRepository.js";
import { upsertDayConflicts } from "../../repositories/residency/trackingRepository.js";
import { assertTrackingDevice } from "./trackingService.js";

async function storeRevisions(database, { userId, revisions, createdAt }) {
  const finalRevisions = [
    ...new Map(revisions.map((revision) => [revision.date, revision])).values(),
  ];
  const dayRecords = finalRevisions.map((revision) => revision.newRecord).filter(Boolean);
  const deletedDates = finalRevisions
    .filter((revision) => !revision.newRecord)
    .map((revision) => revision.date);
  await upsertDayRecords(database, { userId, dayRecords });
  await deleteDayRecords(database, { userId, dates: deletedDates });
  await insertDayRevisions(database, { userId, revisions, createdAt });
}

/** Applies all of dayWrites or none. A repeated uploadId changes nothing. */
export async function saveDayWrites(
  dependencies,
  { userId, uploadId, deviceId, dayWrites, today },
) {
  for (const dayWrite of dayWrites) assertDayWrite(dayWrite, today);
  const dates = dayWrites.map((dayWrite) => dayWrite.date).sort();
  const trackedDays = dayWrites.filter((dayWrite) => dayWrite.source === "location");

  await runInTransaction(dependencies.database, async (database) => {
    await lockUser(database, userId);
    const isReplay = uploadId && !(await insertDayUpload(database, { userId, uploadId }));
    if (isReplay) return;
    if (trackedDays.length > 0) {
      await assertTrackingDevice(database, { userId, deviceId, trackedDays });
    }

    const dayRecords = await listDayRecords(database, {
      userId,
      firstDate: dates[0],
      lastDate: dates.at(-1),
    });
    const { revisions, dayRecords: updatedRecords } = applyDayWrites({
      dayRecords,
      dayWrites,
      today,
    });
    await storeRevisions(database, { userId, revisions, createdAt: dependencies.clock.getNow() });

    const conflicts = findDayConflicts(updatedRecords, trackedDays);
    if (conflicts.length > 0) await upsertDayConflicts(database, { userId, conflicts });
  });
}
