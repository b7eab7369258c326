import { evaluateTrip, planTrip } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { enqueueDayWrites } from "../../sync/dayQueue";
import { formatDateRange } from "../../utils/dates";
import { getErrorText } from "../../utils/errorText";
import { listRecentCountryCodes } from "../../utils/recentCountries";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useStepFlow from "../useStepFlow";
import useResidencyData from "./useResidencyData";

const STEPS = [
  { id: "countryCode", isAnswered: (trip) => trip.countryCode },
  { id: "firstDate", isAnswered: (trip) => trip.firstDate },
  { id: "lastDate", isAnswered: (trip) => trip.lastDate && trip.lastDate >= trip.firstDate },
  { id: "review" },
];

/** `evaluation` is null for a trip that has ended. */
function previewTrip(residency, trip) {
  try {
    const evaluation =
      trip.lastDate >= residency.today ? evaluateTrip({ ...residency, trip }) : null;
    return { ...planTrip({ ...residency, trip }), evaluation };
  } catch (error) {
    return { errorText: getErrorText(error) };
  }
}

/** Adds a trip, starting from the fields that are given, or corrects replacedStay. */
export default function useAddTrip({ countryCode, firstDate, lastDate, replacedStay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useResidencyData();
  const residency = resource.data;

  async function saveTrip(trip) {
    await enqueueDayWrites(planTrip({ ...residency, trip }).dayWrites);
    const dates = formatDateRange(trip.firstDate, trip.lastDate);
    showSuccessToast(t("trips.saved", { dates }));
  }

  const flow = useStepFlow({
    steps: STEPS,
    initialAnswers: {
      countryCode,
      firstDate,
      lastDate,
      ...replacedStay,
      replacedStay,
      isDirect: false,
    },
    async onFinish(trip) {
      await saveTrip(trip);
      navigation.goBack();
    },
  });

  const saveAndAddNextAction = useAction(async () => {
    await saveTrip(flow.answers);
    navigation.replace("AddTrip", { firstDate: flow.answers.lastDate });
  });

  const preview = residency && flow.isLastStep ? previewTrip(residency, flow.answers) : undefined;

  return {
    flow: flow.isLastStep ? { ...flow, canContinue: Boolean(preview?.dayWrites) } : flow,
    previewResource: { ...resource, data: preview },
    suggestedCodes: [...listRecentCountryCodes(residency?.dayRecords), residency?.taxResidence],
    saveAndAddNextAction,
  };
}
