import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import CountrySummaryCard from "../../components/residency/CountrySummaryCard";
import MonthGrid from "../../components/residency/MonthGrid";
import StayTimeline from "../../components/residency/StayTimeline";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import useCountryDetail from "../../hooks/residency/useCountryDetail";

export default function CountryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { countryCode } = route.params;
  const { resource, shiftMonth, removeStay } = useCountryDetail(route.params);

  return (
    <Screen
      title={`${getCountryFlag(countryCode)} ${getCountryName(countryCode)}`}
      refreshable={resource}
    >
      <ResourceView resource={resource}>
        {({ summary, month, stays }) => (
          <>
            <CountrySummaryCard summary={summary} />
            <MonthGrid
              month={month}
              onShiftMonth={shiftMonth}
              onSelectDate={(date) => navigation.navigate("Day", { date })}
            />
            <SectionTitle
              title={t("residency.stays.title")}
              link={{
                label: t("residency.trip.title"),
                onPress: () => navigation.navigate("AddTrip", { countryCode }),
              }}
            />
            <StayTimeline stays={stays} onRemoveStay={removeStay} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
