import { evaluateTrip, planTrip } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { enqueueDayWrites } from "../../sync/dayQueue";
import { getErrorText } from "../../utils/errorText";
import { listRecentCountryCodes } from "../../utils/recentCountries";
import { showSuccessToast } from "../../utils/toasts";
import useStepFlow from "../useStepFlow";
import useResidencyData from "./useResidencyData";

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

export default function useAddTrip({ countryCode = null } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useResidencyData();
  const residency = resource.data;

  const flow = useStepFlow({
    steps: [
      { id: "countryCode", isAnswered: (trip) => trip.countryCode },
      { id: "firstDate", isAnswered: (trip) => trip.firstDate },
      { id: "lastDate", isAnswered: (trip) => trip.lastDate && trip.lastDate >= trip.firstDate },
      { id: "review" },
    ],
    initialAnswers: { countryCode, firstDate: null, lastDate: null },
    async onFinish(trip) {
      await enqueueDayWrites(planTrip({ ...residency, trip }).dayWrites);
      showSuccessToast(t("residency.trip.saved"));
      navigation.goBack();
    },
  });

  const preview = residency && flow.isLastStep ? previewTrip(residency, flow.answers) : undefined;

  return {
    flow: flow.isLastStep ? { ...flow, canContinue: Boolean(preview?.dayWrites) } : flow,
    previewResource: { ...resource, data: preview },
    recentCountryCodes: listRecentCountryCodes(residency?.dayRecords),
  };
}
