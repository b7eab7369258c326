import { AppError } from "@bideworth/domain/errors";
import { getRequiredPlan, includesFeature } from "@bideworth/domain/plans";
import { getSubscription } from "./subscriptionService.js";

/** Returns the plan that decides the user's access now, or "none". */
export async function getActivePlan(dependencies, { userId }) {
  const { activePlan } = await getSubscription(dependencies, { userId });
  return activePlan;
}

export async function hasFeature(dependencies, { userId, feature }) {
  return includesFeature(await getActivePlan(dependencies, { userId }), feature);
}

export async function assertFeature(dependencies, { userId, feature }) {
  if (await hasFeature(dependencies, { userId, feature })) return;
  const requiredPlan = getRequiredPlan(feature);
  throw new AppError("plan_required", `feature "${feature}" requires plan "${requiredPlan}"`, {
    feature,
    requiredPlan,
  });
}
