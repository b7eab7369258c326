import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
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
import { EMAIL_PLAN_CHANGE_JOB } from "./planEmailService.js";
import { getSubscription } from "./subscriptionService.js";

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
