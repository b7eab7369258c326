import { getYear, isCalendarDate } from "../calendar/index.js";
import { isCountryCode } from "../countries/index.js";
import { AppError } from "../errors/index.js";

export const MAX_YEARS_BACK = 20;
export const MAX_YEARS_AHEAD = 2;
export const MAX_COUNTRIES_PER_DAY = 24;
export const MAX_DAY_WRITES_PER_UPLOAD = 10000;
export const MAX_DAY_NOTE_LENGTH = 500;

export function assertRecordableDate(date, today) {
  if (!isCalendarDate(date)) {
    throw new AppError("date_invalid", `date "${date}" is not a valid YYYY-MM-DD date`);
  }
  const monthAndDay = today.slice(5);
  if (date < `${getYear(today) - MAX_YEARS_BACK}-${monthAndDay}`) {
    throw new AppError(
      "date_too_early",
      `date ${date} is over ${MAX_YEARS_BACK} years before ${today}`,
    );
  }
  if (date > `${getYear(today) + MAX_YEARS_AHEAD}-${monthAndDay}`) {
    throw new AppError(
      "date_too_late",
      `date ${date} is over ${MAX_YEARS_AHEAD} years after ${today}`,
    );
  }
}

export function assertCountryCode(countryCode) {
  if (!isCountryCode(countryCode)) {
    throw new AppError("country_unknown", `countryCode "${countryCode}" is not an ISO 3166-1 code`);
  }
}

export function assertDayWrite({ date, countryCodes }, today) {
  assertRecordableDate(date, today);
  countryCodes?.forEach(assertCountryCode);
}
