// A labelled question is [text, ...expectedCalls]. No call means that it must be declined. When
// text is an array, its earlier items are asked first. All labels are model-labelled.
export const QUESTION_DATE = "2027-01-08";
export const DECEMBER = ["2026-12-01", "2026-12-31"];

export const NET_WORTH = { name: "getNetWorth", arguments: {} };
export const BALANCES = { name: "getAccountBalances", arguments: {} };
export const CHARGES = { name: "getUnexpectedCharges", arguments: {} };
export const SCHENGEN = { name: "getSchengenAllowance", arguments: {} };
export const CHECKUP = { name: "getTaxCheckup", arguments: {} };
/** The guide's query is free text, so it is not compared. */
export const GUIDE = { name: "searchTaxGuide" };

export function expectSpending(merchant, fromDate, toDate) {
  return { name: "getSpending", arguments: { merchant, fromDate, toDate } };
}

export function expectDays(countryCode, year = 2027) {
  return { name: "getResidencyDays", arguments: { countryCode, year } };
}

export function expectPeriodDays(countryCode, fromDate, toDate) {
  return { name: "getResidencyDays", arguments: { countryCode, fromDate, toDate } };
}

export function expectTrip(countryCode, fromDate, toDate) {
  return { name: "evaluateTrip", arguments: { countryCode, fromDate, toDate } };
}

export function expectRule(countryCode) {
  return { name: "getResidencyRule", arguments: { countryCode } };
}
