import { addMilliseconds, HOUR_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import {
  CHECKOUT_RETURN_URL,
  isManagedElsewhere,
  PAID_PLANS,
  resolveSubscription,
} from "@bideworth/domain/plans";
import { PLAN_PRICES } from "../../config/planPrices.js";
import { listSubscriptions } from "../../repositories/plans/subscriptionRepository.js";
import { createCheckoutReference } from "./billingSignatures.js";

const REFERENCE_LIFETIME_MS = HOUR_MS;

export function getPlanCatalog({ config }) {
  return {
    plans: PAID_PLANS.map((plan) => ({ plan, prices: PLAN_PRICES[plan] })),
    hasCheckout: Boolean(config.billingCheckoutUrl),
  };
}

/** Returns the website's address for buying plan and period or, without them, for managing the plan. */
export async function createCheckoutUrl({ config, database, clock }, { userId, plan, period }) {
  if (!config.billingCheckoutUrl)
    throw new AppError("checkout_unavailable", "BILLING_CHECKOUT_URL is not set");

  const now = clock.getNow();
  const subscriptions = await listSubscriptions(database, userId);
  if (subscriptions.some((stored) => isManagedElsewhere(resolveSubscription(stored, now))))
    throw new AppError("plan_managed_elsewhere", `userId ${userId} is billed by an app store`);

  const reference = createCheckoutReference(config.billingSecret, {
    userId,
    plan,
    period,
    returnUrl: CHECKOUT_RETURN_URL,
    expiresAt: addMilliseconds(now, REFERENCE_LIFETIME_MS),
  });
  const url = new URL(config.billingCheckoutUrl);
  url.searchParams.set("reference", reference);
  return url.href;
}
