import { normalizeSearchText } from "@bideworth/domain/text";

const MAX_LABEL_LENGTH = 200;
// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ł: "l", ø: "o", æ: "ae", ß: "ss", ı: "i", đ: "d", ð: "d" };

/** Returns the words of text in lower case, without accents, digits or punctuation. */
export function normalizeWords(text) {
  return normalizeSearchText(text.slice(0, MAX_LABEL_LENGTH).replace(/([a-z])([A-Z])/g, "$1 $2"))
    .replace(/[łøæßıđð]/g, (letter) => BASE_LETTERS[letter])
    .replace(/\P{L}+/gu, " ")
    .trim();
}

function joinTerms(terms) {
  return terms
    .split(",")
    .map((term) => normalizeSearchText(term).replaceAll("*", "[^ ]*"))
    .join("|");
}

// `terms` is a comma-separated list, in which * stands for the rest of a word. The patterns are
// for the output of normalizeWords.

export function createContainsPattern(terms) {
  return new RegExp(`(?:^| )(?:${joinTerms(terms)})(?: |$)`);
}

export function createEqualsPattern(terms) {
  return new RegExp(`^(?:${joinTerms(terms)})$`);
}

/** Matches a term alone or before a date, as in "closing balance as of 31 March". */
export function createLabelPattern(terms) {
  return new RegExp(`^(?:${joinTerms(terms)})(?:$| (?:as of|as at|on|au|al|am|per)\\b)`);
}
