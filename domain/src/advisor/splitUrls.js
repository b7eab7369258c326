// Punctuation at the end of an address belongs to the sentence.
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)'’”])/i;

/** Splits text into `[{ text, isUrl }]`. Only HTTP(S) addresses count as URLs. */
export function splitUrls(text) {
  return text
    .split(URL_PATTERN)
    .filter(Boolean)
    .map((segment) => ({ text: segment, isUrl: URL_PATTERN.test(segment) }));
}
