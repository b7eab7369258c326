// question: { text, today }, where text is normalized.
import { searchTaxGuide } from "../guide/index.js";
import { extractCountries } from "./countryNames.js";
import { extractDuration, extractPeriod } from "./periods.js";
import { createPhraseMatcher } from "./phrases.js";
import { SPENDING_WORDS } from "./vocabulary.js";
import { listUnknownWords } from "./words.js";

const MAX_NAME_WORD_COUNT = 2;

const mentionsPast = createPhraseMatcher("did/was/were/spent/last/past/since/much/183, have i");
const mentionsTravel = createPhraseMatcher(
  "trip/go/going/went/visit*/travel*/fly*/stay*/holiday/vacation, enough days",
);

/** Returns a condition that holds when a question has only filler and words of `vocabulary`. */
export function createVocabularyCondition(vocabulary) {
  return ({ text }) => listUnknownWords(text, vocabulary).length === 0;
}

export function hasCountry({ text }) {
  return extractCountries(text).countryCodes.length > 0;
}

/** Returns the words of a question other than filler, dates, lengths, countries and `vocabulary`. */
export function listTopicWords({ text, today }, vocabulary = []) {
  const { remainingText } = extractPeriod(extractDuration(text).remainingText, { today });
  return listUnknownWords(extractCountries(remainingText).remainingText, vocabulary);
}

/** Returns true for a country, or a word of travel, with dates or a length that is not in the past. */
export function describesTrip(question) {
  const { text, today } = question;
  if (mentionsPast(text.replace(/\bif i \w+/, ""))) return false;
  const { duration, remainingText } = extractDuration(text);
  const { period } = extractPeriod(remainingText, { today, isFuture: true });
  const hasDates =
    Boolean(period) && !["year", "taxYear"].includes(period.kind) && period.toDate !== today;
  if (!hasCountry(question)) {
    const isSchengenRule = /\b(90|180)\b/.test(text);
    return /\b(trip|stay|there)\b/.test(text) && Boolean(hasDates || duration) && !isSchengenRule;
  }
  if (duration) {
    return hasDates || mentionsTravel(text) || duration.isExtension || /\bspen[dt]\b/.test(text);
  }
  return hasDates && (mentionsTravel(text) || !/\b(days|nights)\b/.test(text));
}

function hasPastPeriod({ text, today }) {
  return extractPeriod(text, { today }).period?.fromDate < today;
}

/** Returns true for "tesco total for december" or "how much has spotify taken from me". */
export function describesPastPayments(question) {
  if (/\b(from|bill|billed) me\b/.test(question.text)) return true;
  // Without a keyword, only a merchant's name shows that the question is about spending.
  return listTopicWords(question, SPENDING_WORDS).length > 0 && hasPastPeriod(question);
}

/** Returns true for "uber rides in october". getSpending declines a name that is no merchant's. */
export function isNameWithPastPeriod(question) {
  const wordCount = listTopicWords(question, SPENDING_WORDS).length;
  const isName = wordCount > 0 && wordCount <= MAX_NAME_WORD_COUNT;
  return isName && hasPastPeriod(question) && searchTaxGuide(question.text).length === 0;
}
