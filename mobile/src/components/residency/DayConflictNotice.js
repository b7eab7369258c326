import { getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import useDayConflict from "../../hooks/residency/useDayConflict";
import { formatShortDate } from "../../utils/dates";
import Notice from "../ui/Notice";

export default function DayConflictNotice() {
  const { t } = useTranslation();
  const { conflict, addAction, dismissAction } = useDayConflict();
  if (!conflict) return null;

  const textValues = {
    date: formatShortDate(conflict.date),
    missing: conflict.missingCodes.map(getCountryName).join(", "),
    recorded: conflict.recordedCodes.map(getCountryName).join(", ") || t("residency.atSea"),
  };
  return (
    <Notice
      tone="warning"
      icon="git-compare"
      title={t("days.conflict.title", textValues)}
      text={t("days.conflict.text", textValues)}
      links={[
        { label: t("days.conflict.add"), onPress: addAction.runAction },
        { label: t("days.conflict.keep"), onPress: dismissAction.runAction },
      ]}
    />
  );
}
