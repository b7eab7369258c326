import { addDays } from "../../calendar/index.js";
import { getAreaExemption } from "./exemptions.js";
import { getMidnightCountryCode, listRecordDates } from "./presence.js";
import { listUkDates } from "./unitedKingdom.js";

function isPresentAtMidnight(countryCode, record) {
  return getMidnightCountryCode(record) === countryCode;
}

/** Returns true when the day began in the country and left it, even if it then returned. */
function isDepartureDay(countryCode, record, previousRecord) {
  return (
    record.countryCodes[0] === countryCode &&
    record.countryCodes.some((code) => code !== countryCode) &&
    previousRecord?.date === addDays(record.date, -1) &&
    isPresentAtMidnight(countryCode, previousRecord)
  );
}

const PREDICATES_BY_DAY_TYPE = {
  anyPart: () => true,
  midnight: isPresentAtMidnight,
  arrival: (countryCode, record, previousRecord) =>
    !isDepartureDay(countryCode, record, previousRecord),
};

/** Returns the dates that `rule` counts, given the ascending records of its tax area. */
export function listCountedDates(rule, { records, taxYear, ukStatus }) {
  const { countryCode, dayType, exemptions } = rule;
  if (countryCode === "GB") return listUkDates(records, { taxYear, ukStatus });
  const isCounted = PREDICATES_BY_DAY_TYPE[dayType];
  return listRecordDates(
    records.filter(
      (record, index) =>
        isCounted(countryCode, record, records[index - 1]) &&
        !(record.exemption && exemptions.includes(getAreaExemption(records, index))),
    ),
  );
}
