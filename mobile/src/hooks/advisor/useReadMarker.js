import { getLastContiguousSequence } from "@bideworth/domain/advisor";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { saveReadSequence } from "../../services/messageService";
import { useAppLockStore } from "../../stores/appLockStore";
import { invalidateResources } from "../../stores/responseCacheStore";

/** Marks the thread as read once it is in view with all of its new messages. */
export default function useReadMarker(link, messages) {
  const isFocused = useIsFocused();
  const isLocked = useAppLockStore((state) => state.isLocked);
  const sequence = getLastContiguousSequence(messages);

  useEffect(() => {
    const isInView = isFocused && !isLocked && AppState.currentState !== "background";
    if (!isInView || link.unreadCount === 0 || sequence < link.lastSequence) return;
    // After a failure, the next reload of link runs this effect again.
    saveReadSequence(link.threadId, sequence).then(invalidateResources, () => {});
  }, [isFocused, isLocked, link, sequence]);
}
