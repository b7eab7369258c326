import MiniSearch from "minisearch";
import { getFuzziness, listSearchWords, stemWord } from "../guide/searchTerms.js";

const MAX_PASSAGE_COUNT = 3;
const MAX_PASSAGE_LENGTH = 320;
// A line of running text is longer than this, unlike a heading or an address.
const MIN_WRAPPED_LINE_LENGTH = 50;
const SENTENCE_END_PATTERN = /(?<=[\p{Ll}\d]{2}[.!?]) (?=\p{Lu})/u;
// Words that ask about the attachment as a whole.
const REQUEST_WORDS = new Set(
  `attached attachment document explain file image letter pdf photo picture read say says scan
  statement summarise summarize summary`.split(/\s+/),
);

export function listQuestionTerms(question) {
  return [...new Set(listSearchWords(question))].filter((word) => !REQUEST_WORDS.has(word));
}

/** Cuts between words, so that no figure is left half quoted. */
function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength)
    .replace(/ \S*$/, "")
    .replace(/[\d ]+$/, "")}…`;
}

export function quoteText(text, maxLength = MAX_PASSAGE_LENGTH) {
  return `“${truncateText(text, maxLength)}”`;
}

/** Returns the sentences of running text, and each table row or heading whole. */
function splitPassages(text) {
  const paragraphs = [""];
  for (const line of text.split("\n").map((lineText) => lineText.trim())) {
    const isTableRow = line.includes("  ");
    if (isTableRow) paragraphs.push("");
    paragraphs[paragraphs.length - 1] += ` ${line}`;
    if (isTableRow || line.length < MIN_WRAPPED_LINE_LENGTH || line.endsWith("."))
      paragraphs.push("");
  }
  const sentences = paragraphs
    .flatMap((paragraph) => paragraph.split(SENTENCE_END_PATTERN))
    .map((sentence) => sentence.replace(/\s+/g, " ").trim());
  return [...new Set(sentences.filter(Boolean))];
}

/** Returns `{ passages, isMatch }`: those that match question in reading order, or else the first. */
export function findPassages(text, question) {
  const passages = splitPassages(text);
  const index = new MiniSearch({
    fields: ["text"],
    tokenize: listSearchWords,
    processTerm: stemWord,
  });
  index.addAll(passages.map((passage, id) => ({ id, text: passage })));
  const matches = index
    .search(listQuestionTerms(question).join(" "), { fuzzy: getFuzziness })
    .slice(0, MAX_PASSAGE_COUNT)
    .sort((first, second) => first.id - second.id)
    .map(({ id }) => passages[id]);
  const isMatch = matches.length > 0;
  const selection = isMatch ? matches : passages.slice(0, MAX_PASSAGE_COUNT);
  return {
    passages: selection.map((passage) => truncateText(passage, MAX_PASSAGE_LENGTH)),
    isMatch,
  };
}
