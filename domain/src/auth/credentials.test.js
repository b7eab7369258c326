import assert from "node:assert/strict";
import { test } from "node:test";
import { checkPasswordRules, emailSchema, passwordSchema } from "./credentials.js";

function listUnmetRules(password) {
  return checkPasswordRules(password)
    .filter(({ isMet }) => !isMet)
    .map(({ rule }) => rule);
}

test('checkPasswordRules reports length, upper case and digit unmet for "abc"', () => {
  assert.deepEqual(listUnmetRules("abc"), ["length", "upperCase", "digit"]);
});

test("checkPasswordRules accepts letters outside ASCII", () => {
  assert.deepEqual(listUnmetRules("Ñandú12345"), []);
});

test("emailSchema trims and lower-cases an address", () => {
  assert.equal(emailSchema.parse(" Alex@Example.com "), "alex@example.com");
});

test("passwordSchema gives composed and decomposed accents the same value", () => {
  assert.equal(passwordSchema.parse("e\u0301"), passwordSchema.parse("\u00e9"));
});
