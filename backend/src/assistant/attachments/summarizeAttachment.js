import { findPassages, listQuestionTerms, quoteText } from "./passages.js";
import { readStatement } from "./statement/readStatement.js";
import { summarizeStatement } from "./statement/summarizeStatement.js";

const HARD_TO_READ_TEXT =
  "The text was hard to read, so check this against the original. A sharper photo or the original PDF will work better.";

// Even confident OCR can misread a digit, and a document has no balance that would show it.
const SCANNED_TEXT = "I read this from an image, so check any figure against the original.";

function describeSkippedPages(skippedPageCount) {
  const pagesText = skippedPageCount === 1 ? "1 page" : `${skippedPageCount} pages`;
  return `It’s too long to read in one go, so I skipped ${pagesText}. Attach a shorter file to cover the rest.`;
}

function getIntroduction(isMatch, question) {
  if (isMatch) return "Here’s what it says:";
  if (listQuestionTerms(question).length === 0) return "It begins:";
  return "I couldn’t find anything about that in it. It begins:";
}

function summarizeDocument(text, question) {
  const { passages, isMatch } = findPassages(text, question);
  const lines = [
    getIntroduction(isMatch, question),
    ...passages.map((passage) => `• ${quoteText(passage)}`),
  ];
  return { passages, isMatch, text: lines.join("\n") };
}

/**
 * Answers question from the result of extractAttachmentText. `text` is the answer for the user, and
 * `hasWarning` is true when it says that the reading is doubtful or partial.
 * - `{ kind: "document", text, passages, isMatch }`
 * - `{ kind: "statement", text, period, currency, problem }` and, only when `problem` is null,
 *   `{ transactionCount, totalIn, totalOut, isReconciled, largestPayments, mentions }`
 */
export function summarizeAttachment({ question = "", ...extraction }) {
  const statement = readStatement(extraction.text);
  const summary = statement
    ? { kind: "statement", ...summarizeStatement(statement, { ...extraction, question }) }
    : { kind: "document", ...summarizeDocument(extraction.text, question) };

  const paragraphs = [summary.text];
  if (extraction.skippedPageCount > 0)
    paragraphs.push(describeSkippedPages(extraction.skippedPageCount));
  if (extraction.isHardToRead) paragraphs.push(HARD_TO_READ_TEXT);
  else if (extraction.isScanned && !statement) paragraphs.push(SCANNED_TEXT);
  const hasWarning = paragraphs.length > 1 || (statement !== null && !summary.isReconciled);
  return { ...summary, hasWarning, text: paragraphs.join("\n\n") };
}
