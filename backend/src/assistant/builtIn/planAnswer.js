// step: { typedText, name, arguments, refineResult? } runs a tool.
// step: { typedText, declineText, searchesGuide? } declines, unless the tax guide has a match.
import { hasCountry, listTopicWords } from "./conditions.js";
import { createDecline, declineUnknownWords, findRefusal } from "./declines.js";
import { findIntent, findToolIntent } from "./intents.js";
import { QUALIFIER_PATTERN } from "./vocabulary.js";
import { listUnknownWords, normalizeQuestion } from "./words.js";

const MAX_STEP_COUNT = 4;
const MAX_FOLLOW_UP_NAME_WORDS = 3;
const CLAUSE_SEPARATOR =
  /[?;!\n]+|(?<=\w{2})\. (?=\D)|(?:,| and| also| plus)+ (?=(?:how|what|whats|which|am|is|are|do|did|can|any|show|my)\b)/i;
const QUALIFYING_START_PATTERN = /^(at|for|if|in|on)\b/;
const FOLLOW_UP_PATTERN =
  /^(ok |okay |so )?(and what about|and how about|what about|how about|same for|and)\b|\binstead\b/g;

/** Returns true for "in 2025?" or "and at Tesco?", which change one argument of the previous call. */
function isFragment(question, hasFollowUpMarker) {
  const topicWords = listTopicWords(question);
  if (topicWords.length === 0)
    return (
      hasFollowUpMarker || (listUnknownWords(question.text, []).length > 0 && !findIntent(question))
    );
  return (
    hasFollowUpMarker && topicWords.length <= MAX_FOLLOW_UP_NAME_WORDS && !findIntent(question)
  );
}

/** Returns true for "what if I stay until May?", but not once the question names its own country. */
function refersToPreviousCall(question) {
  if (/\buntil\b/.test(question.text)) return !hasCountry(question);
  return /\b(there|them|what if)\b/.test(question.text);
}

function planClause(typedText, { previousCall, ...context }) {
  const refusal = findRefusal(typedText);
  if (refusal) return [refusal];

  const fullText = normalizeQuestion(typedText);
  const text = fullText.replace(FOLLOW_UP_PATTERN, "").trim();
  const hasFollowUpMarker = text !== fullText;
  const question = { ...context, typedText, text };
  const previousIntent = findToolIntent(previousCall?.name);
  const repeatsIntent = previousIntent && isFragment(question, hasFollowUpMarker);
  const attachmentIntent = previousCall?.name === "readAttachment" ? previousIntent : undefined;
  const intent = repeatsIntent ? previousIntent : (findIntent(question) ?? attachmentIntent);
  if (!intent) return [{ ...declineUnknownWords([]), typedText }];

  const isFollowUp =
    intent.toolName === previousCall?.name &&
    (repeatsIntent || hasFollowUpMarker || refersToPreviousCall(question));
  const steps = intent.plan({
    ...question,
    previousArguments: isFollowUp ? previousCall.arguments : {},
    previousCountryCode: previousCall?.arguments.countryCode,
  });
  return [steps].flat().map((step) => ({ ...step, name: intent.toolName, typedText }));
}

function isToolStep(step) {
  return !step.declineText;
}

/** Plans each clause with the call before it as context. */
function planClauses(clauses, context) {
  const steps = [];
  for (const clause of clauses) {
    const previousCall =
      steps.length === 0 ? context.previousCall : steps.slice(-1).find(isToolStep);
    steps.push(...planClause(clause, { ...context, previousCall }));
  }
  return steps;
}

/** Plans "net worth and Schengen days" as two questions. Returns null unless each part stands alone. */
function planConjunction(typedText, context) {
  const steps = planClauses(typedText.split(/ and /i), context);
  // Parts with one tool share words: in "November and December at Tesco", the merchant is in both.
  const toolNames = new Set(steps.filter(isToolStep).map((step) => step.name));
  return toolNames.size === steps.length && !toolNames.has("evaluateTrip") ? steps : null;
}

function isQualifier(clause) {
  const hasDateOrCountry = listTopicWords(clause).length < listUnknownWords(clause.text, []).length;
  return (
    hasDateOrCountry ||
    QUALIFIER_PATTERN.test(clause.text) ||
    QUALIFYING_START_PATTERN.test(clause.text)
  );
}

/** Returns true for a clause that is no question by itself, such as "I'm unsure about Spain". */
function isContextClause(clause) {
  if (clause.text.search(FOLLOW_UP_PATTERN) !== -1) return false;
  const intent = findIntent(clause);
  if (intent?.toolName === "searchTaxGuide") return false;
  if (!intent || QUALIFYING_START_PATTERN.test(clause.text)) return true;
  return planClause(clause.typedText, clause).every((step) => step.searchesGuide);
}

function planSteps(typedText, context) {
  const wholeSteps = planClause(typedText, context);
  const clauses = typedText
    .split(CLAUSE_SEPARATOR)
    .filter((clause) => listUnknownWords(normalizeQuestion(clause), []).length > 0);
  if (clauses.length < 2) return planConjunction(typedText, context) ?? wholeSteps;

  // "I'm going to Spain on 3 July for a week. Is that over my limit?" is one question.
  const isOneTrip = wholeSteps.every((step) => isToolStep(step) && step.name === "evaluateTrip");
  if (isOneTrip) return wholeSteps;

  // In "Last month, how much did I spend?", the clause that is no question qualifies the other.
  const contextClauses = clauses
    .map((clause) => ({ ...context, typedText: clause, text: normalizeQuestion(clause) }))
    .filter(isContextClause);
  const isWholeUnderstood = contextClauses.length > 0 && wholeSteps.every(isToolStep);
  if (isWholeUnderstood || contextClauses.some(isQualifier)) return wholeSteps;

  const steps = planClauses(clauses, context);
  return steps.some(isToolStep) ? steps : wholeSteps;
}

/** Returns the steps that answer typedText. context: `{ today, attachments, previousCall? }`. */
export function planAnswer(typedText, context) {
  const newAttachment = context.attachments.find((attachment) => attachment.isNew);
  if (newAttachment) {
    return [
      {
        name: "readAttachment",
        arguments: { attachmentId: newAttachment.id, question: typedText },
      },
    ];
  }
  const steps = planSteps(typedText, context);
  if (steps.length <= MAX_STEP_COUNT) return steps;
  return [createDecline(`That’s a lot at once. Ask me up to ${MAX_STEP_COUNT} things at a time.`)];
}
