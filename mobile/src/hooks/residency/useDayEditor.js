import {
  collapseCountryCodes,
  isObserved,
  isUpcomingPlan,
  MAX_COUNTRIES_PER_DAY,
  suggestCountryCodes,
} from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { enqueueDayWrites } from "../../sync/dayQueue";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useDisclosure from "../useDisclosure";
import useResidencyData from "./useResidencyData";

/** Edits one day. countryCodes is null for no record, and empty for at sea or in the air. */
export default function useDayEditor({ date }) {
  const navigation = useNavigation();
  const resource = useResidencyData();
  const { dayRecords = [], today } = resource.data ?? {};
  const [draft, setDraft] = useState(null);

  const dayRecord = dayRecords.find(
    (record) => record.date === date && (isObserved(record) || isUpcomingPlan(record, today)),
  );
  const { countryCodes = null } = draft ?? dayRecord ?? {};
  const listedCodes = countryCodes ?? [];
  const setListedCodes = (codes) =>
    setDraft({ countryCodes: codes.length > 0 ? collapseCountryCodes(codes) : null });

  const saveAction = useAction(async () => {
    await enqueueDayWrites([{ date, countryCodes, source: date > today ? "planned" : "manual" }]);
    navigation.goBack();
  });

  return {
    resource,
    dayRecord,
    countryCodes: listedCodes,
    suggestedCodes: suggestCountryCodes(dayRecords, date),
    canAddCountry: listedCodes.length < MAX_COUNTRIES_PER_DAY,
    addCountry: (countryCode) => setListedCodes([...listedCodes, countryCode]),
    removeCountry: (removedIndex) =>
      setListedCodes(listedCodes.filter((_, index) => index !== removedIndex)),
    isAtSea: countryCodes?.length === 0,
    setIsAtSea: (isAtSea) => setDraft({ countryCodes: isAtSea ? [] : null }),
    isDirty: draft !== null,
    saveAction,
    backGuard: useBackGuard({ isDirty: draft !== null }),
    pickerDisclosure: useDisclosure(),
  };
}
