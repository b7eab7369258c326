// A model can invent or miscalculate a number, so its answer may only repeat what tools returned.

const UUID_PATTERN = /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi;
const LIST_MARKER_PATTERN = /^ *\d\. (?=\S)/gm;
const FIGURE_PATTERN =
  /(?<sign>(?<![\p{L}\d])[-−])?(?<prefix>[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\s)?(?<digits>\d+(?:,\d{3})*(?:\.\d+)?)(?<unit>\s?(?:%|\p{Sc}(?!\d)|(?:[A-Z]{3}|k|m|bn|pounds?|euros?|dollars?)\b))?/gu;
// "One" is left out, because it is more often a pronoun.
const NUMBER_WORD_PATTERN =
  /\b(?:zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|billion)\b/gi;

/** Returns each figure with its sign and currency, in a form where £1,200.00 equals £1200. */
function listFigures(text) {
  const numbers = [...text.matchAll(FIGURE_PATTERN)].map(({ groups }) => {
    const { sign, prefix = "", digits, unit = "" } = groups;
    const value = Number(digits.replaceAll(",", ""));
    return `${sign ? "-" : ""}${prefix.trim()}${value}${unit.trim()}`;
  });
  return [...numbers, ...(text.toLowerCase().match(NUMBER_WORD_PATTERN) ?? [])];
}

/** Returns true when every figure in answerText also stands in one of sourceTexts. */
export function hasOnlySourcedFigures(answerText, sourceTexts) {
  const sourceFigures = new Set(
    sourceTexts.flatMap((text) => listFigures(text.replace(UUID_PATTERN, ""))),
  );
  return listFigures(answerText.replace(LIST_MARKER_PATTERN, "")).every((figure) =>
    sourceFigures.has(figure),
  );
}
