import assert from "node:assert/strict";
import { test } from "node:test";
import { createEcbRateSource } from "./ecbRateSource.js";

function fetchRatesFrom(text, contentType = "text/xml") {
  const exchangeRatesUrl = `data:${contentType},${encodeURIComponent(text)}`;
  return createEcbRateSource({ exchangeRatesUrl }).fetchLatestRates();
}

test("fetchLatestRates returns the newest date's rates as decimal strings", async () => {
  const rates = await fetchRatesFrom(`<gesmes:Envelope><Cube>
    <Cube time="2026-03-05"><Cube currency="GBP" rate="0.81"/></Cube>
    <Cube time="2026-03-06"><Cube currency="GBP" rate="0.83300"/></Cube>
  </Cube></gesmes:Envelope>`);
  assert.deepEqual(rates, [{ currency: "GBP", ratePerEuro: "0.83300", rateDate: "2026-03-06" }]);
});

test("fetchLatestRates rejects a page that is not the feed", async () => {
  await assert.rejects(fetchRatesFrom("<html>Maintenance</html>"), { name: "ZodError" });
});

test("fetchLatestRates reads the daily CSV", async () => {
  const rates = await fetchRatesFrom("Date, GBP, \n6 March 2026, 0.83300, \n", "text/csv");
  assert.deepEqual(rates, [{ currency: "GBP", ratePerEuro: "0.83300", rateDate: "2026-03-06" }]);
});
