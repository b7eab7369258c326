import { useTranslation } from "react-i18next";
import LimitCard from "../../components/residency/LimitCard";
import SchengenCard from "../../components/residency/SchengenCard";
import TrackingNotices from "../../components/residency/TrackingNotices";
import UkTiesNotice from "../../components/residency/UkTiesNotice";
import YearSelector from "../../components/residency/YearSelector";
import Card from "../../components/ui/Card";
import IconButton from "../../components/ui/IconButton";
import Notice from "../../components/ui/Notice";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import StateMessage from "../../components/ui/StateMessage";
import Text from "../../components/ui/Text";
import useResidencyOverview from "../../hooks/residency/useResidencyOverview";
import { formatShortDate } from "../../utils/dates";

export default function ResidencyScreen({ navigation }) {
  const { t } = useTranslation();
  const {
    resource,
    year,
    visibleDate,
    shiftYear,
    hasPreviousYear,
    hasNextYear,
    earlierDaysNotice,
    newYearNotice,
    ukTiesNotice,
  } = useResidencyOverview();
  const addTripLink = {
    label: t("trips.title"),
    onPress: () => navigation.navigate("AddTrip", { visibleDate }),
  };

  return (
    <Screen
      title={t("common.tabs.Residency")}
      refreshable={resource}
      actions={
        <>
          <IconButton isOutlined icon="add" {...addTripLink} />
          <IconButton
            isOutlined
            icon="options-outline"
            label={t("residency.settings.title")}
            onPress={() => navigation.navigate("ResidencySettings")}
          />
        </>
      }
    >
      <YearSelector
        title={String(year)}
        hasPreviousYear={hasPreviousYear}
        hasNextYear={hasNextYear}
        onShiftYear={shiftYear}
      />
      <ResourceView resource={resource}>
        {({
          summaries,
          unansweredUkRule,
          schengenSummary,
          unassignedDayCount,
          earlierEmptyDates,
          isNewYear,
        }) => (
          <>
            <TrackingNotices />
            {unassignedDayCount > 0 && (
              <Notice
                tone="warning"
                icon="calendar"
                title={t("residency.unassignedDays", { count: unassignedDayCount })}
                link={{
                  label: t("residency.fix.title"),
                  onPress: () => navigation.navigate("FixDays"),
                }}
              />
            )}
            {unansweredUkRule && ukTiesNotice.isVisible && (
              <UkTiesNotice rule={unansweredUkRule} onDismiss={ukTiesNotice.dismissNotice} />
            )}
            {summaries.map((summary) => (
              <LimitCard
                key={summary.countryCode}
                summary={summary}
                onPress={() =>
                  navigation.navigate("Country", { countryCode: summary.countryCode, year })
                }
              />
            ))}
            {summaries.length === 0 && (
              <Card isGroup>
                <StateMessage
                  icon="earth"
                  title={t("residency.empty.title", { year })}
                  text={t("residency.empty.text")}
                  button={{ ...addTripLink, label: t("residency.empty.button") }}
                />
              </Card>
            )}
            {summaries.some((summary) => summary.hasTravelDays) && (
              <Text variant="detail">{t("residency.travelDayNote")}</Text>
            )}
            {isNewYear && newYearNotice.isVisible && (
              <Notice
                icon="time"
                title={t("residency.newYear.title", { year: year - 1 })}
                text={t("residency.newYear.text")}
                links={[
                  {
                    label: t("residency.newYear.link", { year: year - 1 }),
                    onPress: () => shiftYear(-1),
                  },
                ]}
                onDismiss={newYearNotice.dismissNotice}
              />
            )}
            {earlierEmptyDates.length > 0 && earlierDaysNotice.isVisible && (
              <Notice
                title={t("residency.earlierDays.title", { count: earlierEmptyDates.length, year })}
                text={t("residency.earlierDays.text", {
                  date: formatShortDate(earlierEmptyDates[0]),
                })}
                links={[
                  {
                    ...addTripLink,
                    onPress: () =>
                      navigation.navigate("AddTrip", { visibleDate: earlierEmptyDates[0] }),
                  },
                  {
                    label: t("residency.earlierDays.importPhotos"),
                    onPress: () => navigation.navigate("PhotoImport"),
                  },
                ]}
                onDismiss={earlierDaysNotice.dismissNotice}
              />
            )}
            {schengenSummary && (
              <>
                <SectionTitle title={t("residency.schengen.section")} />
                <SchengenCard
                  summary={schengenSummary}
                  onPress={() => navigation.navigate("Schengen")}
                />
              </>
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
