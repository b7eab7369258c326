import Big from "big.js";

const MONTHS_PER_YEAR = 12;

/** The address at which the checkout page returns to the app. */
export const CHECKOUT_RETURN_URL = "bideworth://checkout";

/** Returns what paying yearly saves over paying monthly, in percent, rounded down. */
export function getYearlySavingPercent({ monthly, yearly }) {
  const monthlyTotal = Big(monthly).times(MONTHS_PER_YEAR);
  return monthlyTotal.minus(yearly).times(100).div(monthlyTotal).round(0, Big.roundDown).toNumber();
}

/** Returns true when an app store bills the subscription, so a web checkout would charge twice. */
export function isManagedElsewhere({ source, status }) {
  return source === "app_store" && status !== "expired";
}

export function isBilledByWebsite({ source, status }) {
  return source === "web" && status !== "expired";
}

/** A trial or a grant has no period, so it matches both. */
export function isCurrentPlan(subscription, { plan, period }) {
  return subscription.activePlan === plan && (subscription.period ?? period) === period;
}

/**
 * Returns what choosing plan and period means for the current subscription: "current",
 * "subscribe", "switch" or "switchPeriod".
 */
export function getPurchaseKind(subscription, { plan, period }) {
  if (subscription.status === "expired" || subscription.source === "trial") return "subscribe";
  if (subscription.plan !== plan) return "switch";
  return subscription.period === null || subscription.period === period
    ? "current"
    : "switchPeriod";
}

/** Returns where the member changes plan: "checkout", "app_store" or "support". */
export function getSalesChannel(subscription, { hasCheckout }) {
  if (isManagedElsewhere(subscription)) return "app_store";
  const isGranted = subscription.source === "operator" && subscription.status !== "expired";
  return hasCheckout && !isGranted ? "checkout" : "support";
}
