import { getCountryPhrase } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import useDayConflict from "../../hooks/residency/useDayConflict";
import { formatShortDate } from "../../utils/dates";
import Notice from "../ui/Notice";

export default function DayConflictNotice() {
  const { t } = useTranslation();
  const { conflict, addAction, dismissAction } = useDayConflict();
  if (!conflict) return null;

  const textKey = conflict.missingCodes.length > 0 ? "days.conflict" : "days.returnConflict";
  const textValues = {
    date: formatShortDate(conflict.date),
    missing: conflict.missingCodes.map(getCountryPhrase).join(", "),
    last: getCountryPhrase(conflict.countryCodes.at(-1)),
    recorded: conflict.recordedCodes.map(getCountryPhrase).join(", ") || t("residency.atSea"),
  };
  return (
    <Notice
      tone="warning"
      icon="git-compare"
      title={t(`${textKey}.title`, textValues)}
      text={t(`${textKey}.text`, textValues)}
      links={[
        { label: t("days.conflict.add"), onPress: addAction.runAction },
        { label: t("days.conflict.keep"), onPress: dismissAction.runAction },
      ]}
    />
  );
}
