import assert from "node:assert/strict";
import { test } from "node:test";
import { getPurchaseKind, getSalesChannel, getYearlySavingPercent } from "./checkout.js";

const SELECTION = { plan: "starter", period: "monthly" };
const SUBSCRIPTION = { ...SELECTION, source: "web", status: "active" };

for (const [changes, expectedKind] of [
  [{}, "current"],
  [{ source: "trial" }, "subscribe"],
  [{ status: "expired" }, "subscribe"],
  [{ plan: "expert" }, "switch"],
  [{ period: "yearly" }, "switchPeriod"],
]) {
  test(`getPurchaseKind returns ${expectedKind} for ${JSON.stringify(changes)}`, () => {
    assert.equal(getPurchaseKind({ ...SUBSCRIPTION, ...changes }, SELECTION), expectedKind);
  });
}

for (const [changes, hasCheckout, expectedChannel] of [
  [{}, true, "checkout"],
  [{}, false, "support"],
  [{ source: "operator" }, true, "support"],
  [{ source: "app_store" }, true, "app_store"],
  [{ source: "app_store", status: "expired" }, true, "checkout"],
]) {
  test(`getSalesChannel returns ${expectedChannel} for ${JSON.stringify({ ...changes, hasCheckout })}`, () => {
    assert.equal(
      getSalesChannel({ ...SUBSCRIPTION, ...changes }, { hasCheckout }),
      expectedChannel,
    );
  });
}

test("getYearlySavingPercent rounds down", () => {
  assert.equal(getYearlySavingPercent({ monthly: "10", yearly: "100" }), 16);
});
