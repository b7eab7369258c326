import { normalizeSearchText } from "@bideworth/domain/text";
import { distance } from "fastest-levenshtein";
import { isSpellingOf } from "../spelling.js";
import { FILLER_WORDS, KNOWN_WORDS, QUALIFIER_PATTERN, splitWords } from "./vocabulary.js";

const MIN_LONG_WORD_LENGTH = 7;
// A shorter word is corrected only to one of these, so that "Costa" never becomes "cost".
const KEYWORDS = splitWords(`what many much have worth balance balances account accounts money spend
  spent spending payments charges unexpected unusual suspicious subscriptions transactions days nights
  left remaining limit resident residency residence schengen allowance rules checkup issues attention
  country countries savings mortgage travel stay month months year week weeks last this next since
  until from between yesterday tomorrow january february march april june july august september
  october november december`);
const QUANTIFIERS = splitWords("many much");
// Real words that are one edit from a keyword.
const UNCORRECTED_WORDS = new Set(
  splitWords(
    "send sent least years mar saving residents stays rates roles match wee form man speed",
  ),
);

const NUMBER_WORDS = splitWords("one two three four five six seven eight nine ten eleven twelve");
const NUMBER_PATTERN = new RegExp(
  `\\b(${NUMBER_WORDS.join("|")})[ -](?=(more |extra )?(day|night|week|month|year))`,
  "g",
);

// Phrases that add nothing to a question, although their words alone might.
const IDIOMS = [
  "good (morning|afternoon|evening)|(best|kind) regards|in advance|cheers|mate|lol",
  "be so kind as|when you (get|have) a (sec|second|minute|moment|chance)|quick one",
  "(run|walk|talk|take) me through|by the way|btw|out of (interest|curiosity)|to my name",
  "these days|as of now|at present|(so|thus) far|(?<!(year|month) )to date|(?<!(at|an|the) )atm",
];
const IDIOM_PATTERN = new RegExp(`\\b(${IDIOMS.join("|")})\\b`, "g");
// After one of these, an unknown word is a place, a subject or a condition.
const QUALIFYING_POSITION_PATTERN =
  /\b(in|at|on|of|for|from|with|has|is|was|are|does|did|can|if|if i)( (the|my|a|an|our))?$/;

const EXPANSIONS = new Map(
  Object.entries({
    whats: "what is",
    wats: "what is",
    hows: "how is",
    wheres: "where is",
    hw: "how",
    hwo: "how",
    teh: "the",
    pls: "please",
    plz: "please",
    thx: "thanks",
    rn: "now",
    yr: "year",
    mth: "month",
    wk: "week",
    wks: "weeks",
    acct: "account",
    acc: "account",
    bal: "balance",
    networth: "net worth",
    spended: "spent",
    payed: "paid",
    til: "until",
    till: "until",
    thru: "through",
    wanna: "want to",
    gonna: "going to",
  }),
);

function findLongWord(word) {
  if (word.length < MIN_LONG_WORD_LENGTH) return undefined;
  return [...KNOWN_WORDS].find(
    (knownWord) => knownWord[0] === word[0] && distance(word, knownWord) === 1,
  );
}

function correctWord(word, previousWord) {
  if (EXPANSIONS.has(word)) return EXPANSIONS.get(word);
  const isKnown = KNOWN_WORDS.has(word) || UNCORRECTED_WORDS.has(word) || KEYWORDS.includes(word);
  if (isKnown || previousWord === "at") return word;
  // After "how", even a changed letter in so short a word is a typo.
  const quantifier =
    previousWord === "how" && QUANTIFIERS.find((candidate) => distance(word, candidate) === 1);
  if (quantifier) return quantifier;
  return KEYWORDS.find((keyword) => isSpellingOf(word, keyword)) ?? findLongWord(word) ?? word;
}

/** Makes one word of "what's", "U.K." and "M & S", so that no lone letter is read as filler. */
function joinAbbreviations(text) {
  return text
    .replace(/(?<= )['’‘](?=\d\d\b)/g, "20")
    .replace(/\b(what|where|how|we)['’]ve\b/g, "$1 have")
    .replace(/\bwe['’]re\b/g, "we are")
    .replace(/['’`]/g, "")
    .replace(/\b([b-z]) ?(?:&| and ) ?([b-hj-z])\b/g, "$1&$2")
    .replace(/(?<!\b[a-z]{1,2})&|&(?![a-z]\b)/g, " ")
    .replace(/\b(?:[a-z]\.){2,}[a-z]?/g, (initials) => initials.replaceAll(".", ""));
}

function replacePhrases(text) {
  return text
    .replace(/(?<!(tell|show|give|let|cost) )\bus\b/g, "usa")
    .replace(NUMBER_PATTERN, (_, word) => `${NUMBER_WORDS.indexOf(word) + 1} `)
    .replace(IDIOM_PATTERN, "")
    .replace(/\bsince (the )?new year\b/g, "this year")
    .replace(/\bto.do list\b/g, "tasks")
    .replace(/\ball together\b/g, "altogether")
    .replace(/\ba fortnight\b/g, "2 weeks");
}

/** Separators survive only between digits, where they are part of a date. */
function removePunctuation(text) {
  return text
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, "")
    .replace(/(?<=\d) ?[–—] ?(?=\d)/g, "-")
    .replace(/[–—]| - |(?<=[a-z])-(?=\d)/g, " to ")
    .replace(/\p{Sc}/gu, " $& ")
    .replace(/[^\p{L}\p{N}\p{Sc}&./-]|(?<!\d)[./-]|[./-](?!\d)/gu, " ");
}

/** Returns text in lower case, without accents or punctuation, and with keywords corrected. */
export function normalizeQuestion(text) {
  const plainText = removePunctuation(replacePhrases(joinAbbreviations(normalizeSearchText(text))));
  return splitWords(plainText)
    .map((word, index, words) => correctWord(word, words[index - 1]))
    .join(" ");
}

/** Returns the words of text that are neither filler nor in `vocabulary`. */
export function listUnknownWords(text, vocabulary) {
  return splitWords(text).filter((word) => !FILLER_WORDS.has(word) && !vocabulary.includes(word));
}

/**
 * Like listUnknownWords, but allows an introduction such as "im curious about". That ends before
 * the first word of `vocabulary`, and has no word that could qualify the question.
 */
export function listBlockingWords(text, vocabulary) {
  const words = splitWords(text);
  const unknownWords = listUnknownWords(text, vocabulary);
  const topicIndex = words.findIndex((word) => vocabulary.includes(word));
  return words.filter(
    (word, index) =>
      unknownWords.includes(word) &&
      (index >= topicIndex - 1 ||
        QUALIFIER_PATTERN.test(word) ||
        QUALIFYING_POSITION_PATTERN.test(words.slice(0, index).join(" "))),
  );
}
