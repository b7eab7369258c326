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

for (const [description, text] of Object.entries({
  "spaces and capitals": " Alex@Example.com\u00A0\n",
  "direction marks": "\u202Aalex@example.com\u202C",
  "full-width characters": "ａlex＠example.com",
  "a display name": "Alex Morgan <alex@example.com>",
  "a mailto scheme": "mailto:alex@example.com",
})) {
  test(`emailSchema reads an address with ${description}`, () => {
    assert.equal(emailSchema.parse(text), "alex@example.com");
  });
}

test("emailSchema reads a typographic apostrophe as a plain one", () => {
  assert.equal(emailSchema.parse("o’brien@example.com"), "o'brien@example.com");
});

test("emailSchema rejects a list of two addresses", () => {
  const text = "Alex <alex@example.com>, Sam <sam@example.com>";
  assert.equal(emailSchema.safeParse(text).success, false);
});

test("passwordSchema gives composed and decomposed accents the same value", () => {
  assert.equal(passwordSchema.parse("e\u0301"), passwordSchema.parse("\u00e9"));
});

test("passwordSchema does not normalize over-long text", (context) => {
  const normalizeMock = context.mock.method(String.prototype, "normalize");
  passwordSchema.safeParse("a".repeat(1000));
  assert.equal(normalizeMock.mock.callCount(), 0);
});
