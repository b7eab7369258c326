import { CONNECTION_UPDATE_EVENT } from "@bideworth/domain/money";
import { subscribeToSocketEvent } from "../services/socket";
import { invalidateResources } from "../stores/responseCacheStore";

/** Shows each bank's result as it arrives, so that a slow bank holds back no other. */
export const bankUpdatesModule = {
  start: () => subscribeToSocketEvent(CONNECTION_UPDATE_EVENT, invalidateResources),
};
