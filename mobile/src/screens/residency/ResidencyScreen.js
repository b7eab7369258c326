import { useTranslation } from "react-i18next";
import LimitCard from "../../components/residency/LimitCard";
import TrackingNotices from "../../components/residency/TrackingNotices";
import Card from "../../components/ui/Card";
import IconButton from "../../components/ui/IconButton";
import Notice from "../../components/ui/Notice";
import PeriodSelector from "../../components/ui/PeriodSelector";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";
import Text from "../../components/ui/Text";
import useResidencyOverview from "../../hooks/residency/useResidencyOverview";

export default function ResidencyScreen({ navigation }) {
  const { t } = useTranslation();
  const { resource, year, setYear, hasPreviousYear, hasNextYear, earlierDaysNotice } =
    useResidencyOverview();
  const addTripLink = {
    label: t("residency.trip.title"),
    onPress: () => navigation.navigate("AddTrip"),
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
      <Card isGroup>
        <PeriodSelector
          title={String(year)}
          previous={{
            label: t("residency.previousYear"),
            disabled: !hasPreviousYear,
            onPress: () => setYear(year - 1),
          }}
          next={{
            label: t("residency.nextYear"),
            disabled: !hasNextYear,
            onPress: () => setYear(year + 1),
          }}
        />
      </Card>
      <ResourceView resource={resource}>
        {({ summaries, unassignedDayCount, earlierEmptyDayCount }) => (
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
            {earlierEmptyDayCount > 0 && earlierDaysNotice.isVisible && (
              <Notice
                title={t("residency.earlierDays.title", { count: earlierEmptyDayCount })}
                text={t("residency.earlierDays.text")}
                links={[
                  addTripLink,
                  {
                    label: t("residency.earlierDays.importPhotos"),
                    onPress: () => navigation.navigate("PhotoImport"),
                  },
                ]}
                onDismiss={earlierDaysNotice.dismissNotice}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
