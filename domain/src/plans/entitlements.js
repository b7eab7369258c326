/** From the cheapest to the most expensive. */
export const PAID_PLANS = ["starter", "advanced", "expert"];

// assistantQuota is the number of questions per month; null is unlimited.
const ENTITLEMENTS = {
  none: { features: [], assistantQuota: 0 },
  starter: { features: ["money", "residency"], assistantQuota: 0 },
  advanced: { features: ["money", "residency", "assistant", "vault"], assistantQuota: 50 },
  expert: {
    features: ["money", "residency", "assistant", "vault", "advisor"],
    assistantQuota: null,
  },
};

export function listPlanFeatures(plan) {
  return ENTITLEMENTS[plan].features;
}

export function includesFeature(plan, feature) {
  return listPlanFeatures(plan).includes(feature);
}

/** Returns the cheapest plan that includes feature. */
export function getRequiredPlan(feature) {
  return PAID_PLANS.find((plan) => includesFeature(plan, feature));
}

/** Returns the number of questions per month, or null when it is unlimited. */
export function getAssistantQuota(plan) {
  return ENTITLEMENTS[plan].assistantQuota;
}
