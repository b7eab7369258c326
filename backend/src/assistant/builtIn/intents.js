// intent: { toolName, phrases?, excludedPhrases?, condition?, plan }. The first intent that matches
// plans the answer. A planner must account for every word of the question, and declines when it
// cannot, so that no qualifier is silently ignored. phrases.js defines the phrase syntax.
import {
  createVocabularyCondition,
  describesPastPayments,
  describesTrip,
  hasCountry,
  isNameWithPastPeriod,
  listTopicWords,
} from "./conditions.js";
import { createDecline, declineUnknownWords } from "./declines.js";
import {
  planBalances,
  planNetWorth,
  planSpending,
  planUnexpectedCharges,
} from "./moneyPlanners.js";
import { createPhraseMatcher } from "./phrases.js";
import {
  planResidencyDays,
  planResidencyRule,
  planSchengenAllowance,
  planTaxCheckup,
  planTrip,
} from "./residencyPlanners.js";
import { CHECKUP_WORDS, DAY_WORDS, NET_WORTH_WORDS } from "./vocabulary.js";

function planAttachment({ typedText, attachments }) {
  if (attachments.length === 0) {
    return createDecline("Attach the photo or PDF with the paperclip, and I’ll read it.", {
      searchesGuide: true,
    });
  }
  return { arguments: { attachmentId: attachments.at(-1).id, question: typedText } };
}

function declineIncome() {
  return createDecline(
    "I add up money going out, not income. Search your transactions for money coming in.",
    { searchesGuide: true },
  );
}

const INTENTS = [
  {
    toolName: "readAttachment",
    phrases: `attach*, does it say, this/that/the/my bank statement/letter/document,
      this/that/the/my document/statement/file/pdf/photo/scan/letter/contract`,
    plan: planAttachment,
  },
  {
    toolName: "searchTaxGuide",
    phrases: `taxed/taxable/taxation/treaty/treaties/declare/report/fbar/fatca/domicil*, split year,
      pay/paying/owe/wealth/exit/gains/inheritance tax/taxes, pay/paying/owe * tax/taxes`,
    excludedPhrases: "many ... days ... before/without, long can i ... before/without",
    plan: () => declineUnknownWords([]),
  },
  { toolName: "evaluateTrip", condition: describesTrip, plan: planTrip },
  {
    toolName: "getSchengenAllowance",
    phrases:
      "schengen, 90*180, 90 ... 180, days/time/long/*stay* ... europe/eu, europe/eu days/allowance/limit, 90 day/days rule/limit, my 90 days",
    plan: planSchengenAllowance,
  },
  {
    toolName: "getResidencyRule",
    phrases: `rule/rules/test/tests/law/laws/criteria/requirements/srt/determined,
      substantial presence, does/do ... count/work/decide/determine/define/consider, counts as,
      make/makes me/you/someone, days counted, what is ... threshold`,
    excludedPhrases: "left/remaining/used, am/have i, do i ... count/work",
    plan: planResidencyRule,
  },
  {
    toolName: "getResidencyRule",
    phrases: `resident/residence/residency/threshold/183, what is the limit in/for,
      what is the day limit, what/when ... tax/fiscal year`,
    excludedPhrases:
      "i/im/my/left/status/count, me a/as/tax/resident, resident/residence/residency days",
    plan: planResidencyRule,
  },
  {
    toolName: "getTaxCheckup",
    phrases: "unassigned/missing days, days ... unassigned/missing, days ... no country",
    plan: planTaxCheckup,
  },
  {
    toolName: "getResidencyDays",
    phrases: `day count/counts, how long, how many have/do/did/are/in/left/more, many/much days,
      much/most time/longer, much more time, time in, time spent in, which/what countr*,
      resident/residence/residency, days/nights in, where was/have i, my stay/stays in`,
    excludedPhrases: "how do/can i",
    plan: planResidencyDays,
  },
  {
    toolName: "getResidencyDays",
    phrases: "days/nights/midnights/limit/limits",
    excludedPhrases: "last/past * days, days ago, card/credit/spending limit/limits",
    plan: planResidencyDays,
  },
  {
    toolName: "getUnexpectedCharges",
    phrases: `unexpected*/unusual/suspicious/strange/weird/odd/dodgy/fishy/sketchy/shady/scam*,
      surpris*/unfamiliar/unrecogni*/flagged/fraud*/overcharged, the ordinary, free trial/trials,
      *nt/not recogni*/expect, charge* ... should/shouldnt/review/off/wrong/funny/twice,
      any/hidden/sneaky fees, any/hidden bank fees/charges, unauthori*/anomal*/irregular,
      payments/transactions ... wrong/off, errors/mistakes ... payments/transactions, anything ... expensive,
      double/duplicate* charge*/payment*/transaction*,
      subscription*/price/prices/bills ... up/increase*/rise/rises/hike/hikes/expensive`,
    plan: planUnexpectedCharges,
  },
  {
    toolName: "getTaxCheckup",
    phrases: `checkup, check up, tax check/health/status, to fix, all clear, anything i need/have to do,
      issue/issues/problem/problems/warning/warnings/attention/task/tasks/worry/worried`,
    plan: planTaxCheckup,
  },
  {
    toolName: "getSpending",
    phrases: `earn*/income/salary/receive/received/refund*, i make/made/save, get/got/been paid,
      was i paid, pay/paid me, paid ... to me, came/come in/into, i get/got from/back, money did i get,
      did/has/have ... send/sent/give/given/transfer* me`,
    plan: declineIncome,
  },
  {
    toolName: "getSpending",
    phrases: `spend/spends/spent/spending/pay/paid/payment/payments/cost/charge/charged/charges,
      expenses/expenditure/outgoings/purchases/transactions, money go/out, went to/on/out, much at`,
    excludedPhrases: "can/could/to spend/pay, can/could i/we spend/pay",
    condition: ({ text }) => !/\bdoes .* cost$/.test(text),
    plan: planSpending,
  },
  {
    toolName: "getNetWorth",
    phrases: `net worth/value/position, i/im/we worth, wealth*/rich/millionaire/assets, financial position,
      everything ... worth/add`,
    plan: planNetWorth,
  },
  {
    toolName: "getNetWorth",
    phrases: `i/my/me ... total/everything/altogether/combined/finances/financial*/fortune/capital,
      total/sum/everything/altogether/combined/finances ... i/my/money, all my money,
      much ... i/we have/got/own`,
    condition: createVocabularyCondition(NET_WORTH_WORDS),
    plan: planNetWorth,
  },
  {
    toolName: "getAccountBalances",
    phrases: `balance/balances/account/accounts/savings/cash/debt/debts/owe, value of my,
      my ... worth/mortgage/loan/card/portfolio/investment*/brokerage,
      the mortgage/loan/card/portfolio/investment*/brokerage,
      what is in my/the, much ... is in/on, much is there/left/sat/sitting ... in/on, much/many ... i have/hold,
      much ... have i got/saved/invested`,
    excludedPhrases:
      "how do/can/to, should/why, much can i, many * can i, can i open/afford/get/use, what is a/an",
    plan: planBalances,
  },
  // The remaining rows read questions that have no keyword, from what else they contain.
  {
    toolName: "evaluateTrip",
    phrases: "can/could i go/visit/travel/fly",
    condition: hasCountry,
    plan: planTrip,
  },
  {
    toolName: "getResidencyDays",
    phrases: "i/my/days/count/allowance/tally",
    condition: (question) =>
      hasCountry(question) && listTopicWords(question, DAY_WORDS).length === 0,
    plan: planResidencyDays,
  },
  {
    toolName: "getTaxCheckup",
    phrases: `good/fine/ok/okay/alright/order/sort/fix/deal/urgent/outstanding/flags/situation,
      aware/tax/taxes/risk/risks/trouble/compliant`,
    condition: (question) =>
      /\b(i|my|any|anything|everything|outstanding|urgent)\b/.test(question.text) &&
      listTopicWords(question, CHECKUP_WORDS).length === 0,
    plan: planTaxCheckup,
  },
  {
    toolName: "getSpending",
    phrases: "total/bill/billed/bills, how much, did i buy/order, i bought/ordered",
    condition: describesPastPayments,
    plan: planSpending,
  },
  { toolName: "getSpending", condition: isNameWithPastPeriod, plan: planSpending },
].map(compileIntent);

function compileIntent({ phrases = "*", excludedPhrases, condition = () => true, ...intent }) {
  const hasPhrase = createPhraseMatcher(phrases);
  const hasExcludedPhrase = excludedPhrases ? createPhraseMatcher(excludedPhrases) : () => false;
  const isMatch = (question) =>
    hasPhrase(question.text) && !hasExcludedPhrase(question.text) && condition(question);
  return { ...intent, isMatch };
}

export function findIntent(question) {
  return INTENTS.find((intent) => intent.isMatch(question));
}

/** Returns the intent that plans a follow-up to a call of toolName. */
export function findToolIntent(toolName) {
  return INTENTS.findLast((intent) => intent.toolName === toolName);
}
