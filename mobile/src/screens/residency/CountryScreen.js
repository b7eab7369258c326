import { useCallback } from "react";
import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import CountrySummaryCard from "../../components/residency/CountrySummaryCard";
import MonthGrid from "../../components/residency/MonthGrid";
import RuleCard from "../../components/residency/RuleCard";
import StayTimeline from "../../components/residency/StayTimeline";
import UkTiesNotice from "../../components/residency/UkTiesNotice";
import IconButton from "../../components/ui/IconButton";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import useCountryDetail from "../../hooks/residency/useCountryDetail";

export default function CountryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { countryCode } = route.params;
  const { resource, shiftMonth, removeStay } = useCountryDetail(route.params);
  const openDay = useCallback((date) => navigation.navigate("Day", { date }), [navigation]);
  const editStay = ({ firstDate, lastDate }) =>
    navigation.navigate("AddTrip", { replacedStay: { countryCode, firstDate, lastDate } });

  return (
    <Screen
      title={`${getCountryFlag(countryCode)} ${getCountryName(countryCode)}`}
      refreshable={resource}
      actions={
        <IconButton
          icon="share-outline"
          label={t("residency.report.title")}
          onPress={() => navigation.navigate("DayReport", route.params)}
        />
      }
    >
      <ResourceView resource={resource}>
        {({ summary, month, stays }) => (
          <>
            <CountrySummaryCard summary={summary} />
            {summary.rule && !summary.rule.isSameAsLimit && <RuleCard summary={summary} />}
            {countryCode === "GB" && <UkTiesNotice rule={summary.rule} />}
            <MonthGrid
              countryCode={countryCode}
              month={month}
              onShiftMonth={shiftMonth}
              onSelectDate={openDay}
            />
            <SectionTitle
              title={t("residency.stays.title")}
              link={{
                label: t("trips.title"),
                onPress: () =>
                  navigation.navigate("AddTrip", { countryCode, visibleDate: month.days[0].date }),
              }}
            />
            <StayTimeline stays={stays} onEditStay={editStay} onRemoveStay={removeStay} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
