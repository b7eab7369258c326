import assert from "node:assert/strict";
import { test } from "node:test";
import { getMerchantKey } from "./transactionText.js";

for (const [merchant, expectedKey] of [
  ["PAYPAL *NETFLIX.COM 4029357733", "netflix"],
  ["Card payment to Sainsbury’s #0412 12/09", "sainsburys"],
  ["CAFFÈ  NERO LTD", "caffe nero"],
  ["Spotify P2F8A91C3", "spotify"],
  ["N26", "n26"],
  ["東京メトロ", "東京メトロ"],
  ["365", "365"],
]) {
  test(`getMerchantKey reads "${merchant}" as "${expectedKey}"`, () => {
    assert.equal(getMerchantKey(merchant), expectedKey);
  });
}
