import { limitSchema } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { resetLimit, saveLimit } from "../../services/residencyService";
import useAction from "../useAction";
import useStepFlow from "../useStepFlow";

function isMaxDaysValid({ maxDaysText }) {
  return limitSchema.shape.maxDays.safeParse(Number(maxDaysText)).success;
}

const STEPS = [
  { id: "isTarget" },
  { id: "maxDays", isAnswered: isMaxDaysValid },
  {
    id: "yearStart",
    isAnswered: ({ yearStart }) => limitSchema.shape.yearStart.safeParse(yearStart).success,
  },
];

export default function useLimitFlow({ countryCode, maxDays, yearStart, isTarget }) {
  const navigation = useNavigation();

  const flow = useStepFlow({
    steps: STEPS,
    initialAnswers: { isTarget, yearStart, maxDaysText: String(maxDays) },
    async onFinish({ maxDaysText, ...answers }) {
      await saveLimit(countryCode, { ...answers, maxDays: Number(maxDaysText) });
      navigation.goBack();
    },
  });

  const resetAction = useAction(async () => {
    await resetLimit(countryCode);
    navigation.goBack();
  });

  return { flow, isMaxDaysValid: isMaxDaysValid(flow.answers), resetAction };
}
