import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import CountryList from "../../components/ui/CountryList";
import LinkButton from "../../components/ui/LinkButton";
import PickerModal from "../../components/ui/PickerModal";
import QuestionHeading from "../../components/ui/QuestionHeading";
import ResourceView from "../../components/ui/ResourceView";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";
import SwitchRow from "../../components/ui/SwitchRow";
import useFixDays from "../../hooks/residency/useFixDays";
import { formatDate } from "../../utils/dates";

export default function FixDaysScreen({ navigation }) {
  const { t } = useTranslation();
  const fixDays = useFixDays();
  const { date, skippedCount, followingDayCount, assignCountries } = fixDays;

  return (
    <Screen
      title={t("residency.fix.title")}
      subtitle={date && t("residency.fix.remaining", { count: fixDays.remainingCount })}
      actions={
        fixDays.undoAssignment && (
          <LinkButton label={t("common.undo")} onPress={fixDays.undoAssignment} />
        )
      }
      footer={
        date && (
          <Button variant="outlined" label={t("residency.fix.skip")} onPress={fixDays.skipDates} />
        )
      }
    >
      <ResourceView resource={fixDays.resource}>
        {() =>
          date ? (
            <>
              <QuestionHeading
                icon="calendar"
                tone="warning"
                title={formatDate(date, "ddd D MMMM YYYY")}
                text={t("residency.fix.question")}
              />
              {followingDayCount > 0 && (
                <Card isGroup>
                  <SwitchRow
                    title={t("residency.fix.sameForNext", { count: followingDayCount })}
                    isOn={fixDays.appliesToFollowingDays}
                    onChange={fixDays.setAppliesToFollowingDays}
                  />
                </Card>
              )}
              <Card isGroup>
                {fixDays.suggestedCodes.map((code) => (
                  <Row
                    key={code}
                    emoji={getCountryFlag(code)}
                    title={getCountryName(code)}
                    detail={t("residency.fix.suggested")}
                    onPress={() => assignCountries([code])}
                  />
                ))}
                <Row
                  icon="search"
                  tone="secondary"
                  title={t("residency.fix.pickCountry")}
                  onPress={fixDays.pickerDisclosure.onOpen}
                />
                <Row
                  icon="boat"
                  tone="info"
                  title={t("residency.atSea")}
                  onPress={() => assignCountries([])}
                />
              </Card>
            </>
          ) : (
            <StateMessage
              icon="checkmark-done"
              tone="success"
              title={
                skippedCount > 0
                  ? t("residency.fix.skipped", { count: skippedCount })
                  : t("residency.fix.complete")
              }
              text={t(
                skippedCount > 0 ? "residency.fix.skippedText" : "residency.fix.completeText",
              )}
              button={{ label: t("common.done"), onPress: navigation.goBack }}
            />
          )
        }
      </ResourceView>
      <PickerModal
        disclosure={fixDays.pickerDisclosure}
        title={t("residency.fix.question")}
        list={CountryList}
        onSelect={(code) => assignCountries([code])}
      />
    </Screen>
  );
}
