import { addMonths } from "../../calendar/index.js";
import { getStartYear } from "../limits.js";
import { COUNTRY_RULES } from "./countryRules.js";

function getFirstRequiredDate({ yearStart, tests }, today) {
  const firstDates = tests.map(({ monthCount, priorYearCount = 0 }) =>
    monthCount
      ? addMonths(today, -monthCount)
      : `${getStartYear(yearStart, today) - priorYearCount}-${yearStart}`,
  );
  return firstDates.sort()[0];
}

/**
 * Returns the records that decide today's statuses and days left: all of them from firstDate, and
 * for each entry of `countries`, that country's from its own, earlier firstDate.
 */
export function getRequiredHistory(today) {
  const firstDate = addMonths(today, -12);
  const countries = Object.values(COUNTRY_RULES)
    .map((rule) => ({
      countryCode: rule.countryCode,
      firstDate: getFirstRequiredDate(rule, today),
    }))
    .filter((country) => country.firstDate < firstDate);
  return { firstDate, countries };
}
