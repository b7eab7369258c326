import { getLimit } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { saveSchengenPreference } from "../../services/residencyService";
import { listRecentCountryCodes } from "../../utils/recentCountries";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";
import useResidencyData from "./useResidencyData";

export default function useResidencySettings() {
  const navigation = useNavigation();
  const resource = useResidencyData();
  const { limits = [], dayRecords } = resource.data ?? {};
  const countryCodes = new Set([
    ...limits.map((limit) => limit.countryCode),
    ...listRecentCountryCodes(dayRecords),
  ]);
  const [schengenChoice, setSchengenChoice] = useState(null);
  const schengenAction = useAction(saveSchengenPreference);

  /** Moves the switch at once, and back again if the save fails. */
  async function setIsSchengenShown(isShown) {
    setSchengenChoice(isShown);
    const isSaved = await schengenAction.runAction(isShown);
    if (!isSaved) setSchengenChoice(null);
  }

  return {
    resource,
    limits: [...countryCodes].map((countryCode) => getLimit(limits, countryCode)),
    editLimit: (countryCode) => navigation.navigate("Limit", getLimit(limits, countryCode)),
    isSchengenShown: schengenChoice ?? resource.data?.isSchengenShown,
    setIsSchengenShown,
    pickerDisclosure: useDisclosure(),
  };
}
