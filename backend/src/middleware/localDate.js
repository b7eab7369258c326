import { getDayDifference, getUtcDate, isCalendarDate } from "@bideworth/domain/calendar";

/** Sets request.today to X-Local-Date when that is within one day of UTC, and otherwise to UTC. */
export function createLocalDateReader({ clock }) {
  return function readLocalDate(request, response, next) {
    const utcDate = getUtcDate(clock.getNow());
    const localDate = request.get("X-Local-Date");
    const isPlausible =
      isCalendarDate(localDate) && Math.abs(getDayDifference(utcDate, localDate)) <= 1;
    request.today = isPlausible ? localDate : utcDate;
    next();
  };
}
