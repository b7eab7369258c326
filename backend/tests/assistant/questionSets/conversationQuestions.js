import {
  CHARGES,
  DECEMBER,
  expectDays,
  expectPeriodDays,
  expectRule,
  expectSpending,
  expectTrip,
  GUIDE,
  NET_WORTH,
  SCHENGEN,
} from "./labels.js";

/** Follow-ups, and several questions in one message. */
export const CONVERSATION_QUESTIONS = [
  [["days in spain", "and in narnia?"]],
  [["days in spain", "and my wife?"]],
  [["what is my net worth", "and last year?"]],
  ["any odd charges? how many schengen days left?", CHARGES, SCHENGEN],
  ["days in spain and france", expectDays("ES"), expectDays("FR")],
  [["days in spain in 2025", "and in France?"], expectDays("FR", 2025)],
  [["days in spain", "what about last year"], expectDays("ES", 2026)],
  [["how many days in france in 2026", "what about germany"], expectDays("DE", 2026)],
  [["how many days in spain", "portugal?"], expectDays("PT")],
  [["how does italy count days", "how many have i spent there"], expectDays("IT")],
  ["How many days in the UK? And in Spain?", expectDays("GB"), expectDays("ES")],
  [["days in spain in december", "and how many are left?"], expectDays("ES")],
  [["days in spain", "am I near any of my limits"], expectDays(undefined)],
  [["days in spain", "and in december?"], expectPeriodDays("ES", "2026-12-01", "2026-12-31")],
  [["days in spain in december", "and in France?"], expectPeriodDays("FR", ...DECEMBER)],
  [["residency rules for spain", "and portugal"], expectRule("PT")],
  [["tesco spending last month", "and spotify?"], expectSpending("spotify", ...DECEMBER)],
  [
    ["tesco spending last month", "in october?"],
    expectSpending("tesco", "2026-10-01", "2026-10-31"),
  ],
  [["what did i spend at tesco in november", "and december"], expectSpending("tesco", ...DECEMBER)],
  [
    ["what did i spend at tesco in december", "and the month before?"],
    expectSpending("tesco", "2026-11-01", "2026-11-30"),
  ],
  [
    ["can i go to spain 3-17 july", "what about italy"],
    expectTrip("IT", "2027-07-03", "2027-07-17"),
  ],
  [
    ["can i go to spain from 1 to 10 may", "what if i stay until the 20th of may"],
    expectTrip("ES", "2027-05-01", "2027-05-20"),
  ],
  [
    ["can I go to Malta 3-17 July", "can I stay in Spain until 30 August"],
    expectTrip("ES", "2027-01-08", "2027-08-30"),
  ],
  [["days in spain", "what is tax residency"], GUIDE],
  ["what's my net worth and how many days have i got left in spain", NET_WORTH, expectDays("ES")],
  ["net worth and schengen days please", NET_WORTH, SCHENGEN],
];
