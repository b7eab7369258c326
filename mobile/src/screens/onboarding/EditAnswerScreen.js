import Questionnaire from "../../components/onboarding/Questionnaire";
import useAnswerEditor from "../../hooks/onboarding/useAnswerEditor";

export default function EditAnswerScreen({ route }) {
  const flow = useAnswerEditor(route.params);
  return <Questionnaire flow={flow} textValues={{ context: "edit" }} />;
}
