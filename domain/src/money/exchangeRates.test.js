import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addCustomRates,
  findRatePerEuro,
  getOldestRateDate,
  isPlausibleRateChange,
  isRateStale,
  listMissingRates,
} from "./exchangeRates.js";

const PREVIOUS_RATE = { ratePerEuro: "160", rateDate: "2026-03-02" };

test("findRatePerEuro derives AED from its USD peg", () => {
  assert.equal(findRatePerEuro({ USD: "1.1" }, "AED"), "4.03975");
});

test("findRatePerEuro returns null for a peg whose anchor has no rate", () => {
  assert.equal(findRatePerEuro({}, "AED"), null);
});

test("addCustomRates prefers a reference rate to a custom rate", () => {
  const customRate = { currency: "USD", anchorCurrency: "EUR", unitsPerAnchor: "2" };
  assert.equal(addCustomRates({ USD: "1.1" }, [customRate]).USD, "1.1");
});

test("listMissingRates asks for the base currency when it has no rate", () => {
  const missingRates = listMissingRates({
    currencies: ["EGP", "USD"],
    baseCurrency: "EGP",
    rates: { USD: "1.1" },
  });
  assert.deepEqual(missingRates, [{ currency: "EGP", anchorCurrency: "USD" }]);
});

test("isRateStale returns false at 3 days", () => {
  assert.equal(isRateStale("2026-03-06", "2026-03-09"), false);
});

test("isRateStale returns true at 4 days", () => {
  assert.equal(isRateStale("2026-03-06", "2026-03-10"), true);
});

test("isPlausibleRateChange rejects a hundredfold change overnight", () => {
  assert.equal(
    isPlausibleRateChange(PREVIOUS_RATE, { ratePerEuro: "1.60", rateDate: "2026-03-03" }),
    false,
  );
});

test("isPlausibleRateChange accepts a large change that lasts over a week", () => {
  assert.equal(
    isPlausibleRateChange(PREVIOUS_RATE, { ratePerEuro: "400", rateDate: "2026-03-10" }),
    true,
  );
});

test("getOldestRateDate uses the anchor's date for a pegged currency", () => {
  const referenceRates = [
    { currency: "GBP", rateDate: "2026-03-09" },
    { currency: "USD", rateDate: "2026-03-02" },
    { currency: "JPY", rateDate: "2026-01-01" },
  ];
  assert.equal(getOldestRateDate(referenceRates, ["GBP", "AED"]), "2026-03-02");
});

test("getOldestRateDate returns null when pegs alone convert the currencies", () => {
  const referenceRates = [{ currency: "USD", rateDate: "2026-03-02" }];
  assert.equal(getOldestRateDate(referenceRates, ["AED", "USD"]), null);
});
