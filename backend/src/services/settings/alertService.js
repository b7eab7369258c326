import { ALERT_TYPES, DEFAULT_ALERT_TARGETS } from "@bideworth/domain/alerts";
import { runInTransaction } from "../../database/queries.js";
import {
  insertAlert,
  listDisabledAlertTypes,
  listRecentAlerts,
  releaseDedupeKeys,
  updateAlertsRead,
  updateAlertTypeRead,
  upsertAlertPreferences,
} from "../../repositories/settings/alertRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { ALERT_TEXTS } from "./alertTexts.js";

export const DELIVER_ALERT_JOB = "deliver_alert";
export const MAX_LISTED_ALERTS = 100;

/**
 * Raises one alert per userId, type and dedupeKey, unless the user has the type off. A job delivers
 * it, so inside a transaction nothing is sent before the commit. textKey is a key of ALERT_TEXTS.
 */
export async function sendAlert(
  { database, clock },
  { userId, type, dedupeKey, target = DEFAULT_ALERT_TARGETS[type], textKey = type },
) {
  const alert = await insertAlert(database, {
    userId,
    type,
    dedupeKey,
    textKey,
    target,
    createdAt: clock.getNow(),
  });
  if (alert)
    await enqueueJob(database, { name: DELIVER_ALERT_JOB, payload: { alertId: alert.id } });
}

/**
 * Sends currentAlerts, which describe every state of this type that holds now. A state that has
 * ended is forgotten, so that it raises a new alert if it returns.
 */
export async function sendStateAlerts(dependencies, { userId, type, currentAlerts }) {
  const currentKeys = currentAlerts.map((alert) => alert.dedupeKey);
  await releaseDedupeKeys(dependencies.database, { userId, type, currentKeys });
  for (const alert of currentAlerts) {
    // An alert stored without its job would hold its dedupeKey and never be delivered.
    await runInTransaction(dependencies.database, (database) =>
      sendAlert({ ...dependencies, database }, { ...alert, userId, type }),
    );
  }
}

/** Returns the newest alerts as `{ id, type, title, body, target, createdAt, isRead }`. */
export async function listAlerts({ database }, { userId }) {
  const alerts = await listRecentAlerts(database, { userId, maxCount: MAX_LISTED_ALERTS });
  return alerts.map(({ textKey, ...alert }) => ({ ...alert, ...ALERT_TEXTS[textKey] }));
}

export async function markAlertsRead({ database, clock }, { userId, alertIds }) {
  await updateAlertsRead(database, { userId, alertIds, readAt: clock.getNow() });
}

export async function markAlertTypeRead({ database, clock }, { userId, type }) {
  await updateAlertTypeRead(database, { userId, type, readAt: clock.getNow() });
}

export async function getAlertPreferences({ database }, { userId }) {
  const disabledTypes = await listDisabledAlertTypes(database, userId);
  return Object.fromEntries(ALERT_TYPES.map((type) => [type, !disabledTypes.includes(type)]));
}

export async function changeAlertPreferences({ database }, { userId, preferences }) {
  await upsertAlertPreferences(database, { userId, preferences });
}
