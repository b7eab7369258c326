import { savePreferences, usePreferencesStore } from "../stores/preferencesStore";

export default function useDismissibleNotice(noticeId) {
  const dismissedNoticeIds = usePreferencesStore((state) => state.dismissedNoticeIds);
  return {
    isVisible: !dismissedNoticeIds.includes(noticeId),
    dismissNotice: () => savePreferences({ dismissedNoticeIds: [...dismissedNoticeIds, noticeId] }),
  };
}
