import assert from "node:assert/strict";
import { test } from "node:test";
import { formatRecoveryCode, twoStepCodeSchema } from "./twoStepCode.js";

test("twoStepCodeSchema accepts an authenticator code with a space", () => {
  assert.equal(twoStepCodeSchema.parse("012 345"), "012345");
});

test("twoStepCodeSchema accepts a formatted recovery code in lower case", () => {
  const text = formatRecoveryCode("7K2MQ9XWAB").toLowerCase();
  assert.equal(twoStepCodeSchema.parse(text), "7K2MQ9XWAB");
});

test("twoStepCodeSchema reads O, I and l as digits", () => {
  assert.equal(twoStepCodeSchema.parse("OIl23-ABCDE"), "01123ABCDE");
});

test("twoStepCodeSchema rejects an incomplete recovery code", () => {
  assert.equal(twoStepCodeSchema.safeParse("7K2MQ-9XWA").success, false);
});
