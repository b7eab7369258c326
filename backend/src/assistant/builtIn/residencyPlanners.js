import { addDays, getYear } from "@bideworth/domain/calendar";
import {
  getCountryPhrase,
  getCountryPossessive,
  getUkStartYear,
} from "@bideworth/domain/residency";
import { formatCount, formatPeriod, joinParagraphs } from "../answerText.js";
import { searchTaxGuide } from "../guide/index.js";
import { extractCountries } from "./countryNames.js";
import { createDecline, declineUnknownWords, UNCLEAR_DATES_TEXT } from "./declines.js";
import { extractDuration, extractPeriod, getLastDate, isToday } from "./periods.js";
import {
  CHECKUP_WORDS,
  DAY_WORDS,
  QUALIFIER_PATTERN,
  RULE_WORDS,
  SCHENGEN_WORDS,
  TRIP_WORDS,
} from "./vocabulary.js";
import { listBlockingWords } from "./words.js";

const PERMISSION_PATTERN =
  /\b((can|could|am|will|would|if) (i|we)|ok|okay|alright|fine|safe|possible|issues?|limits?|over|tax|resident|problem)\b/;
const ALLOWANCE_PATTERN =
  /\b((can|could|may) (i|we)|(i|we) (can|could)|able|going|left|remain\w*|more|allow\w*|available|limits?|resident|do i have|have i got)\b/;
const OWN_DAYS_PATTERN = /\b(i|ive|my|we|countries|country|counts?|used)\b/;
const ALL_COUNTRIES_PATTERN = /\b(countries|country|where|anywhere|counts|limits)\b/;

/** Reads the period and countries of text, and lists the words that `vocabulary` leaves unexplained. */
function readSlots(text, vocabulary, periodOptions) {
  const { period, remainingText: undatedText } = extractPeriod(text, periodOptions);
  const { countryCodes, remainingText } = extractCountries(undatedText);
  return { period, countryCodes, unknownWords: listBlockingWords(remainingText, vocabulary) };
}

/** Returns the year that the Residency tab files `period` under, or null when it is not a year. */
function getScreenYear(period, { countryCode, today }) {
  if (isToday(period, today)) return getYear(today);
  if (period.fromDate === `${getYear(today)}-01-01` && period.toDate === today)
    return getYear(today);
  if (period.kind !== "year" && period.kind !== "taxYear") return null;
  if (!period.startYear) return period.year;
  return countryCode === "GB" ? period.startYear + getYear(today) - getUkStartYear(today) : null;
}

/** Leads with the count for the kind of year that was asked, where the limit uses another. */
function addRequestedYear(result, { countryCode, period }) {
  if (!period) return result;
  const isTaxYear = period.kind === "taxYear";
  if (!countryCode) {
    const note = isTaxYear && "Tax years differ by country, so each count uses its limit’s dates.";
    return { text: joinParagraphs(note, result.text) };
  }
  const year = isTaxYear ? result.taxYear : result.calendarYear;
  if (year?.firstDate === result.firstDate) return result;
  const lead = year
    ? `You were in ${getCountryPhrase(countryCode)} on ${formatCount(year.dayCount, "day")} of the ${isTaxYear ? "tax" : "calendar"} year ${formatPeriod(year.firstDate, year.lastDate)}. Your limit uses other dates.`
    : `I don’t have ${getCountryPossessive(countryCode)} tax year, so this uses your limit’s dates.`;
  return { text: joinParagraphs(lead, result.text) };
}

/** A limit covers a year, so any other period has days used and no days left. */
function planPeriodDays({ fromDate, toDate }, { countryCode, text, today }) {
  if (!fromDate || fromDate > today || ALLOWANCE_PATTERN.test(text)) {
    return createDecline(
      "I can count the days you spent in a period, such as “in March” or “since 1 June”, and the days you have left this year. For dates ahead, ask “Can I go to Spain from 3 to 17 July?”",
    );
  }
  return { arguments: { countryCode, fromDate, toDate: toDate < today ? toDate : today } };
}

function planCountryDays(countryCode, { period, text, today, previousArguments }) {
  if (!period && previousArguments.fromDate && !ALLOWANCE_PATTERN.test(text)) {
    return planPeriodDays(previousArguments, { countryCode, text, today });
  }
  const year = period
    ? getScreenYear(period, { countryCode, today })
    : (previousArguments.year ?? getYear(today));
  if (year === null) return planPeriodDays(period, { countryCode, text, today });
  return {
    arguments: { countryCode, year },
    refineResult: (result) => addRequestedYear(result, { countryCode, period }),
  };
}

export function planResidencyDays(question) {
  const { text, today, previousArguments, previousCountryCode } = question;
  const anchorDate = previousArguments.year
    ? `${previousArguments.year}-01-01`
    : previousArguments.fromDate;
  const { period, countryCodes, unknownWords } = readSlots(text, DAY_WORDS, { today, anchorDate });
  if (unknownWords.length > 0) return declineUnknownWords(unknownWords);
  if (period?.kind === "invalid") return createDecline(UNCLEAR_DATES_TEXT);

  const defaultCode = ALL_COUNTRIES_PATTERN.test(text) ? undefined : previousCountryCode;
  // "How many days in March?" asks about the calendar.
  if (
    period &&
    countryCodes.length === 0 &&
    !defaultCode &&
    !anchorDate &&
    !OWN_DAYS_PATTERN.test(text)
  ) {
    return declineUnknownWords([]);
  }
  return (countryCodes.length > 0 ? countryCodes : [defaultCode]).map((countryCode) =>
    planCountryDays(countryCode, { ...question, period }),
  );
}

/** Returns `{ fromDate, toDate }`. Either is undefined when the question leaves it open. */
function getTripDates({ period, duration }, { text, today, previousArguments }) {
  if (!period && !duration) return previousArguments;
  if (!period && duration.isExtension) {
    const firstExtraDate = addDays(previousArguments.toDate ?? today, 1);
    return {
      fromDate: previousArguments.fromDate ?? firstExtraDate,
      toDate: getLastDate(firstExtraDate, duration),
    };
  }
  if (duration) {
    if (period && period.kind !== "day") return {};
    const { fromDate } = period ?? previousArguments;
    // "2 weeks, leaving on 3 July" may start or end on that date.
    if (!fromDate || /\b(leav|return|back|to (the )?\d)/.test(text)) return {};
    return { fromDate, toDate: getLastDate(fromDate, duration) };
  }
  if (period.kind === "range") {
    return {
      fromDate:
        period.fromDate ??
        (/\buntil\b/.test(text) ? (previousArguments.fromDate ?? today) : undefined),
      toDate: period.toDate,
    };
  }
  return period.kind === "week" || /\b(all|whole|entire|spend|day trip)\b/.test(text) ? period : {};
}

export function planTrip(question) {
  const { text, today, previousCountryCode } = question;
  const { duration, remainingText } = extractDuration(text);
  const { period, countryCodes, unknownWords } = readSlots(remainingText, TRIP_WORDS, {
    today,
    isFuture: true,
  });
  // Once the country is named, the purpose of the trip cannot change the count.
  const isPurposeOnly =
    countryCodes.length > 0 &&
    PERMISSION_PATTERN.test(text) &&
    !unknownWords.some((word) => QUALIFIER_PATTERN.test(word));
  if (unknownWords.length > 0 && !isPurposeOnly) return declineUnknownWords(unknownWords);
  if (period?.kind === "invalid") return createDecline(UNCLEAR_DATES_TEXT);

  const [countryCode = previousCountryCode] = countryCodes;
  const { fromDate, toDate } = getTripDates({ period, duration }, question);
  if (!countryCode || countryCodes.length > 1 || !fromDate || !toDate) {
    return createDecline(
      "To check a trip I need one country, a first day and a last day, such as “Can I go to Spain from 3 to 17 July?”",
    );
  }
  return { arguments: { countryCode, fromDate, toDate } };
}

export function planSchengenAllowance({ text, today }) {
  const undatedText = text.replace(/\b(last|past) 180 days\b|\btoday\b/, "");
  const { period, countryCodes, unknownWords } = readSlots(undatedText, SCHENGEN_WORDS, { today });
  if (unknownWords.length > 0) return declineUnknownWords(unknownWords);
  if (period || countryCodes.length > 0) {
    return createDecline(
      "I count Schengen days for the whole area, over the 180 days to today. Ask “How many Schengen days do I have left?”, or give me a trip’s country and dates.",
    );
  }
  return { arguments: {} };
}

export function planResidencyRule({ text, today, previousCountryCode }) {
  const { countryCodes, unknownWords } = readSlots(text, RULE_WORDS, { today });
  const hasGuideNote = searchTaxGuide(text).length > 0;
  // The rule has none of the member's figures, so only a closer guide note could answer better.
  const asksForRule = /\btax residen/.test(text) && countryCodes.length > 0 && !hasGuideNote;
  if (unknownWords.length > 0 && !asksForRule) return declineUnknownWords(unknownWords);
  if (countryCodes.length > 0)
    return countryCodes.map((countryCode) => ({ arguments: { countryCode } }));
  if (/\b(statutory|srt)\b/.test(text)) return { arguments: { countryCode: "GB" } };
  if (/\bsubstantial presence\b/.test(text)) return { arguments: { countryCode: "US" } };
  if (previousCountryCode && !hasGuideNote)
    return { arguments: { countryCode: previousCountryCode } };
  return createDecline("Name the country, such as “How does Spain count days?”", {
    searchesGuide: true,
  });
}

export function planTaxCheckup({ text }) {
  const unknownWords = listBlockingWords(text.replace(/\b(today|this year)\b/, ""), CHECKUP_WORDS);
  return unknownWords.length > 0 ? declineUnknownWords(unknownWords) : { arguments: {} };
}
