// subscription: { plan, period, source, status, renewsAt, willRenew }. renewsAt is the end of the
// current period, or null for a grant with no end. source is trial, web, app_store or operator.
import { addMilliseconds, DAY_MS } from "../calendar/index.js";
import { PAID_PLANS } from "./entitlements.js";

export const BILLING_PERIODS = ["monthly", "yearly"];
export const SUBSCRIPTION_STATUSES = ["active", "grace", "expired"];
export const TRIAL_DAYS = 14;
const GRACE_DAYS = 14;
export const ENDING_NOTICE_MS = 3 * DAY_MS;

const NO_SUBSCRIPTION = {
  plan: "none",
  period: null,
  source: null,
  status: "expired",
  renewsAt: null,
  willRenew: false,
};

/** A renewal that is due and not reported as paid keeps access until this instant. */
export function getGraceEnd({ renewsAt }) {
  return addMilliseconds(new Date(renewsAt), GRACE_DAYS * DAY_MS);
}

function getCurrentStatus({ status, renewsAt, willRenew }, now) {
  if (status === "expired" || renewsAt === null || now < renewsAt) return status;
  const isPaymentDue = willRenew || status === "grace";
  return isPaymentDue && now < getGraceEnd({ renewsAt }) ? "grace" : "expired";
}

/** Returns subscription with its status at `now`, and `activePlan`, which decides access. */
export function resolveSubscription(subscription, now) {
  const status = getCurrentStatus(subscription, now);
  return { ...subscription, status, activePlan: status === "expired" ? "none" : subscription.plan };
}

/** Resolves subscriptions and returns the one that gives the most access. The first wins a tie. */
export function selectSubscription(subscriptions, now) {
  const getRank = ({ activePlan }) => PAID_PLANS.indexOf(activePlan);
  return [...subscriptions, NO_SUBSCRIPTION]
    .map((subscription) => resolveSubscription(subscription, now))
    .reduce((best, candidate) => (getRank(candidate) > getRank(best) ? candidate : best));
}

/** Returns true when a resolved subscription has ended, is unpaid, or ends within ENDING_NOTICE_MS. */
export function needsPlanReminder({ status, renewsAt, willRenew }, nowMs) {
  if (status !== "active") return true;
  return !willRenew && renewsAt !== null && new Date(renewsAt) - nowMs <= ENDING_NOTICE_MS;
}
