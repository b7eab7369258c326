import { useTranslation } from "react-i18next";
import OptionCard from "../ui/OptionCard";

/** Yes and No. A tie that has a recordedValue also offers null, which follows the day records. */
export default function UkTieOptions({ value, recordedValue, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      {recordedValue !== undefined && (
        <OptionCard
          title={t("residency.ukTies.useRecord")}
          detail={t(
            recordedValue ? "residency.ukTies.recordSaysYes" : "residency.ukTies.recordSaysNo",
          )}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      )}
      <OptionCard
        title={t("common.yes")}
        isSelected={value === true}
        onPress={() => onChange(true)}
      />
      <OptionCard
        title={t("common.no")}
        isSelected={value === false}
        onPress={() => onChange(false)}
      />
    </>
  );
}
