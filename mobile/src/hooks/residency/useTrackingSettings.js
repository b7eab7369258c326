import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { LAST_PHOTO_IMPORT_RESOURCE, undoPhotoImport } from "../../sync/photoImport";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";
import useResource from "../useResource";
import useResidencyData from "./useResidencyData";
import useTrackingStatus from "./useTrackingStatus";

export default function useTrackingSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useTrackingStatus();
  const { dayRecords = [] } = useResidencyData().data ?? {};

  return {
    status,
    lastRecordedDate:
      status.lastObservedDate ?? dayRecords.findLast(({ source }) => source === "location")?.date,
    openPhotoImport: () => navigation.navigate("PhotoImport"),
    lastImport: useResource(LAST_PHOTO_IMPORT_RESOURCE).data,
    undoDisclosure: useDisclosure(),
    undoAction: useAction(async () => {
      await undoPhotoImport();
      showSuccessToast(t("days.photos.undone"));
    }),
  };
}
