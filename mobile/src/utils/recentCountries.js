const MAX_RECENT_COUNTRY_COUNT = 6;

/** Returns the countries of the ascending dayRecords, most recent first. */
export function listRecentCountryCodes(dayRecords = []) {
  const countryCodes = dayRecords.flatMap((record) => record.countryCodes).reverse();
  return [...new Set(countryCodes)].slice(0, MAX_RECENT_COUNTRY_COUNT);
}
