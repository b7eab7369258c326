import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getAssistantQuota,
  getRequiredPlan,
  listPlanFeatures,
  PAID_PLANS,
} from "./entitlements.js";

for (const [feature, expectedPlan] of [
  ["money", "starter"],
  ["residency", "starter"],
  ["assistant", "advanced"],
  ["vault", "advanced"],
  ["advisor", "expert"],
]) {
  test(`${feature} starts at ${expectedPlan}`, () => {
    assert.equal(getRequiredPlan(feature), expectedPlan);
  });
}

test("a member with no plan has no paid feature", () => {
  assert.deepEqual(listPlanFeatures("none"), []);
});

test("the assistant quota is 0, 50 and unlimited", () => {
  assert.deepEqual(PAID_PLANS.map(getAssistantQuota), [0, 50, null]);
});
