import moment from "moment";
import { getAdapters } from "./adapterRegistry";

export function getNowMs() {
  return getAdapters().clock.getNow().getTime();
}

/** Returns the calendar date of an instant in the phone's time zone. */
export function getLocalDate(instant) {
  return moment(instant).format("YYYY-MM-DD");
}

export function getToday() {
  return getLocalDate(getNowMs());
}

export function isInCurrentYear(date) {
  return date.startsWith(getToday().slice(0, 4));
}

/** Formats a calendar date with a moment pattern, without any time zone conversion. */
export function formatDate(date, pattern = "D MMM YYYY") {
  return moment.utc(date).format(pattern);
}

/** Formats a calendar date as "7 Oct", with the year when it is not the current one. */
export function formatShortDate(date) {
  return formatDate(date, isInCurrentYear(date) ? "D MMM" : "D MMM YYYY");
}

export function formatDateRange(firstDate, lastDate) {
  if (firstDate === lastDate) return formatShortDate(firstDate);
  if (firstDate.slice(0, 4) !== lastDate.slice(0, 4))
    return `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  return `${formatDate(firstDate, isSameMonth ? "D" : "D MMM")} – ${formatShortDate(lastDate)}`;
}

/** Formats an instant in the phone's time zone as "09:32" today, and otherwise "7 Oct, 09:32". */
export function formatInstant(instant) {
  const date = getLocalDate(instant);
  const time = moment(instant).format("HH:mm");
  return date === getToday() ? time : `${formatShortDate(date)}, ${time}`;
}

/** Returns the first date of the month that is monthOffset months from date's month. */
export function getMonthStart(date, monthOffset = 0) {
  return moment.utc(date).startOf("month").add(monthOffset, "months").format("YYYY-MM-DD");
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return moment.utc(date).isoWeekday() - 1;
}

/** Formats "04-06" as "6 April". */
export function formatMonthAndDay(monthAndDay) {
  return moment.utc(monthAndDay, "MM-DD").format("D MMMM");
}
