import assert from "node:assert/strict";
import { test } from "node:test";
import { searchCountries } from "../../countries/index.js";
import { COUNTRY_RULES } from "../rules/countryRules.js";
import { explainResidencyRule } from "./explainRule.js";

test("every country with a rule has a named test and a source", () => {
  const unexplainedCodes = Object.keys(COUNTRY_RULES).filter((countryCode) => {
    const { testName, sources } = explainResidencyRule(countryCode);
    return !testName || sources.length === 0;
  });
  assert.deepEqual(unexplainedCodes, []);
});

test("every country's explanation says that it is not tax advice", () => {
  const disclaimers = new Set(
    searchCountries("").map((code) => explainResidencyRule(code).disclaimer.split(".")[0]),
  );
  assert.deepEqual([...disclaimers], ["This is not tax advice"]);
});

for (const countryCode of ["CH", "DE", "FR", "NL"]) {
  test(`${countryCode} says that a yearly count does not decide`, () => {
    assert.match(explainResidencyRule(countryCode).test, /A yearly count doesn’t decide/);
  });
}

test("a country without a rule says so", () => {
  assert.match(explainResidencyRule("JP").test, /We don’t have Japan’s own test/);
});

test("a French department is explained by France's rule", () => {
  assert.equal(explainResidencyRule("RE").title, "How France counts days");
});
