import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import CountryList from "../ui/CountryList";
import IconButton from "../ui/IconButton";
import PickerModal from "../ui/PickerModal";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

export default function DayCountries({ editor }) {
  const { t } = useTranslation();
  const { countryCodes } = editor;

  return (
    <>
      <SectionTitle title={t("days.countries.title")} />
      <Card isGroup>
        {countryCodes.map((code, index) => (
          <Row
            key={`${index}:${code}`}
            emoji={getCountryFlag(code)}
            title={getCountryName(code)}
            detail={index === countryCodes.length - 1 && t("days.countries.endedHere")}
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                label={t("days.countries.remove", { country: getCountryName(code) })}
                onPress={() => editor.removeCountry(index)}
              />
            }
          />
        ))}
        {editor.canAddCountry && (
          <Row
            icon="add"
            title={t("days.countries.add")}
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
      <Text variant="detail">{t("days.countries.orderNote")}</Text>
      <PickerModal
        disclosure={editor.pickerDisclosure}
        title={t("days.countries.add")}
        list={CountryList}
        suggestedValues={editor.suggestedCodes}
        onSelect={editor.addCountry}
      />
    </>
  );
}
