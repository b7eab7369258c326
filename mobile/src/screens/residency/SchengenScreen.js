import { useTranslation } from "react-i18next";
import SchengenCard from "../../components/residency/SchengenCard";
import SchengenStayResult from "../../components/residency/SchengenStayResult";
import DateCalendar from "../../components/ui/DateCalendar";
import IconButton from "../../components/ui/IconButton";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import Text from "../../components/ui/Text";
import useSchengen from "../../hooks/residency/useSchengen";

export default function SchengenScreen({ navigation }) {
  const { t } = useTranslation();
  const { resource, setEntryDate } = useSchengen();

  return (
    <Screen
      title={t("residency.schengen.title")}
      refreshable={resource}
      actions={
        <IconButton
          icon="information-circle-outline"
          label={t("residency.schengen.explain")}
          onPress={() => navigation.navigate("RuleExplanation", { isSchengen: true })}
        />
      }
    >
      <ResourceView resource={resource}>
        {({ summary, stay, entryDate, minDate, maxDate }) => (
          <>
            <SchengenCard summary={summary} />
            <SectionTitle title={t("residency.schengen.calculator")} />
            <SchengenStayResult entryDate={entryDate} stay={stay} />
            <Text variant="detail">{t("residency.schengen.calculatorNote")}</Text>
            <DateCalendar
              date={entryDate}
              minDate={minDate}
              maxDate={maxDate}
              onChange={setEntryDate}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
