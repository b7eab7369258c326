import { splitWords } from "./vocabulary.js";

function getWordSource(word) {
  if (word === "...") return "(?: \\S+)*";
  return ` (?:${word.replaceAll("/", "|").replaceAll("*", "\\S*")})`;
}

/**
 * Returns a function that tests whether normalized text contains one of the comma-separated
 * `phrases`. In a phrase, "a/b" is either word, "*" is any characters of one word, and "..." is any
 * number of words.
 */
export function createPhraseMatcher(phrases) {
  const sources = phrases
    .split(",")
    .map((phrase) => splitWords(phrase).map(getWordSource).join(""));
  const pattern = new RegExp(`(?:${sources.join("|")}) `);
  return (text) => pattern.test(` ${text} `);
}
