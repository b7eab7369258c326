import { getCurrencyName, HISTORY_RANGES } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import NetWorthCard from "../../components/home/NetWorthCard";
import NetWorthChart from "../../components/money/NetWorthChart";
import NetWorthSplit from "../../components/money/NetWorthSplit";
import OwnerFilter from "../../components/money/OwnerFilter";
import Notice from "../../components/ui/Notice";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";
import useNetWorthReport from "../../hooks/money/useNetWorthReport";

export default function NetWorthScreen({ route }) {
  const { t } = useTranslation();
  const { scope, resource, range, setRange } = useNetWorthReport(route.params);
  const rangeOptions = HISTORY_RANGES.map((value) => ({
    value,
    label: t(`money.netWorth.ranges.${value}`),
  }));

  return (
    <Screen title={t("home.netWorth")} subtitle={scope.title} refreshable={resource}>
      <OwnerFilter scope={scope} />
      <ResourceView resource={resource}>
        {({ netWorth, history, byType, byCurrency }) => (
          <>
            <NetWorthCard netWorth={netWorth} scope={scope} isDimmed={resource.isPlaceholder} />
            {history.length > 0 ? (
              <>
                <SegmentedControl options={rangeOptions} value={range} onChange={setRange} />
                <NetWorthChart history={history} currency={netWorth.currency} />
              </>
            ) : (
              <StateMessage
                icon="analytics"
                title={t("money.netWorth.noHistory.title")}
                text={t("money.netWorth.noHistory.text")}
              />
            )}
            {netWorth.missingRates.map(({ currency }) => (
              <Notice
                key={currency}
                tone="warning"
                icon="swap-horizontal"
                title={t("home.missingRate.title", { currency })}
                text={t("money.netWorth.missingRate")}
              />
            ))}
            <NetWorthSplit
              title={t("money.netWorth.byType")}
              subtotals={byType}
              currency={netWorth.currency}
              getLabel={(type) => t(`money.types.${type}`)}
            />
            <NetWorthSplit
              title={t("money.netWorth.byCurrency")}
              subtotals={byCurrency}
              currency={netWorth.currency}
              getLabel={getCurrencyName}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
