import { create } from "zustand";

/** pendingLink is `{ target, params }` until the navigator can open it, and otherwise null. */
export const useLinkStore = create(() => ({ pendingLink: null }));

/** Opens the screen of a link target, after any sign-in, onboarding and unlock. */
export function openLinkTarget(target, params) {
  useLinkStore.setState({ pendingLink: { target, params } });
}

export function clearPendingLink() {
  useLinkStore.setState({ pendingLink: null });
}
