import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { CHECKOUT_RETURN_URL, getPurchaseKind } from "@bideworth/domain/plans";
import {
  fetchPlanCatalog,
  fetchSubscription,
  requestBillingPortal,
  requestCheckout,
} from "../services/planService";
import { browser } from "./browser";

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const CONFIRMATION_TIMEOUT_MS = 30 * SECOND_MS;

/** Returns the subscription if the server has recorded the purchase of selection, or null. */
async function fetchPurchase(selection) {
  const subscription = await fetchSubscription();
  return getPurchaseKind(subscription, selection) === "current" ? subscription : null;
}

/** The website's webhook can reach the server after the browser has returned to the app. */
async function waitForPurchase(selection) {
  const deadlineMs = Date.now() + CONFIRMATION_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    // The user has paid, so a failed request must not surface as an invitation to try again.
    const subscription = await fetchPurchase(selection).catch(() => null);
    if (subscription) return subscription;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new AppError(
    "purchase_timeout",
    `plan "${selection.plan}" was not recorded within CONFIRMATION_TIMEOUT_MS ${CONFIRMATION_TIMEOUT_MS}`,
  );
}

export const billing = {
  getPlans: fetchPlanCatalog,
  getStatus: fetchSubscription,

  /** Purchases belong to the account and not to the phone, so restoring reads the server's record. */
  restore: fetchSubscription,

  /** Resolves with the new subscription, or null if the user left the checkout without paying. */
  async purchase(plan, period) {
    const { url } = await requestCheckout(plan, period);
    const returnUrl = await browser.openAuthSession(url, CHECKOUT_RETURN_URL);
    const result = returnUrl && new URL(returnUrl).searchParams.get("result");
    if (result === "refused")
      throw new AppError("purchase_refused", `The checkout refused payment for plan "${plan}"`);
    return result === "paid" ? waitForPurchase({ plan, period }) : fetchPurchase({ plan, period });
  },

  /** Opens the website's page for changing the payment method or cancelling. */
  async openPortal() {
    const { url } = await requestBillingPortal();
    await browser.openAuthSession(url, CHECKOUT_RETURN_URL);
  },
};
