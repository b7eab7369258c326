// The rules in everyday English. The phone, the day report and the assistant all show this text.
import { getCountryName } from "../../countries/index.js";
import { getTaxCountryCode, listTaxAreaCodes } from "../rules/countryRules.js";
import { EUROPE_TEXTS, SCHENGEN_TEXT } from "./europeTexts.js";
import { WORLD_TEXTS } from "./worldTexts.js";

const RULE_TEXTS = { ...EUROPE_TEXTS, ...WORLD_TEXTS };

const SHORT_NAMES = { AE: "the UAE", GB: "the UK", US: "the US" };
const ARTICLE_NAME_PATTERN =
  /Islands|Republic|Territor|^(Bahamas|Gambia|Isle of Man|Maldives|Netherlands|Philippines|Seychelles)$/;

const EVIDENCE_TEXTS = {
  authority: "Based on the authority’s own text, or a copy of it.",
  professional: "Based on a professional summary, not on the law itself.",
  guide: "Based on a public guide only, not on the law itself.",
};
const REVIEW_TEXT = "Checked in January 2027. No tax professional has reviewed it.";
const TAX_DISCLAIMER =
  "This is not tax advice. Staying under a day count doesn’t settle where you’re resident: your home, family and work count too.";
const SCHENGEN_DISCLAIMER =
  "This is an immigration rule, so it isn’t part of your Tax Checkup. It is not legal advice, and your visa may allow fewer days.";

/** Returns a country's name as a sentence uses it: "Spain", "the UK", "the Netherlands". */
export function getCountryPhrase(countryCode) {
  const name = getCountryName(countryCode);
  return SHORT_NAMES[countryCode] ?? (ARTICLE_NAME_PATTERN.test(name) ? `the ${name}` : name);
}

/** Returns "Spain’s" or "the Netherlands’". */
export function getCountryPossessive(countryCode) {
  const phrase = getCountryPhrase(countryCode);
  return phrase.endsWith("s") ? `${phrase}’` : `${phrase}’s`;
}

/** Returns "UK test" or "French test", or undefined where no rule exists. */
export function getTestName(countryCode) {
  return RULE_TEXTS[countryCode]?.testName;
}

function createLimitOnlyText(countryCode) {
  const [, ...territoryCodes] = listTaxAreaCodes(countryCode);
  return {
    test: `We don’t have ${getCountryPossessive(countryCode)} own test, so we count your days against your limit. The real threshold and tax year may differ: check them, and change the limit to match.`,
    day: "We count any part of a day, including the day you arrive and the day you leave.",
    notes: territoryCodes.map((code) => `The count includes days in ${getCountryPhrase(code)}.`),
    evidence: null,
    sources: [],
  };
}

function describeEvidence(evidence) {
  return evidence && `${EVIDENCE_TEXTS[evidence]} ${REVIEW_TEXT}`;
}

/**
 * Returns `{ title, test, day, notes, sources, evidence, evidenceText, disclaimer }` for any country.
 * A territory gets the text of the country that it is part of for tax.
 */
export function explainResidencyRule(countryCode) {
  const taxCountryCode = getTaxCountryCode(countryCode);
  const text = RULE_TEXTS[taxCountryCode] ?? createLimitOnlyText(taxCountryCode);
  return {
    ...text,
    title: `How ${getCountryPhrase(taxCountryCode)} counts days`,
    evidenceText: describeEvidence(text.evidence),
    disclaimer: TAX_DISCLAIMER,
  };
}

/** Returns the same fields as explainResidencyRule. */
export function explainSchengenRule() {
  return {
    ...SCHENGEN_TEXT,
    title: "How Schengen counts days",
    evidenceText: describeEvidence(SCHENGEN_TEXT.evidence),
    disclaimer: SCHENGEN_DISCLAIMER,
  };
}
