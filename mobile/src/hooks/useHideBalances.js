import { savePreferences, usePreferencesStore } from "../stores/preferencesStore";

export default function useHideBalances() {
  const hideBalances = usePreferencesStore((state) => state.hideBalances);
  return {
    hideBalances,
    toggleHideBalances: () => savePreferences({ hideBalances: !hideBalances }),
  };
}
