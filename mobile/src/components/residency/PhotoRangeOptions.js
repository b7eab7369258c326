import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/dates";
import OptionCard from "../ui/OptionCard";
import QuestionHeading from "../ui/QuestionHeading";

export default function PhotoRangeOptions({ ranges, selectedYearCount, onSelect }) {
  const { t } = useTranslation();

  return (
    <>
      <QuestionHeading
        icon="images"
        title={t("days.photos.rangeTitle")}
        text={t("days.photos.rangeText")}
      />
      {ranges.map(({ yearCount, firstDate }) => (
        <OptionCard
          key={yearCount}
          title={t("days.photos.range", { count: yearCount })}
          detail={t("days.photos.since", { date: formatDate(firstDate, "D MMMM YYYY") })}
          isSelected={yearCount === selectedYearCount}
          onPress={() => onSelect(yearCount)}
        />
      ))}
    </>
  );
}
