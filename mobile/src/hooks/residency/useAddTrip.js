import { planTrip } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { enqueueDayWrites } from "../../sync/dayQueue";
import { getErrorText } from "../../utils/errorText";
import { listRecentCountryCodes } from "../../utils/recentCountries";
import { showSuccessToast } from "../../utils/toasts";
import useStepFlow from "../useStepFlow";
import useResidencyData from "./useResidencyData";

function previewTrip(residency, trip) {
  try {
    return planTrip({ ...residency, trip });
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
      { id: "review", isAnswered: (trip) => residency && !previewTrip(residency, trip).errorText },
    ],
    initialAnswers: { countryCode, firstDate: null, lastDate: null },
    async onFinish(trip) {
      await enqueueDayWrites(planTrip({ ...residency, trip }).dayWrites);
      showSuccessToast(t("residency.trip.saved"));
      navigation.goBack();
    },
  });

  return {
    flow,
    previewResource: {
      ...resource,
      data: residency && flow.isLastStep ? previewTrip(residency, flow.answers) : undefined,
    },
    recentCountryCodes: listRecentCountryCodes(residency?.dayRecords),
  };
}
