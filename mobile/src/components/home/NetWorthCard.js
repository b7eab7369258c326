import { useTranslation } from "react-i18next";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import { formatShortDate } from "../../utils/dates";
import BalanceCard from "../money/BalanceCard";
import Sparkline from "./Sparkline";

export default function NetWorthCard({ netWorth, scope, history = [], isDimmed }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const formatWholeAmount = (amount) =>
    formatMoney(amount.replace("-", ""), netWorth.currency, { decimals: 0 });
  const { ownerFilter, getOwnerLabel } = scope;

  return (
    <BalanceCard
      label={
        ownerFilter
          ? t("home.netWorthFor", { owner: getOwnerLabel(ownerFilter) })
          : t("home.netWorth")
      }
      amount={netWorth.total}
      currency={netWorth.currency}
      aside={history.length > 0 && <Sparkline history={history} />}
      isDimmed={isDimmed}
      lines={[
        t("home.assetsAndDebts", {
          assets: formatWholeAmount(netWorth.assets),
          debts: formatWholeAmount(netWorth.debts),
        }),
        netWorth.areRatesStale &&
          t("home.ratesAsOf", { date: formatShortDate(netWorth.ratesAsOf) }),
      ]}
    />
  );
}
