import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
import { createPlanChangeEmail } from "../../emails/planEmails.js";
import { sendEmail } from "../../emails/sendEmail.js";
import {
  findCredentialsByEmail,
  findUser,
  lockUser,
} from "../../repositories/auth/userRepository.js";
import {
  insertBillingEvent,
  upsertSubscription,
} from "../../repositories/plans/subscriptionRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { MAX_CLOCK_SKEW_MS } from "./billingSignatures.js";
import { getSubscription } from "./subscriptionService.js";

export const EMAIL_PLAN_CHANGE_JOB = "email_plan_change";

async function getEventUserId({ database }, { userId, email }) {
  const user = await (userId
    ? findUser(database, userId)
    : findCredentialsByEmail(database, email));
  if (!user) throw new AppError("not_found", "No member has the event's userId or email");
  return user.id;
}

async function storeEvent({ database, clock }, { userId, event }) {
  await lockUser(database, userId);
  const receivedAt = clock.getNow();
  if (!(await insertBillingEvent(database, { userId, eventId: event.id, receivedAt })))
    return false;

  const previous = await getSubscription({ database, clock }, { userId });
  const isApplied = await upsertSubscription(database, {
    ...event,
    userId,
    changedAt: event.occurredAt,
  });
  const current = await getSubscription({ database, clock }, { userId });
  if (current.activePlan !== previous.activePlan || current.status !== previous.status)
    await enqueueJob(database, { name: EMAIL_PLAN_CHANGE_JOB, payload: { userId } });
  return isApplied;
}

/** Applies a verified webhook event. Returns false when it is a replay or older than the record. */
export async function applyBillingEvent(dependencies, event) {
  // An event dated in the future would make every later event look out of order.
  if (event.occurredAt - dependencies.clock.getNow() > MAX_CLOCK_SKEW_MS) {
    throw new AppError(
      "invalid_request",
      `occurredAt ${event.occurredAt.toISOString()} is in the future`,
    );
  }
  const userId = await getEventUserId(dependencies, event);
  const isApplied = await runInTransaction(dependencies.database, (database) =>
    storeEvent({ ...dependencies, database }, { userId, event }),
  );
  if (isApplied) dependencies.realtime.emitToUser(userId, "subscription:update", {});
  return isApplied;
}

export async function emailPlanChange(dependencies, { userId }) {
  const user = await findUser(dependencies.database, userId);
  if (!user) return;
  const subscription = await getSubscription(dependencies, { userId });
  await sendEmail(
    dependencies,
    user.email,
    createPlanChangeEmail(dependencies.config, subscription),
  );
}
