import { previewUkTies, UK_TIE_NAMES } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { saveUkTies } from "../../services/residencyService";
import useStepFlow from "../useStepFlow";
import useResidencyData from "./useResidencyData";

const QUESTION_NAMES = ["wasResidentInPriorThreeYears", ...UK_TIE_NAMES];

function isAsked(name, answers) {
  return name !== "hasCountryTie" || answers.wasResidentInPriorThreeYears !== false;
}

/** Each answer is true, false or null. Null is enough only for a tie that the day records decide. */
export default function useUkTiesFlow({ startYear }) {
  const navigation = useNavigation();
  const resource = useResidencyData();
  const residency = resource.data;
  const savedAnswers = residency?.ukTies.find((answers) => answers.startYear === startYear);
  const recordedTies = useMemo(
    () => (residency ? previewUkTies({ ...residency, startYear, answers: {} }).recordedTies : {}),
    [residency, startYear],
  );

  const questionSteps = QUESTION_NAMES.map((name) => ({
    id: name,
    isIncluded: (answers) => isAsked(name, answers),
    isAnswered: (answers) => (answers[name] ?? recordedTies[name]) !== undefined,
  }));
  const flow = useStepFlow({
    steps: [...questionSteps, { id: "review" }],
    initialAnswers: savedAnswers ?? Object.fromEntries(QUESTION_NAMES.map((name) => [name, null])),
    async onFinish(answers) {
      await saveUkTies(startYear, answers);
      navigation.goBack();
    },
  });
  const { answers } = flow;

  return {
    flow,
    recordedTies,
    questionNames: QUESTION_NAMES.filter((name) => isAsked(name, answers)),
    previewResource: {
      ...resource,
      data: residency && previewUkTies({ ...residency, startYear, answers }),
    },
  };
}
