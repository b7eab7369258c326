import { useNavigation } from "@react-navigation/native";
import { saveOnboardingAnswers } from "../../services/profileService";
import useStepFlow from "../useStepFlow";
import { QUESTION_STEPS } from "./questionSteps";

/** Asks the question stepId again, with its follow-ups, and saves the result. */
export default function useAnswerEditor({ stepId, answers }) {
  const navigation = useNavigation();
  return useStepFlow({
    steps: QUESTION_STEPS.filter((step) => step.id === stepId || step.parentId === stepId),
    initialAnswers: answers,
    async onFinish(nextAnswers) {
      await saveOnboardingAnswers(nextAnswers);
      navigation.goBack();
    },
  });
}
