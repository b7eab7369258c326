import {
  BALANCES,
  CHARGES,
  CHECKUP,
  expectDays,
  expectPeriodDays,
  expectRule,
  expectSpending,
  GUIDE,
  NET_WORTH,
  SCHENGEN,
} from "./labels.js";

const DECEMBER = ["2026-12-01", "2026-12-31"];

/** Indirect, terse, chatty and non-native wordings. */
export const WORDING_SET = [
  ["How much money I have all together?", NET_WORTH],
  ["sum of all my money", NET_WORTH],
  ["could you run me through my accounts", BALANCES],
  ["Please show how much I have in each bank", BALANCES],
  ["any charges I wouldn't recognise", CHARGES],
  ["have I been charged twice for anything", CHARGES],
  ["tesco december", expectSpending("tesco", ...DECEMBER)],
  ["Sainsbury's spending last month", expectSpending("sainsburys", ...DECEMBER)],
  ["what did my Netflix subscription cost in December", expectSpending("netflix", ...DECEMBER)],
  ["dying to know what I spent at Tesco in December", expectSpending("tesco", ...DECEMBER)],
  ["what've I spent at M & S", expectSpending("m&s")],
  ["how meny days in portugal", expectDays("PT")],
  ["I'm worried about the UK, how many days have I used up", expectDays("GB")],
  ["uk days last month", expectPeriodDays("GB", ...DECEMBER)],
  ["days in spain this month", expectPeriodDays("ES", "2027-01-01", "2027-01-08")],
  [["days in spain in december", "and in France?"], expectPeriodDays("FR", ...DECEMBER)],
  [["days in spain in december", "and how many are left?"], expectDays("ES")],
  ["how many days can I spend in Spain in March"],
  ["have I overstayed in the EU", SCHENGEN],
  ["When does the UK tax year start?", expectRule("GB")],
  ["is it 183 days in Singapore too?", expectRule("SG")],
  ["tell me about Greek tax residency", expectRule("GR")],
  ["is all ok with my taxes?", CHECKUP],
  ["what is tax residency", GUIDE],
  ["what is domicile", GUIDE],
  ["what is the speed limit in France"],
];
