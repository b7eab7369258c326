import { addMilliseconds } from "@bideworth/domain/calendar";
import { ENDING_NOTICE_MS, needsPlanReminder } from "@bideworth/domain/plans";
import { runInTransaction } from "../../database/queries.js";
import { createPlanChangeEmail, createPlanEndingEmail } from "../../emails/planEmails.js";
import { sendEmail } from "../../emails/sendEmail.js";
import { findUser } from "../../repositories/auth/userRepository.js";
import { claimEndingReminders } from "../../repositories/plans/subscriptionRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { getSubscription } from "./subscriptionService.js";

export const EMAIL_PLAN_CHANGE_JOB = "email_plan_change";
export const EMAIL_PLAN_ENDING_JOB = "email_plan_ending";

/** Sends nothing when the account was deleted after the job was queued. */
async function emailUser(dependencies, userId, content) {
  const user = await findUser(dependencies.database, userId);
  if (user) await sendEmail(dependencies, user.email, content);
}

export async function emailPlanChange(dependencies, { userId }) {
  const subscription = await getSubscription(dependencies, { userId });
  await emailUser(dependencies, userId, createPlanChangeEmail(dependencies.config, subscription));
}

/** Sends nothing when another subscription keeps the user's access. */
export async function emailPlanEnding(dependencies, { userId }) {
  const { clock, config } = dependencies;
  const subscription = await getSubscription(dependencies, { userId });
  const isEnding =
    subscription.status === "active" && needsPlanReminder(subscription, clock.getNow().getTime());
  if (isEnding) await emailUser(dependencies, userId, createPlanEndingEmail(config, subscription));
}

export async function enqueuePlanEndingEmails({ database, clock }) {
  const now = clock.getNow();
  const interval = { endsAfter: now, endsBy: addMilliseconds(now, ENDING_NOTICE_MS) };
  await runInTransaction(database, async (client) => {
    for (const userId of await claimEndingReminders(client, interval))
      await enqueueJob(client, { name: EMAIL_PLAN_ENDING_JOB, payload: { userId } });
  });
}
