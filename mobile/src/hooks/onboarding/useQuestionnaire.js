import { saveOnboardingAnswers } from "../../services/profileService";
import { refreshProfile } from "../../stores/sessionStore";
import useDisclosure from "../useDisclosure";
import useStepFlow from "../useStepFlow";
import { QUESTION_STEPS } from "./questionSteps";

const INITIAL_ANSWERS = {
  citizenships: [],
  taxResidence: null,
  helpTopics: [],
  moving: null,
  moveCountry: null,
  moveDate: null,
};

const STEPS = [...QUESTION_STEPS, { id: "review" }];

async function finishOnboarding(answers) {
  await saveOnboardingAnswers(answers);
  await refreshProfile();
}

/** Back from the first question offers to sign out, because no screen comes before it. */
export default function useQuestionnaire() {
  const signOutDisclosure = useDisclosure();
  const flow = useStepFlow({
    steps: STEPS,
    initialAnswers: INITIAL_ANSWERS,
    onFinish: finishOnboarding,
  });
  const onBack = flow.backGuard.onBack ?? signOutDisclosure.onOpen;
  return { flow: { ...flow, backGuard: { ...flow.backGuard, onBack } }, signOutDisclosure };
}
