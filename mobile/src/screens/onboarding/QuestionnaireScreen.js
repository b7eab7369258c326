import Questionnaire from "../../components/onboarding/Questionnaire";
import SignOutSheet from "../../components/settings/SignOutSheet";
import useQuestionnaire from "../../hooks/onboarding/useQuestionnaire";

export default function QuestionnaireScreen() {
  const { flow, signOutDisclosure } = useQuestionnaire();
  return (
    <>
      <Questionnaire flow={flow} />
      <SignOutSheet disclosure={signOutDisclosure} />
    </>
  );
}
