// subscription: { plan, period, source, status, renewsAt, willRenew }. renewsAt is the end of the
// current period, or null for a grant with no end. source is trial, web, app_store or operator.
import { DAY_MS } from "../calendar/index.js";
import { PAID_PLANS } from "./entitlements.js";

export const BILLING_PERIODS = ["monthly", "yearly"];
export const SUBSCRIPTION_STATUSES = ["active", "grace", "expired"];
export const TRIAL_DAYS = 14;
export const GRACE_DAYS = 14;

const NO_SUBSCRIPTION = {
  plan: "none",
  period: null,
  source: null,
  status: "expired",
  renewsAt: null,
  willRenew: false,
};

/** A renewal that is due and not reported as paid keeps access for GRACE_DAYS. */
function getCurrentStatus({ status, renewsAt, willRenew }, now) {
  if (status === "expired" || renewsAt === null || now < renewsAt) return status;
  const isPaymentDue = willRenew || status === "grace";
  return isPaymentDue && now - renewsAt < GRACE_DAYS * DAY_MS ? "grace" : "expired";
}

function resolveSubscription(subscription, now) {
  const status = getCurrentStatus(subscription, now);
  return { ...subscription, status, activePlan: status === "expired" ? "none" : subscription.plan };
}

/**
 * Returns the subscription that gives the most access at `now`, with its current status and
 * `activePlan`. subscriptions holds one per source, newest first, and the newest wins a tie.
 */
export function selectSubscription(subscriptions, now) {
  const getRank = ({ activePlan }) => PAID_PLANS.indexOf(activePlan);
  return [...subscriptions, NO_SUBSCRIPTION]
    .map((subscription) => resolveSubscription(subscription, now))
    .reduce((best, candidate) => (getRank(candidate) > getRank(best) ? candidate : best));
}

/** Returns true when an app store bills the subscription, so a web checkout would charge twice. */
export function isManagedElsewhere({ source, status }) {
  return source === "app_store" && status !== "expired";
}
