import { upsertSubscription } from "@bideworth/backend/src/repositories/plans/subscriptionRepository.js";
import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";

const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const REMAINING_TRIAL_DAYS = 2;

/**
 * Replaces the user's subscriptions, the trial included, with one. The plan "none" is an expired
 * Starter plan.
 */
export async function seedSubscription(
  { database, clock },
  { userId, plan, period = "yearly", status = "active", source = "web" },
) {
  const now = clock.getNow();
  const purchase = plan === "none" ? { plan: "starter", status: "expired" } : { plan, status };
  const isTrial = source === "trial";
  const activeDays = isTrial ? REMAINING_TRIAL_DAYS : PERIOD_DAYS[period];
  const remainingDays = purchase.status === "active" ? activeDays : 0;
  await database.query("DELETE FROM subscriptions WHERE user_id = $1", [userId]);
  await upsertSubscription(database, {
    ...purchase,
    userId,
    source,
    period: isTrial ? null : period,
    renewsAt: addMilliseconds(now, remainingDays * DAY_MS),
    willRenew: !isTrial && purchase.status !== "expired",
    changedAt: now,
  });
}
