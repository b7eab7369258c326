import { useResponseCacheStore } from "../../stores/responseCacheStore";
import { selectAdvisorLink } from "../../stores/threadStore";

export default function useUnreadMessageCount() {
  return useResponseCacheStore((state) => selectAdvisorLink(state)?.unreadCount ?? 0);
}
