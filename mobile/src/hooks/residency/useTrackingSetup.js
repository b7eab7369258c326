import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { requestTracking } from "../../sync/dayTracking";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useTrackingStatus from "./useTrackingStatus";

export default function useTrackingSetup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnElsewhere } = useTrackingStatus();

  const requestAction = useAction(
    async () => {
      if (await requestTracking()) showSuccessToast(t("days.setup.started"));
      navigation.goBack();
    },
    { hasInlineError: true },
  );

  return { isOnElsewhere, requestAction };
}
