import { maskAmounts } from "@bideworth/domain/advisor";
import { useTranslation } from "react-i18next";
import useHideBalances from "../useHideBalances";

/** Returns a function that masks the currency amounts in a text while balances are hidden. */
export default function useAmountMask() {
  const { t } = useTranslation();
  const { hideBalances } = useHideBalances();
  return (text) => (hideBalances ? maskAmounts(text, t("common.hiddenAmount")) : text);
}
