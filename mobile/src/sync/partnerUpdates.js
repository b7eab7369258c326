import { SHARE_UPDATE_EVENT } from "@bideworth/domain/sharing";
import { subscribeToSocketEvent } from "../services/socket";
import { selectPartner, useMoneyScopeStore } from "../stores/moneyScopeStore";
import { invalidateResources, removePartnerResponses } from "../stores/responseCacheStore";
import { showErrorToast } from "../utils/toasts";

/** Removes what ownerId shared from memory, and returns to the member's own money if it was showing. */
export function endPartnerView(ownerId) {
  if (useMoneyScopeStore.getState().partner?.id === ownerId) {
    selectPartner(null);
    showErrorToast({ code: "share_not_found" });
  }
  removePartnerResponses(ownerId);
  invalidateResources();
}

function handleShareUpdate({ changedOwnerId, endedOwnerId }) {
  if (changedOwnerId) removePartnerResponses(changedOwnerId);
  if (endedOwnerId) endPartnerView(endedOwnerId);
  else invalidateResources();
}

/** A revocation can be missed while the socket is down. */
function refetchPartnerView() {
  if (useMoneyScopeStore.getState().partner) invalidateResources();
}

export const partnerUpdatesModule = {
  start() {
    const unsubscribeFromUpdates = subscribeToSocketEvent(SHARE_UPDATE_EVENT, handleShareUpdate);
    const unsubscribeFromConnect = subscribeToSocketEvent("connect", refetchPartnerView);
    return () => {
      unsubscribeFromUpdates();
      unsubscribeFromConnect();
      selectPartner(null);
    };
  },
};
