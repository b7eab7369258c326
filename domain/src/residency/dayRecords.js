// dayRecord: { date, countryCodes, source }. countryCodes is in travel order; an empty list means
// at sea or in the air. A dayWrite has the same fields, and countryCodes null deletes the record.

/** Sources from lowest to highest rank. */
export const DAY_SOURCES = ["planned", "photo", "location", "manual"];

/** Collapses consecutive repeats, so that ES, ES, FR becomes ES, FR. */
export function collapseCountryCodes(countryCodes) {
  return countryCodes.filter((countryCode, index) => countryCode !== countryCodes[index - 1]);
}

/** Returns true when dayRecord exists and states where the user was, as opposed to a plan. */
export function isObserved(dayRecord) {
  return Boolean(dayRecord) && dayRecord.source !== "planned";
}

export function isUpcomingPlan(dayRecord, today) {
  return dayRecord?.source === "planned" && dayRecord.date >= today;
}

export function indexByDate(dayRecords) {
  return new Map(dayRecords.map((dayRecord) => [dayRecord.date, dayRecord]));
}

/**
 * Returns the record that results from dayWrite: null for a deletion, or existingRecord itself when
 * the write is outranked or changes nothing. Any write to a date after today is a plan.
 */
export function resolveDayWrite(existingRecord, dayWrite, today) {
  const source = dayWrite.date > today ? "planned" : dayWrite.source;
  if (existingRecord && DAY_SOURCES.indexOf(source) < DAY_SOURCES.indexOf(existingRecord.source)) {
    return existingRecord;
  }
  if (dayWrite.countryCodes === null) return null;

  const countryCodes = collapseCountryCodes(dayWrite.countryCodes);
  if (
    existingRecord?.source === source &&
    existingRecord.countryCodes.join() === countryCodes.join()
  ) {
    return existingRecord;
  }
  return { ...existingRecord, date: dayWrite.date, countryCodes, source };
}

/** Applies dayWrites in order. Returns the records by ascending date, and one revision per change. */
export function applyDayWrites({ dayRecords, dayWrites, today }) {
  const recordsByDate = indexByDate(dayRecords);
  const revisions = [];
  for (const dayWrite of dayWrites) {
    const oldRecord = recordsByDate.get(dayWrite.date) ?? null;
    const newRecord = resolveDayWrite(oldRecord, dayWrite, today);
    if (newRecord === oldRecord) continue;
    revisions.push({ date: dayWrite.date, oldRecord, newRecord });
    recordsByDate.set(dayWrite.date, newRecord);
  }
  const updatedRecords = [...recordsByDate.values()].filter(Boolean);
  return {
    dayRecords: updatedRecords.sort((first, second) => (first.date < second.date ? -1 : 1)),
    revisions,
  };
}
