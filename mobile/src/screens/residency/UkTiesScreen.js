import { formatYearPeriod, getUkTaxYear } from "@bideworth/domain/residency";
import UkTieOptions from "../../components/residency/UkTieOptions";
import UkTiesReview from "../../components/residency/UkTiesReview";
import ResourceView from "../../components/ui/ResourceView";
import StepFlow from "../../components/ui/StepFlow";
import useUkTiesFlow from "../../hooks/residency/useUkTiesFlow";

const ICONS_BY_QUESTION = {
  wasResidentInPriorThreeYears: "time",
  hasFamilyTie: "people",
  hasAccommodationTie: "home",
  hasWorkTie: "briefcase",
  hasNinetyDayTie: "calendar",
  hasCountryTie: "moon",
};

export default function UkTiesScreen({ route }) {
  const { flow, recordedTies, questionNames, previewResource } = useUkTiesFlow(route.params);
  const { answers, updateAnswers } = flow;
  const year = formatYearPeriod(getUkTaxYear(route.params.startYear));

  const createQuestionView = (name) => ({
    icon: ICONS_BY_QUESTION[name],
    content: (
      <UkTieOptions
        value={answers[name]}
        recordedValue={recordedTies[name]}
        onChange={(value) => updateAnswers({ [name]: value })}
      />
    ),
  });
  const views = {
    ...Object.fromEntries(questionNames.map((name) => [name, createQuestionView(name)])),
    review: {
      content: (
        <ResourceView resource={previewResource}>
          {(preview) => (
            <UkTiesReview
              year={year}
              questionNames={questionNames}
              answers={answers}
              preview={preview}
              onEdit={flow.editStep}
            />
          )}
        </ResourceView>
      ),
    },
  };

  return <StepFlow flow={flow} views={views} textKey="residency.ukTies" textValues={{ year }} />;
}
