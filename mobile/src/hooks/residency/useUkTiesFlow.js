import { previewUkTies } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { saveUkTies } from "../../services/residencyService";
import useStepFlow from "../useStepFlow";
import useResidencyData from "./useResidencyData";

const ASKED_NAMES = [
  "wasResidentInPriorThreeYears",
  "hasFamilyTie",
  "hasAccommodationTie",
  "hasWorkTie",
];

const QUESTION_STEPS = [
  ...ASKED_NAMES.map((id) => ({ id, isAnswered: (answers) => answers[id] !== undefined })),
  { id: "hasNinetyDayTie" },
  { id: "hasCountryTie", isIncluded: (answers) => answers.wasResidentInPriorThreeYears !== false },
];

export default function useUkTiesFlow({ startYear }) {
  const navigation = useNavigation();
  const resource = useResidencyData();
  const residency = resource.data;
  const savedAnswers = residency?.ukTies.find((answers) => answers.startYear === startYear);

  const flow = useStepFlow({
    steps: [...QUESTION_STEPS, { id: "review" }],
    initialAnswers: savedAnswers ?? { hasNinetyDayTie: null, hasCountryTie: null },
    async onFinish(answers) {
      await saveUkTies(startYear, answers);
      navigation.goBack();
    },
  });
  const { answers } = flow;

  return {
    flow,
    questionNames: QUESTION_STEPS.filter((step) => step.isIncluded?.(answers) ?? true).map(
      (step) => step.id,
    ),
    previewResource: {
      ...resource,
      data: residency && previewUkTies({ ...residency, startYear, answers }),
    },
  };
}
