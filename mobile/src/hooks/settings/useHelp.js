import { useTranslation } from "react-i18next";
import { TIP_KEY_PREFIX } from "../../constants/tips";
import { savePreferences, usePreferencesStore } from "../../stores/preferencesStore";
import { showSuccessToast } from "../../utils/toasts";

export default function useHelp() {
  const { t } = useTranslation();

  async function restoreTips() {
    const { dismissedNoticeIds } = usePreferencesStore.getState();
    await savePreferences({
      dismissedNoticeIds: dismissedNoticeIds.filter((id) => !id.startsWith(TIP_KEY_PREFIX)),
    });
    showSuccessToast(t("help.tipsRestored"));
  }

  return { topics: t("help.topics", { returnObjects: true }), restoreTips };
}
