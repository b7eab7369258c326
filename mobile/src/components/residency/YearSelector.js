import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import PeriodSelector from "../ui/PeriodSelector";

export default function YearSelector({ title, hasPreviousYear, hasNextYear, onShiftYear }) {
  const { t } = useTranslation();
  return (
    <Card isGroup>
      <PeriodSelector
        title={title}
        previous={{
          label: t("common.calendar.previous.year"),
          disabled: !hasPreviousYear,
          onPress: () => onShiftYear(-1),
        }}
        next={{
          label: t("common.calendar.next.year"),
          disabled: !hasNextYear,
          onPress: () => onShiftYear(1),
        }}
      />
    </Card>
  );
}
