import { DAY_EXEMPTIONS } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import OptionSheet from "../ui/OptionSheet";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

export default function DayExemption({ editor }) {
  const { t } = useTranslation();
  const { exemption, repeatableDayCount, updateFields } = editor;
  const options = [null, ...DAY_EXEMPTIONS].map((value) => ({
    value,
    title: t(`days.exemptions.${value ?? "none"}.title`),
    detail: t(`days.exemptions.${value ?? "none"}.text`),
  }));

  return (
    <>
      <Card isGroup>
        <Row
          icon="shield-checkmark"
          tone="secondary"
          title={t("days.exemptions.title")}
          value={options.find((option) => option.value === exemption).title}
          onPress={editor.exemptionDisclosure.onOpen}
        />
        {repeatableDayCount > 0 && (
          <SwitchRow
            icon="repeat"
            tone="secondary"
            title={t("days.exemptions.repeat", { count: repeatableDayCount })}
            isOn={editor.isExemptionRepeated}
            onChange={(isExemptionRepeated) => updateFields({ isExemptionRepeated })}
          />
        )}
      </Card>
      {exemption && <Text variant="detail">{t("days.exemptions.note")}</Text>}
      <OptionSheet
        disclosure={editor.exemptionDisclosure}
        title={t("days.exemptions.question")}
        options={options}
        value={exemption}
        onChange={(value) => updateFields({ exemption: value })}
      />
    </>
  );
}
