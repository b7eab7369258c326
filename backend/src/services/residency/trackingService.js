import { AppError } from "@bideworth/domain/errors";
import { assertRecordableDate, isDayConflict } from "@bideworth/domain/residency";
import {
  deleteTrackingDevice,
  findTrackingDevice,
  listUndismissedDayConflicts,
  markDayConflictDismissed,
  upsertTrackingDevice,
} from "../../repositories/residency/trackingRepository.js";

export async function getTracking({ database }, { userId }) {
  const [device, undismissedConflicts] = await Promise.all([
    findTrackingDevice(database, userId),
    listUndismissedDayConflicts(database, userId),
  ]);
  const conflicts = undismissedConflicts
    .filter(isDayConflict)
    .map(({ date, countryCodes }) => ({ date, countryCodes }));
  return { deviceId: device?.deviceId ?? null, conflicts };
}

export async function registerTrackingDevice({ database }, { userId, deviceId, sessionId, today }) {
  await upsertTrackingDevice(database, { userId, deviceId, sessionId, startDate: today });
}

export async function unregisterTrackingDevice({ database }, { userId, deviceId }) {
  await deleteTrackingDevice(database, { userId, deviceId });
}

/** A phone that was replaced can still deliver the days from before the handover. */
export async function assertTrackingDevice(database, { userId, deviceId, trackedDays }) {
  const device = await findTrackingDevice(database, userId);
  if (!device || device.deviceId === deviceId) return;
  if (trackedDays.some(({ date }) => date >= device.startDate)) {
    throw new AppError(
      "tracking_moved",
      `deviceId ${deviceId} was replaced as the tracking device on ${device.startDate}`,
    );
  }
}

export async function dismissConflict({ database }, { userId, date, today }) {
  assertRecordableDate(date, today);
  await markDayConflictDismissed(database, { userId, date });
}
