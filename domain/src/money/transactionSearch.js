import { normalizeSearchText } from "../text/index.js";
import { isCurrencyCode } from "./currencies.js";
import { parseAmountRange } from "./parseAmount.js";

const MAX_SEARCH_TEXT_LENGTH = 500;

// Unicode does not decompose these letters into a base letter and an accent.
const PLAIN_SPELLINGS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ħ: "h", ı: "i" };

/** Apostrophes go too, because a phone types ’ where a bank writes ' or nothing. */
function normalizeTransactionText(text) {
  return normalizeSearchText(text)
    .replace(/['\u2018\u2019]/g, "")
    .replace(/[^ -~]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** Returns the normalized text that a search of the transaction reads. */
export function getSearchText({ merchant, description }) {
  const text = merchant === description ? merchant : `${merchant} ${description}`;
  return normalizeTransactionText(text).slice(0, MAX_SEARCH_TEXT_LENGTH);
}

/**
 * Returns `{ words, amountRange, nameWords }`. A transaction matches when its search text contains
 * all of `words`, or when its amount is in amountRange and its text contains all of nameWords.
 * "tesco 12.50" and "12,50 EUR" match in the second way.
 */
export function parseTransactionSearch(query) {
  const words = normalizeTransactionText(query).split(" ").filter(Boolean);
  const hasLetter = (word) => /\p{L}/u.test(word);
  return {
    words,
    amountRange: parseAmountRange(words.filter((word) => !hasLetter(word)).join(" ")),
    nameWords: words.filter((word) => hasLetter(word) && !isCurrencyCode(word.toUpperCase())),
  };
}
