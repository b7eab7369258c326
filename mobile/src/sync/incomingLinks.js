import { parseLinkTarget } from "@bideworth/domain/links";
import { markAlertsRead } from "../services/alertService";
import { openLinkTarget } from "../stores/linkStore";
import { invalidateResources } from "../stores/responseCacheStore";
import { getAdapters } from "../utils/adapterRegistry";

function openUrl(url) {
  const target = parseLinkTarget(url);
  if (target) openLinkTarget(target);
}

/** Opens the alert's screen at once. If the request fails, the alert only stays unread. */
export function openAlert({ id, target }) {
  openLinkTarget(target);
  markAlertsRead([id]).then(invalidateResources, () => {});
}

/** Follows app links and notification taps. Returns the function that stops. */
export function startIncomingLinks() {
  const { links, push } = getAdapters();
  const unsubscribeFromLinks = links.subscribe(openUrl);
  const unsubscribeFromTaps = push.onTap(openAlert);
  return () => {
    unsubscribeFromLinks();
    unsubscribeFromTaps();
  };
}
