import { saveOnboardingAnswers } from "../../services/profileService";
import { refreshProfile } from "../../stores/sessionStore";
import useStepFlow from "../useStepFlow";

const INITIAL_ANSWERS = {
  citizenships: [],
  taxResidence: null,
  helpTopics: [],
  moving: null,
  moveCountry: null,
  moveDate: null,
};

const STEPS = [
  { id: "citizenships", isAnswered: (answers) => answers.citizenships.length > 0 },
  { id: "taxResidence", isAnswered: (answers) => answers.taxResidence },
  { id: "helpTopics", isAnswered: (answers) => answers.helpTopics.length > 0 },
  { id: "moving", isAnswered: (answers) => answers.moving },
  {
    id: "moveCountry",
    isIncluded: (answers) => answers.moving === "yes",
    isAnswered: (answers) => answers.moveCountry,
  },
  { id: "moveDate", isIncluded: (answers) => answers.moving === "yes" },
  { id: "review" },
];

async function finishOnboarding({ moveCountry, moveDate, ...answers }) {
  await saveOnboardingAnswers(
    answers.moving === "yes" ? { ...answers, moveCountry, moveDate } : answers,
  );
  await refreshProfile();
}

export default function useQuestionnaire() {
  return useStepFlow({ steps: STEPS, initialAnswers: INITIAL_ANSWERS, onFinish: finishOnboarding });
}
