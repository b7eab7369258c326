import { addDays } from "../../calendar/index.js";

/**
 * Returns the exemption that records[index] has in the area whose ascending records these are. A
 * record does not say which of its countries the exemption is for. On a travel day it is another
 * country's when the adjacent date is spent wholly in this area with no exemption.
 */
export function getAreaExemption(records, index) {
  const { date, countryCodes, exemption } = records[index];
  if (!exemption || countryCodes.length === 1) return exemption;
  const adjoinsOrdinaryDay = [-1, 1].some((offset) => {
    const adjacentRecord = records[index + offset];
    return (
      adjacentRecord?.date === addDays(date, offset) &&
      adjacentRecord.countryCodes.length === 1 &&
      !adjacentRecord.exemption
    );
  });
  return adjoinsOrdinaryDay ? null : exemption;
}
