import { formatMoney } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import { usePreferencesStore } from "../stores/preferencesStore";

/** Returns formatMoney, or a function that returns the mask while balances are hidden. */
export default function useMoneyFormatter() {
  const { t } = useTranslation();
  const hideBalances = usePreferencesStore((state) => state.hideBalances);
  return hideBalances ? () => t("common.hiddenAmount") : formatMoney;
}
