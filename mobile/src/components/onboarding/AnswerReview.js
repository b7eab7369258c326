import { getCountryName } from "@bideworth/domain/countries";
import { HELP_TOPICS } from "@bideworth/domain/onboarding";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/dates";
import ReviewList from "../ui/ReviewList";

export default function AnswerReview({ answers, onEdit }) {
  const { t } = useTranslation();
  const valuesByStepId = {
    citizenships: answers.citizenships.map(getCountryName).join(", "),
    taxResidence: getCountryName(answers.taxResidence),
    helpTopics: HELP_TOPICS.filter((topic) => answers.helpTopics.includes(topic))
      .map((topic) => t(`onboarding.helpTopics.${topic}`))
      .join(", "),
    moving: t(`onboarding.moving.${answers.moving}`),
    ...(answers.moving === "yes" && {
      moveCountry: getCountryName(answers.moveCountry),
      moveDate: answers.moveDate ? formatDate(answers.moveDate) : t("onboarding.noMoveDate"),
    }),
  };
  const items = Object.entries(valuesByStepId).map(([stepId, value]) => ({
    stepId,
    value,
    label: t(`onboarding.steps.${stepId}.label`),
  }));
  return <ReviewList items={items} onEdit={onEdit} />;
}
