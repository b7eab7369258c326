import { addMilliseconds, HOUR_MS } from "@bideworth/domain/calendar";
import { runInTransaction } from "../../database/queries.js";
import { createAppLink } from "../../emails/appLinks.js";
import { sendEmail } from "../../emails/sendEmail.js";
import { lockUser } from "../../repositories/auth/userRepository.js";
import {
  findAlert,
  hasEmailedAlert,
  updateAlertEmailedAt,
} from "../../repositories/settings/alertRepository.js";
import { ALERT_TEXTS } from "./alertTexts.js";

const MIN_EMAIL_INTERVAL_MS = HOUR_MS;

function createAlertEmail(config, { textKey, target }) {
  const { title, body } = ALERT_TEXTS[textKey];
  return {
    subject: title,
    paragraphs: [body],
    action: { label: "Open Bideworth", url: createAppLink(config, target) },
    footnote: "Choose which alerts you get in the app, under More, then Notifications.",
  };
}

/** Sets emailedAt and returns true, unless the same type and target was e-mailed recently. */
function claimEmail({ database, clock }, { alertId, userId, type, target }) {
  const now = clock.getNow();
  const emailedAfter = addMilliseconds(now, -MIN_EMAIL_INTERVAL_MS);
  return runInTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    if (await hasEmailedAlert(transaction, { userId, type, target, emailedAfter })) return false;
    await updateAlertEmailedAt(transaction, { alertId, emailedAt: now });
    return true;
  });
}

/** Signals the user's connected phones and e-mails the alert, unless it has been read. */
export async function deliverAlert(dependencies, { alertId }) {
  const { database, config, realtime } = dependencies;
  const alert = await findAlert(database, alertId);
  if (!alert || alert.readAt) return;

  realtime.emitToUser(alert.userId, "alert:new", { alertId });
  if (!(await claimEmail(dependencies, { ...alert, alertId }))) return;
  try {
    await sendEmail(dependencies, alert.email, createAlertEmail(config, alert));
  } catch (error) {
    // Releases the claim, so that the job's next attempt sends the e-mail.
    await updateAlertEmailedAt(database, { alertId, emailedAt: null });
    throw error;
  }
}
