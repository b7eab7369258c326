import { normalizeSearchText } from "../text/index.js";

const MAX_MERCHANT_KEY_LENGTH = 100;

const PAYMENT_PREFIX_PATTERN =
  /^(?:(?:card payment to|direct debit(?: to)?|compra en|pos) |(?:paypal|sq|sumup|zettle|crv)[ _]*\*)/;
const PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~]+/;
// References, store numbers and dates. A name such as "O2" or "N26" has too few digits to match.
const REFERENCE_PATTERN = /^\d+$|\d\D*\d\D*\d/;
const IGNORED_WORDS = new Set("www com co uk ltd limited plc inc llc gmbh sa sl bv ag".split(" "));

/** Returns the same key for every spelling of a merchant: "PAYPAL *NETFLIX.COM 4029" is "netflix". */
export function getMerchantKey(merchant) {
  const name = normalizeSearchText(merchant).slice(0, MAX_MERCHANT_KEY_LENGTH);
  const words = name
    .replace(PAYMENT_PREFIX_PATTERN, "")
    .replace(/['\u2019]/g, "")
    .split(PUNCTUATION_PATTERN)
    .filter((word) => word !== "" && !REFERENCE_PATTERN.test(word) && !IGNORED_WORDS.has(word));
  return words.join(" ") || name;
}
