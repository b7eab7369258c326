import { useTranslation } from "react-i18next";
import { getAdapters } from "../../utils/adapterRegistry";
import useAction from "../useAction";
import useCopyText from "./useCopyText";

export default function useRecoveryCodes(recoveryCodes) {
  const { t } = useTranslation();
  const text = t("security.recoveryCodes.shareText", { codes: recoveryCodes.join("\n") });
  return {
    copyCodes: useCopyText(text),
    shareCodes: useAction(() => getAdapters().device.shareText(text)).runAction,
  };
}
