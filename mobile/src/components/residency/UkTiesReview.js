import { useTranslation } from "react-i18next";
import Notice from "../ui/Notice";
import ReviewList from "../ui/ReviewList";

export default function UkTiesReview({ year, questionNames, answers, preview, onEdit }) {
  const { t } = useTranslation();
  const items = questionNames.map((name) => {
    const answer = t((answers[name] ?? preview.recordedTies[name]) ? "common.yes" : "common.no");
    return {
      stepId: name,
      label: t(`residency.ukTies.steps.${name}.label`),
      value: answers[name] === null ? t("residency.ukTies.fromRecord", { answer }) : answer,
    };
  });

  return (
    <>
      <Notice
        icon="link"
        title={t("residency.ukTies.tieCount", { count: preview.tieCount, year })}
        text={t("residency.ukTies.limit", { maxDays: preview.maxDays })}
      />
      <ReviewList items={items} onEdit={onEdit} />
    </>
  );
}
