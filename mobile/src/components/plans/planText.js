import { getAssistantQuota, listPlanFeatures, PAID_PLANS } from "@bideworth/domain/plans";

/** Returns text such as "Expert, yearly", "Starter trial" or "No plan". */
export function getSubscriptionLabel(t, { activePlan, period, source }) {
  const plan = t(`plans.names.${activePlan}`);
  const labelKey = source === "trial" ? "trial" : period;
  return activePlan !== "none" && labelKey ? t(`plans.labels.${labelKey}`, { plan }) : plan;
}

function listFeatureTexts(t, plan) {
  const quota = getAssistantQuota(plan);
  return listPlanFeatures(plan).map((feature) =>
    feature === "assistant" && quota === null
      ? t("plans.features.unlimitedAssistant")
      : t(`plans.features.${feature}`, { quota }),
  );
}

/** Describes what plan adds to the next cheaper one, from the entitlement table. */
export function listPlanHighlights(t, plan) {
  const cheaperPlan = PAID_PLANS[PAID_PLANS.indexOf(plan) - 1];
  if (!cheaperPlan) return listFeatureTexts(t, plan);
  const inheritedTexts = listFeatureTexts(t, cheaperPlan);
  return [
    t("plans.features.everythingIn", { plan: t(`plans.names.${cheaperPlan}`) }),
    ...listFeatureTexts(t, plan).filter((text) => !inheritedTexts.includes(text)),
  ];
}
