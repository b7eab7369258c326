import {
  collapseCountryCodes,
  isObserved,
  isUpcomingPlan,
  listStays,
  MAX_COUNTRIES_PER_DAY,
  suggestCountryCodes,
} from "@bideworth/domain/residency";
import { addDays, listDates } from "@bideworth/domain/calendar";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { DAY_DETAILS_RESOURCE, saveDayDetails } from "../../services/dayService";
import { enqueueDayWrites } from "../../sync/dayQueue";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useDisclosure from "../useDisclosure";
import useResource from "../useResource";
import useResidencyData from "./useResidencyData";

/** Returns date's record, the countries to suggest for it, and the later dates of its stay. */
function describeDay({ dayRecords = [], today } = {}, date) {
  const dayRecord = dayRecords.find(
    (record) => record.date === date && (isObserved(record) || isUpcomingPlan(record, today)),
  );
  const stay = listStays({ dayRecords, countryCode: dayRecord?.countryCodes.at(-1), today }).find(
    ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
  );
  return {
    dayRecord,
    suggestedCodes: suggestCountryCodes(dayRecords, date),
    laterStayDates: stay ? listDates(addDays(date, 1), stay.lastDate) : [],
  };
}

/**
 * Edits one day. `changes` holds only the fields that the user touched, so a note or an exemption
 * leaves the day's source as it is. countryCodes is null for no record, and empty for at sea.
 */
export default function useDayEditor({ date }) {
  const navigation = useNavigation();
  const resource = useResidencyData();
  const detailsResource = useResource(DAY_DETAILS_RESOURCE, { date });
  const [changes, setChanges] = useState({});
  const { dayRecord, suggestedCodes, laterStayDates } = useMemo(
    () => describeDay(resource.data, date),
    [resource.data, date],
  );

  const {
    countryCodes = null,
    exemption = null,
    isExemptionRepeated = false,
    note,
    documentId = null,
  } = { ...dayRecord, ...detailsResource.data, ...changes };
  const isDirty = Object.keys(changes).length > 0;
  const listedCodes = countryCodes ?? [];
  const updateFields = (fields) => setChanges((previous) => ({ ...previous, ...fields }));
  const setListedCodes = (codes) =>
    updateFields({ countryCodes: codes.length > 0 ? collapseCountryCodes(codes) : null });

  // Transit lasts one night at most, so it is never repeated.
  const canRepeatExemption = "exemption" in changes && exemption !== "transit";
  const repeatableDates = canRepeatExemption ? laterStayDates : [];

  function listDayWrites() {
    const dayWrites = [];
    if ("countryCodes" in changes) {
      const source = date > resource.data.today ? "planned" : "manual";
      dayWrites.push({ date, countryCodes, source });
    }
    if (listedCodes.length > 0 && ("countryCodes" in changes || "exemption" in changes)) {
      const exemptDates = isExemptionRepeated ? [date, ...repeatableDates] : [date];
      dayWrites.push(...exemptDates.map((exemptDate) => ({ date: exemptDate, exemption })));
    }
    return dayWrites;
  }

  const saveAction = useAction(async () => {
    if ("note" in changes || "documentId" in changes) {
      await saveDayDetails(date, { note: note?.trim() || null, documentId });
    }
    await enqueueDayWrites(listDayWrites());
    navigation.goBack();
  });

  return {
    resource,
    detailsResource,
    dayRecord,
    countryCodes: listedCodes,
    suggestedCodes,
    canAddCountry: listedCodes.length < MAX_COUNTRIES_PER_DAY,
    addCountry: (countryCode) => setListedCodes([...listedCodes, countryCode]),
    removeCountry: (removedIndex) =>
      setListedCodes(listedCodes.filter((_, index) => index !== removedIndex)),
    isAtSea: countryCodes?.length === 0,
    setIsAtSea: (isAtSea) => updateFields({ countryCodes: isAtSea ? [] : null }),
    exemption,
    isExemptionRepeated,
    repeatableDayCount: repeatableDates.length,
    note: note ?? "",
    documentId,
    updateFields,
    isDirty,
    saveAction,
    backGuard: useBackGuard({ isDirty }),
    pickerDisclosure: useDisclosure(),
    exemptionDisclosure: useDisclosure(),
  };
}
