import assert from "node:assert/strict";
import { test } from "node:test";
import { isLockDue } from "./appLock.js";

test("isLockDue returns false just under 60 seconds", () => {
  assert.equal(isLockDue({ backgroundedAtMs: 1000, nowMs: 60999 }), false);
});

test("isLockDue returns true at 60 seconds", () => {
  assert.equal(isLockDue({ backgroundedAtMs: 1000, nowMs: 61000 }), true);
});

test("isLockDue returns true when the clock was set back", () => {
  assert.equal(isLockDue({ backgroundedAtMs: 1000, nowMs: 999 }), true);
});
