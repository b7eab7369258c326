import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatMonthAndDay, getToday } from "../../utils/dates";
import DateCalendar from "../ui/DateCalendar";
import OptionCard from "../ui/OptionCard";

const COMMON_YEAR_STARTS = ["01-01", "04-06", "07-01"];

export default function YearStartOptions({ yearStart, onChange }) {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(!COMMON_YEAR_STARTS.includes(yearStart));
  const getDateThisYear = (monthAndDay) => `${getToday().slice(0, 4)}-${monthAndDay}`;

  function selectCommonStart(commonStart) {
    setIsCustom(false);
    onChange(commonStart);
  }

  return (
    <>
      {COMMON_YEAR_STARTS.map((commonStart) => (
        <OptionCard
          key={commonStart}
          title={formatMonthAndDay(commonStart)}
          detail={t(`residency.limit.yearStarts.${commonStart}`)}
          isSelected={!isCustom && yearStart === commonStart}
          onPress={() => selectCommonStart(commonStart)}
        />
      ))}
      <OptionCard
        title={t("residency.limit.anotherDate")}
        isSelected={isCustom}
        onPress={() => setIsCustom(true)}
      />
      {isCustom && (
        <DateCalendar
          date={getDateThisYear(yearStart)}
          minDate={getDateThisYear("01-01")}
          maxDate={getDateThisYear("12-31")}
          onChange={(date) => onChange(date.slice(5))}
        />
      )}
    </>
  );
}
