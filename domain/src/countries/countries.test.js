import assert from "node:assert/strict";
import { test } from "node:test";
import { isCountryCode, searchCountries } from "./countries.js";

const SEARCH_CASES = {
  " spain ": "ES",
  espana: "ES",
  uk: "GB",
  USA: "US",
  turkey: "TR",
  dubai: "AE",
  ireland: "IE",
};

for (const [query, expectedCode] of Object.entries(SEARCH_CASES)) {
  test(`searchCountries ranks ${expectedCode} first for "${query}"`, () => {
    assert.equal(searchCountries(query)[0], expectedCode);
  });
}

test("isCountryCode rejects an Object.prototype key", () => {
  assert.equal(isCountryCode("constructor"), false);
});
