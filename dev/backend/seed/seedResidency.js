import { updateUser } from "@bideworth/backend/src/repositories/auth/userRepository.js";
import { saveDayWrites } from "@bideworth/backend/src/services/residency/dayService.js";
import {
  saveLimit,
  saveUkTies,
} from "@bideworth/backend/src/services/residency/residencyService.js";
import { addDays, listDates } from "@bideworth/domain/calendar";
import { DEFAULT_LIMIT, getUkStartYear, summarizeCountries } from "@bideworth/domain/residency";

const HISTORY_DAYS = 3 * 365;
const TRACKED_DAYS = 400;
const UNASSIGNED_DAY_OFFSETS = [-1, -4, -5];
const LIMIT_MARGIN = 1.06;
const UK_TIE_ANSWERS = {
  wasResidentInPriorThreeYears: true,
  hasFamilyTie: false,
  hasAccommodationTie: false,
  hasWorkTie: false,
  hasNinetyDayTie: null,
  hasCountryTie: null,
};

// A repeating itinerary of [countryCode, dayCount], counted backwards from today. It stays within
// the Schengen limit.
const ITINERARY = [
  ["GB", 7],
  ["ES", 24],
  ["AE", 30],
  ["GB", 24],
  ["FR", 5],
  ["ES", 22],
  ["GB", 19],
  ["US", 13],
  ["AE", 9],
];
const DAILY_COUNTRY_CODES = ITINERARY.flatMap(([countryCode, dayCount]) =>
  Array(dayCount).fill(countryCode),
);

function getCountryCode(dayOffset) {
  return DAILY_COUNTRY_CODES[-dayOffset % DAILY_COUNTRY_CODES.length];
}

function listPastDays(today) {
  return Array.from({ length: HISTORY_DAYS + 1 }, (_, index) => index - HISTORY_DAYS)
    .filter((dayOffset) => !UNASSIGNED_DAY_OFFSETS.includes(dayOffset))
    .map((dayOffset) => ({
      date: addDays(today, dayOffset),
      countryCodes: [getCountryCode(dayOffset - 1), getCountryCode(dayOffset)],
      source: dayOffset < -TRACKED_DAYS ? "photo" : "location",
    }));
}

function listPlannedDays(today) {
  return listDates(addDays(today, 7), addDays(today, 15)).map((date) => ({
    date,
    countryCodes: ["ES"],
    source: "planned",
  }));
}

/** Returns a limit just above the count of Spain or the UK, whichever is further into its tax year. */
function getNearLimit(dayRecords, today) {
  const limits = [
    { ...DEFAULT_LIMIT, countryCode: "ES" },
    { ...DEFAULT_LIMIT, countryCode: "GB", yearStart: "04-06" },
  ];
  const [summary] = summarizeCountries({ dayRecords, limits, today });
  return {
    ...summary,
    maxDays: Math.ceil((summary.dayCount + summary.plannedDayCount) * LIMIT_MARGIN),
  };
}

export async function seedResidency(dependencies, { userIds, today }) {
  const userId = userIds.member;
  const dayWrites = [...listPastDays(today), ...listPlannedDays(today)];
  await updateUser(dependencies.database, {
    userId,
    trackingStartDate: addDays(today, -TRACKED_DAYS),
  });
  await saveDayWrites(dependencies, { userId, dayWrites, today });
  const limit = getNearLimit(dayWrites, today);
  await saveLimit(dependencies, { userId, countryCode: limit.countryCode, limit });
  await saveUkTies(dependencies, {
    userId,
    today,
    startYear: getUkStartYear(today),
    answers: UK_TIE_ANSWERS,
  });
}
