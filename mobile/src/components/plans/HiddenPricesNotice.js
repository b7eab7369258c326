import { useTranslation } from "react-i18next";
import useHideBalances from "../../hooks/useHideBalances";
import Notice from "../ui/Notice";

/** Hidden balances mask every amount, so this offers the prices back before anyone buys. */
export default function HiddenPricesNotice() {
  const { t } = useTranslation();
  const { hideBalances, toggleHideBalances } = useHideBalances();
  if (!hideBalances) return null;
  return (
    <Notice
      icon="eye-off"
      title={t("plans.hiddenPrices.title")}
      link={{ label: t("plans.hiddenPrices.show"), onPress: toggleHideBalances }}
    />
  );
}
