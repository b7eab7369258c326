import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { decryptJson, encryptJson } from "./encryption.js";

const key = randomBytes(32);

test("decryptJson inverts encryptJson", () => {
  assert.deepEqual(decryptJson(key, encryptJson(key, { token: "é" })), { token: "é" });
});

test("decryptJson throws with a different key", () => {
  assert.throws(() => decryptJson(randomBytes(32), encryptJson(key, {})), /unable to authenticate/);
});
