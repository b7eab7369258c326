// The first intent whose patterns all match plans the answer. A planner must account for every word
// of the question, and declines when it cannot, so that no qualifier is silently ignored.
import { extractCountries } from "./countryNames.js";
import { createDecline, declineUnknownWords } from "./declines.js";
import {
  planBalances,
  planNetWorth,
  planSpending,
  planUnexpectedCharges,
} from "./moneyPlanners.js";
import { extractDuration, extractPeriod } from "./periods.js";
import {
  planResidencyDays,
  planResidencyRule,
  planSchengenAllowance,
  planTaxCheckup,
  planTrip,
} from "./residencyPlanners.js";
import { CHECKUP_WORDS, DAY_WORDS, NET_WORTH_WORDS } from "./vocabulary.js";
import { listUnknownWords } from "./words.js";

function usesOnly(text, vocabulary) {
  return listUnknownWords(text, vocabulary).length === 0;
}

function hasCountry({ text }) {
  return extractCountries(text).countryCodes.length > 0;
}

/** Returns the words of a question other than filler, dates, lengths and countries. */
export function listTopicWords({ text, today }) {
  const { remainingText } = extractPeriod(extractDuration(text).remainingText, { today });
  return listUnknownWords(extractCountries(remainingText).remainingText, []);
}

/** Returns true for a country, or a word of travel, with dates or a length that is not in the past. */
function describesTrip(question) {
  const { text, today } = question;
  if (
    /\b(did|was|were|have i|spent|last|past|since|much|183)\b/.test(text.replace(/\bif i \w+/, ""))
  )
    return false;
  const { duration, remainingText } = extractDuration(text);
  const { period } = extractPeriod(remainingText, { today, isFuture: true });
  const hasDates = period && !["year", "taxYear"].includes(period.kind) && period.toDate !== today;
  const mentionsTravel =
    /\b(trip|go|going|went|visit\w*|travel\w*|fly\w*|stay\w*|holiday|vacation)\b/.test(text);
  if (!hasCountry(question))
    return (
      /\b(trip|stay|there)\b/.test(text) &&
      Boolean(hasDates || duration) &&
      !/\b(90|180)\b/.test(text)
    );
  if (duration)
    return Boolean(hasDates) || mentionsTravel || duration.isExtension || /\bspen[dt]\b/.test(text);
  return Boolean(hasDates) && (mentionsTravel || !/\bdays\b/.test(text));
}

/** Returns true for "tesco total for december" or "how much has spotify taken from me". */
function describesPastPayments(question) {
  const { text, today } = question;
  if (/\b(from|bill|billed) me\b/.test(text)) return true;
  return (
    listTopicWords(question).length > 0 && extractPeriod(text, { today }).period?.fromDate < today
  );
}

function planAttachment({ typedText, attachments }) {
  if (attachments.length === 0) {
    return {
      ...createDecline("Attach the photo or PDF with the paperclip, and I’ll read it."),
      searchesGuide: true,
    };
  }
  return { arguments: { attachmentId: attachments.at(-1).id, question: typedText } };
}

export const INTENTS = [
  {
    toolName: "readAttachment",
    pattern:
      /\b(attach\w+|(this|that|the|my) (bank )?(document|statement|file|pdf|photo|scan|letter|contract))\b|\bdoes it say\b/,
    plan: planAttachment,
  },
  {
    toolName: "searchTaxGuide",
    pattern:
      /\b(taxed|taxable|taxation|treaty|treaties|declare|report|fbar|fatca|domicile|split year|(pay|paying|owe|wealth|exit|gains|inheritance) (\w+ )?tax(es)?)\b/,
    plan: () => declineUnknownWords([]),
  },
  { toolName: "evaluateTrip", condition: describesTrip, plan: planTrip },
  {
    toolName: "getSchengenAllowance",
    pattern: /\bschengen\b|\b90\b.*\b180\b|\b(days|stay)\b.*\b(europe|eu)\b|\b(europe|eu) days\b/,
    plan: planSchengenAllowance,
  },
  {
    toolName: "getResidencyRule",
    pattern:
      /\b(rules?|tests?|laws?|criteria|requirements|srt|substantial presence)\b|\b(does|do) (?!i\b).*\b(count|work|decide|determine|define|consider)\b|\b(counts as|makes? (me|you|someone)|determined|days counted)\b|^what is .*\bthreshold\b/,
    condition: ({ text }) => !/\b(left|remaining|used|am i|have i)\b/.test(text),
    plan: planResidencyRule,
  },
  {
    toolName: "getResidencyRule",
    pattern: /\bresiden(t|ce|cy)\b/,
    condition: ({ text }) => !/\b(i|im|my|me|left|status|days$)\b/.test(text),
    plan: planResidencyRule,
  },
  {
    toolName: "getTaxCheckup",
    pattern: /\b(unassigned|missing) days\b|\bdays (\w+ ){0,2}(unassigned|missing|no country)\b/,
    plan: planTaxCheckup,
  },
  {
    toolName: "getResidencyDays",
    pattern:
      /(?<!(last|past) \d+ )\b(days|nights|midnights)\b(?! ago)|\b(day count|how long|how many (more )?(have|do|did|are|in|left)|(much|most) (more )?(time|longer)|time (spent )?in|residen(t|ce|cy)|(which|what) countr\w+)\b|(?<!(card|credit|spending) )\blimits?\b/,
    plan: planResidencyDays,
  },
  {
    toolName: "getUnexpectedCharges",
    pattern:
      /\b(unexpected\w*|unusual|suspicious|strange|weird|odd|dodgy|fishy|sketchy|shady|scam\w*|the ordinary|surpris\w+|unfamiliar|unrecogni\w+|dont recogni\w+|didnt expect|flagged|fraud\w*|overcharged)\b|\b(subscriptions?|prices?|bills)\b.*\b(up|increase[ds]?|rises?|hikes?|expensive)\b|\bcharge.*\b(should|shouldnt|review|off|wrong|funny)\b|\bfree trials?\b/,
    plan: planUnexpectedCharges,
  },
  {
    toolName: "getTaxCheckup",
    pattern:
      /\b(check ?up|tax (check|health|status)|issues?|problems?|warnings?|attention|tasks?|to fix|worry|worried|all clear)\b/,
    plan: planTaxCheckup,
  },
  {
    toolName: "getSpending",
    pattern:
      /\b(earn\w*|i (make|made|save)|income|salary|received?|(get|got|was i|been) paid|pa(y|id) me|(came|come) in|refund\w*)\b/,
    plan: () => ({
      ...createDecline(
        "I add up money going out, not income. Search your transactions for money coming in.",
      ),
      searchesGuide: true,
    }),
  },
  {
    toolName: "getSpending",
    pattern:
      /\b(spen[dt]s?|spending|pay|paid|payments?|cost|charged?|charges|expenses|expenditure|outgoings|purchases|transactions|money go|went (to|on|out)|much at)\b/,
    condition: ({ text }) => !/\b(can|could|to) (i |we )?(spend|pay)\b|\bdoes .* cost$/.test(text),
    plan: planSpending,
  },
  {
    toolName: "getNetWorth",
    pattern:
      /\b(net (worth|value|position)|(i|im|we) worth|wealth\w*|rich|assets|financial position|everything (\w+ ){0,2}(worth|add))\b|\bmuch (money )?(do i have|have i got)( (in total|altogether|overall))?$/,
    plan: planNetWorth,
  },
  {
    toolName: "getNetWorth",
    pattern: /\b(total|everything|altogether|combined|finances)\b/,
    condition: ({ text }) => usesOnly(text, NET_WORTH_WORDS) && /\b(i|my)\b/.test(text),
    plan: planNetWorth,
  },
  {
    toolName: "getAccountBalances",
    pattern:
      /\b(balances?|accounts?|savings|cash|debts?|owe)\b|\bmy .*\b(worth|mortgage|loan|card|portfolio|investments?|brokerage)\b|\b(my|the) (mortgage|loan|card|portfolio|investments?|brokerage)\b|\bmuch (\w+ )?(is (there |left )?(in|on)|do i (have|hold)|have i (got|saved|invested))\b|\bmany \w+ do i (have|hold)\b|\bvalue of my\b/,
    condition: ({ text }) => !/\b(how (do|can|to)|should|why|can i|what is an?)\b/.test(text),
    plan: planBalances,
  },
  // The remaining rows read questions that have no keyword, from what else they contain.
  {
    toolName: "evaluateTrip",
    pattern: /\b(can|could) i (go|visit|travel|fly)\b/,
    condition: hasCountry,
    plan: planTrip,
  },
  {
    toolName: "getResidencyDays",
    pattern: /\b(i|my)\b/,
    condition: (question) =>
      hasCountry(question) && usesOnly(listTopicWords(question).join(" "), DAY_WORDS),
    plan: planResidencyDays,
  },
  {
    toolName: "getTaxCheckup",
    pattern:
      /\b(good|fine|ok|okay|alright|order|sort|fix|deal|urgent|outstanding|flags|situation|aware)\b/,
    condition: ({ text }) =>
      usesOnly(text, CHECKUP_WORDS) && /\b(i|my|any|anything|everything)\b/.test(text),
    plan: planTaxCheckup,
  },
  {
    toolName: "getSpending",
    pattern: /\b(total|how much|bill(ed|s)?)\b/,
    condition: describesPastPayments,
    plan: planSpending,
  },
];
