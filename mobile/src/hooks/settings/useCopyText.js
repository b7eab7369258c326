import { useTranslation } from "react-i18next";
import { getAdapters } from "../../utils/adapterRegistry";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";

/** Returns the function that copies text and confirms it with a toast. */
export default function useCopyText(text) {
  const { t } = useTranslation();
  const copyAction = useAction(async () => {
    await getAdapters().clipboard.copyText(text);
    showSuccessToast(t("security.copied"));
  });
  return copyAction.runAction;
}
