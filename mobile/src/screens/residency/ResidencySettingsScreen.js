import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import TrackingSettings from "../../components/residency/TrackingSettings";
import Card from "../../components/ui/Card";
import CountryList from "../../components/ui/CountryList";
import PickerModal from "../../components/ui/PickerModal";
import ResourceView from "../../components/ui/ResourceView";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import SwitchRow from "../../components/ui/SwitchRow";
import Text from "../../components/ui/Text";
import useResidencySettings from "../../hooks/residency/useResidencySettings";
import { formatMonthAndDay } from "../../utils/dates";

export default function ResidencySettingsScreen() {
  const { t } = useTranslation();
  const { resource, limits, editLimit, isSchengenShown, setIsSchengenShown, pickerDisclosure } =
    useResidencySettings();

  return (
    <Screen title={t("residency.settings.title")}>
      <ResourceView resource={resource}>
        {() => (
          <>
            <TrackingSettings />
            <SectionTitle title={t("residency.settings.limits")} />
            <Card isGroup>
              {limits.map(({ countryCode, maxDays, yearStart, isTarget }) => (
                <Row
                  key={countryCode}
                  emoji={getCountryFlag(countryCode)}
                  title={getCountryName(countryCode)}
                  detail={t(isTarget ? "residency.settings.targetFrom" : "residency.countedFrom", {
                    date: formatMonthAndDay(yearStart),
                  })}
                  value={t("residency.days", { count: maxDays })}
                  onPress={() => editLimit(countryCode)}
                />
              ))}
              <Row
                icon="add"
                title={t("residency.settings.addLimit")}
                onPress={pickerDisclosure.onOpen}
              />
            </Card>
            <Text variant="detail">{t("residency.settings.limitsNote")}</Text>
            <SectionTitle title={t("residency.schengen.section")} />
            <Card isGroup>
              <SwitchRow
                icon="id-card"
                tone="info"
                title={t("residency.schengen.switch")}
                detail={t("residency.schengen.switchDetail")}
                isOn={isSchengenShown}
                onChange={setIsSchengenShown}
              />
            </Card>
          </>
        )}
      </ResourceView>
      <PickerModal
        disclosure={pickerDisclosure}
        title={t("residency.settings.addLimit")}
        list={CountryList}
        onSelect={editLimit}
      />
    </Screen>
  );
}
