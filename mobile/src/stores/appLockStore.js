import { create } from "zustand";

/** isEnabled is this phone's setting. isActive is false in the background and the app switcher. */
export const useAppLockStore = create(() => ({
  isEnabled: false,
  isLocked: false,
  isActive: false,
}));
