import { getLimit } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { listRecentCountryCodes } from "../../utils/recentCountries";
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

  return {
    resource,
    limits: [...countryCodes].map((countryCode) => getLimit(limits, countryCode)),
    editLimit: (countryCode) => navigation.navigate("Limit", getLimit(limits, countryCode)),
    pickerDisclosure: useDisclosure(),
  };
}
