import { sanitizeFileName } from "@bideworth/domain/vault";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { downloadFile } from "../../services/fileTransferService";
import { enqueueMediaMessage } from "../../sync/messageQueue";
import { showSuccessToast } from "../../utils/toasts";
import useFeature from "../plans/useFeature";
import useAction from "../useAction";
import useAdvisorOverview from "./useAdvisorOverview";

/** `advisorName` is undefined when the member has no advisor. */
export default function useSendToAdvisor({ path, fileName, mimeType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMessaging = useFeature("advisor");
  const { activeLink } = useAdvisorOverview();
  const advisorName = activeLink?.advisor.displayName;

  const { runAction, isPending } = useAction(async () => {
    const uri = await downloadFile(path, fileName);
    const file = { uri, name: sanitizeFileName(fileName), mimeType };
    await enqueueMediaMessage({ threadId: activeLink.threadId, kind: "file", file });
    showSuccessToast(t("advisor.sendTo.queued", { name: advisorName }));
  });
  const openPlans = () => navigation.navigate("Plans", { feature: "advisor" });

  return { advisorName, isPending, sendFile: hasMessaging ? runAction : openPlans };
}
