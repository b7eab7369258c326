import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import CountryList from "../../components/ui/CountryList";
import IconButton from "../../components/ui/IconButton";
import PickerModal from "../../components/ui/PickerModal";
import ResourceView from "../../components/ui/ResourceView";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import SwitchRow from "../../components/ui/SwitchRow";
import Text from "../../components/ui/Text";
import useDayEditor from "../../hooks/residency/useDayEditor";
import { formatDate } from "../../utils/dates";

export default function DayScreen({ route }) {
  const { t } = useTranslation();
  const editor = useDayEditor(route.params);
  const { countryCodes, dayRecord, saveAction } = editor;

  return (
    <Screen
      title={formatDate(route.params.date, "ddd D MMMM YYYY")}
      subtitle={dayRecord && t(`residency.sources.${dayRecord.source}`)}
      backGuard={editor.backGuard}
      footer={
        <Button
          label={t("common.save")}
          disabled={!editor.isDirty}
          isLoading={saveAction.isPending}
          onPress={saveAction.runAction}
        />
      }
    >
      <ResourceView resource={editor.resource}>
        {() => (
          <>
            <SectionTitle title={t("residency.day.countries")} />
            <Card isGroup>
              {countryCodes.map((code, index) => (
                <Row
                  key={`${index}:${code}`}
                  emoji={getCountryFlag(code)}
                  title={getCountryName(code)}
                  detail={index === countryCodes.length - 1 && t("residency.day.endedHere")}
                  trailing={
                    <IconButton
                      icon="close"
                      color="textSecondary"
                      label={t("residency.day.remove", { country: getCountryName(code) })}
                      onPress={() => editor.removeCountry(index)}
                    />
                  }
                />
              ))}
              {editor.canAddCountry && (
                <Row
                  icon="add"
                  title={t("residency.day.add")}
                  onPress={editor.pickerDisclosure.onOpen}
                />
              )}
              {countryCodes.length === 0 && (
                <SwitchRow
                  icon="boat"
                  tone="info"
                  title={t("residency.atSea")}
                  isOn={editor.isAtSea}
                  onChange={editor.setIsAtSea}
                />
              )}
            </Card>
            <Text variant="detail">{t("residency.day.orderNote")}</Text>
          </>
        )}
      </ResourceView>
      <PickerModal
        disclosure={editor.pickerDisclosure}
        title={t("residency.day.add")}
        list={CountryList}
        suggestedValues={editor.suggestedCodes}
        onSelect={editor.addCountry}
      />
    </Screen>
  );
}
