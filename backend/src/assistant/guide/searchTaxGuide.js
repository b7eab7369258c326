import { getCountryName, searchCountries } from "@bideworth/domain/countries";
import MiniSearch from "minisearch";
import { NOTES } from "./notes/index.js";
import { getFuzziness, listSearchWords, listTranspositions, stemWord } from "./searchTerms.js";

const MAX_RESULT_COUNT = 2;
const NAME_SPECIFICITY = 10;
const SHORT_COUNTRY_NAMES = { AE: "UAE", GB: "UK", US: "US" };

// The first word of each line stands for the others.
const SYNONYM_LINES = [
  "uk britain british england scotland wales kingdom london",
  "us usa america american americans irs",
  "uae dubai emirates dhabi",
  "spain spanish",
  "portugal portuguese",
  "italy italian",
  "netherlands dutch holland",
  "germany german",
  "france french",
  "canada canadian",
  "abroad overseas",
  "tax taxation taxable",
  "move relocate relocating",
  "sell sold",
  "two 2",
];
const CANONICAL_WORDS = new Map(
  SYNONYM_LINES.map((line) => line.split(" ")).flatMap((words) =>
    words.map((word) => [word, words[0]]),
  ),
);

function getTerm(word) {
  return stemWord(CANONICAL_WORDS.get(word) ?? word);
}

function listTopics(note, phrases, { isExact }) {
  return (phrases?.split(",") ?? []).map((phrase) => ({
    note,
    words: listSearchWords(phrase),
    isExact,
  }));
}

const TOPICS = NOTES.flatMap((note) => [
  ...listTopics(note, note.subjects, { isExact: true }),
  ...listTopics(note, note.topics, { isExact: false }),
]);
const topicIndex = new MiniSearch({ fields: ["text"], processTerm: getTerm });
topicIndex.addAll(TOPICS.map(({ words }, id) => ({ id, text: words.join(" ") })));

const TOPIC_WORDS = new Set([...TOPICS.flatMap(({ words }) => words), ...CANONICAL_WORDS.keys()]);
const KNOWN_TERMS = new Set(
  [...TOPIC_WORDS, ...NOTES.flatMap(({ text }) => listSearchWords(text))].map(getTerm),
);
const spellingIndex = new MiniSearch({ fields: ["id"] });
spellingIndex.addAll([...TOPIC_WORDS].map((word) => ({ id: word })));

function correctSpelling(word) {
  if (KNOWN_TERMS.has(getTerm(word))) return word;
  const transposition = listTranspositions(word).find((candidate) => TOPIC_WORDS.has(candidate));
  // A typo seldom changes the first letter, but a different word often does: tension, pension.
  const [nearest] = spellingIndex.search(word, {
    fuzzy: getFuzziness,
    filter: ({ id }) => id[0] === word[0],
  });
  return transposition ?? nearest?.id ?? word;
}

function joinTerms(words) {
  return ` ${words.map(getTerm).join(" ")} `;
}

const COUNTRY_PHRASES = searchCountries("").map((countryCode) => ({
  countryCode,
  phrase: joinTerms(
    listSearchWords(SHORT_COUNTRY_NAMES[countryCode] ?? getCountryName(countryCode)),
  ),
}));

function listNamedCountryCodes(words) {
  const text = joinTerms(words);
  return COUNTRY_PHRASES.filter(({ phrase }) => text.includes(phrase)).map(
    ({ countryCode }) => countryCode,
  );
}

/** "Inheritance tax in Spain" must not get the UK's note, but "FBAR in Spain" is about the FBAR. */
function fitsCountries({ note, words }, countryCodes) {
  const isName = words.length === 1;
  return (
    isName ||
    !note.countryCode ||
    countryCodes.length === 0 ||
    countryCodes.includes(note.countryCode)
  );
}

/** A one-word topic is a name, such as FBAR, and says more than any phrase of common words. */
function getSpecificity({ words }) {
  return words.length === 1 ? NAME_SPECIFICITY : words.length;
}

/** Returns the notes that answer query as `[{ id, title, text, source }]`, best first. */
export function searchTaxGuide(query) {
  const words = listSearchWords(query).map(correctSpelling);
  const countryCodes = listNamedCountryCodes(words);
  const matchedTopics = topicIndex
    .search(words.join(" "))
    .filter(({ id, terms }) => terms.length === TOPICS[id].words.length)
    .map(({ id }) => TOPICS[id])
    .filter((topic) => !topic.isExact || topic.words.length === words.length)
    .filter((topic) => fitsCountries(topic, countryCodes));
  const maxSpecificity = Math.max(...matchedTopics.map(getSpecificity));
  const notes = matchedTopics
    .filter((topic) => getSpecificity(topic) === maxSpecificity)
    .map(({ note }) => note);
  return [...new Set(notes)]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id, title, text, source }) => ({ id, title, text, source }));
}
