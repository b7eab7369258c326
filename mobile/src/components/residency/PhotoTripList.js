import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import { FlatList, Linking, StyleSheet } from "react-native";
import { formatDateRange } from "../../utils/dates";
import Notice from "../ui/Notice";
import OptionCard from "../ui/OptionCard";
import QuestionHeading from "../ui/QuestionHeading";
import ScrollContainer from "../ui/ScrollContainer";

export default function PhotoTripList({ trips, excludedTripIds, isAccessLimited, onToggle }) {
  const { t } = useTranslation();

  return (
    <ScrollContainer
      component={FlatList}
      hasFooter
      data={trips}
      extraData={excludedTripIds}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <QuestionHeading
            title={t("days.photos.previewTitle", { count: trips.length })}
            text={t("days.photos.previewText")}
          />
          {isAccessLimited && (
            <Notice
              tone="warning"
              icon="images"
              title={t("days.photos.empty.limited.title")}
              text={t("days.photos.empty.limited.text")}
              links={[{ label: t("days.openSettings"), onPress: () => Linking.openSettings() }]}
            />
          )}
        </>
      }
      renderItem={({ item: { id, countryCode, dates } }) => (
        <OptionCard
          role="checkbox"
          emoji={getCountryFlag(countryCode)}
          title={getCountryName(countryCode)}
          detail={formatDateRange(dates[0], dates.at(-1))}
          value={t("residency.days", { count: dates.length })}
          isSelected={!excludedTripIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 12 } });
