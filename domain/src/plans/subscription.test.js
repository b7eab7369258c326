import assert from "node:assert/strict";
import { test } from "node:test";
import { addMilliseconds, DAY_MS } from "../calendar/index.js";
import { needsPlanReminder, resolveSubscription, selectSubscription } from "./subscription.js";

const RENEWS_AT = new Date("2026-11-01T00:00:00Z");
const PAID = {
  plan: "advanced",
  source: "web",
  status: "active",
  renewsAt: RENEWS_AT,
  willRenew: true,
};
const TRIAL = { ...PAID, plan: "starter", source: "trial", willRenew: false };
const BEFORE_RENEWAL = addMilliseconds(RENEWS_AT, -1);

for (const [description, subscription, offsetMs, expectedStatus] of [
  ["a trial just before its end", TRIAL, -1, "active"],
  ["a trial at its end", TRIAL, 0, "expired"],
  ["a cancelled plan at its end", { ...PAID, willRenew: false }, 0, "expired"],
  ["an unreported renewal", PAID, 0, "grace"],
  ["an unreported renewal just under 14 days late", PAID, 14 * DAY_MS - 1, "grace"],
  ["an unreported renewal 14 days late", PAID, 14 * DAY_MS, "expired"],
  ["a reported grace period after 14 days", { ...PAID, status: "grace" }, 14 * DAY_MS, "expired"],
  ["a refunded plan before its end", { ...PAID, status: "expired" }, -DAY_MS, "expired"],
  ["a grant with no end", { ...TRIAL, renewsAt: null }, 999 * DAY_MS, "active"],
]) {
  test(`${description} has status ${expectedStatus}`, () => {
    const now = addMilliseconds(RENEWS_AT, offsetMs);
    assert.equal(resolveSubscription(subscription, now).status, expectedStatus);
  });
}

test("grace keeps access", () => {
  assert.equal(resolveSubscription(PAID, RENEWS_AT).activePlan, "advanced");
});

test("selectSubscription returns no plan for no subscriptions", () => {
  assert.equal(selectSubscription([], RENEWS_AT).activePlan, "none");
});

test("selectSubscription prefers the larger plan", () => {
  assert.equal(selectSubscription([TRIAL, PAID], BEFORE_RENEWAL).activePlan, "advanced");
});

test("selectSubscription ignores a larger plan that has expired", () => {
  const subscriptions = [{ ...PAID, status: "expired" }, TRIAL];
  assert.equal(selectSubscription(subscriptions, BEFORE_RENEWAL).activePlan, "starter");
});

test("a trial needs a reminder from 3 days before its end", () => {
  assert.equal(needsPlanReminder(TRIAL, RENEWS_AT - 3 * DAY_MS - 1), false);
  assert.equal(needsPlanReminder(TRIAL, RENEWS_AT - 3 * DAY_MS), true);
});

test("a plan that will renew needs no reminder", () => {
  assert.equal(needsPlanReminder(PAID, RENEWS_AT - 1), false);
});
