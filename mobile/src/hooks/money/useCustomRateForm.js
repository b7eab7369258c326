import { parseRate } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { saveCustomRate } from "../../services/accountService";
import useAction from "../useAction";

export default function useCustomRateForm({ currency, anchorCurrency, unitsPerAnchor = "" }) {
  const navigation = useNavigation();
  const [rateText, setRateText] = useState(unitsPerAnchor);

  async function saveRate() {
    await saveCustomRate({ currency, anchorCurrency, unitsPerAnchor: parseRate(rateText) });
    navigation.goBack();
  }

  return { rateText, setRateText, saveAction: useAction(saveRate, { hasInlineError: true }) };
}
