import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { selectSubscription, TRIAL_DAYS } from "@bideworth/domain/plans";
import {
  deleteSubscription,
  listSubscriptions,
  upsertSubscription,
} from "../../repositories/plans/subscriptionRepository.js";

export async function getSubscription({ database, clock }, { userId }) {
  return selectSubscription(await listSubscriptions(database, userId), clock.getNow());
}

function startUnpaidPlan({ database, clock }, { userId, source, plan, dayCount }) {
  const now = clock.getNow();
  const renewsAt = dayCount === undefined ? null : addMilliseconds(now, dayCount * DAY_MS);
  return upsertSubscription(database, {
    userId,
    source,
    plan,
    status: "active",
    renewsAt,
    changedAt: now,
  });
}

export async function startTrial(dependencies, { userId }) {
  await startUnpaidPlan(dependencies, {
    userId,
    source: "trial",
    plan: "starter",
    dayCount: TRIAL_DAYS,
  });
}

/**
 * Grants plan without payment, for dayCount days or with no end. The plan "none" removes the
 * grant. A purchased subscription is not changed.
 */
export async function grantPlan(dependencies, { userId, plan, dayCount }) {
  const source = "operator";
  if (plan === "none") await deleteSubscription(dependencies.database, { userId, source });
  else await startUnpaidPlan(dependencies, { userId, source, plan, dayCount });
}
