import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Sends "active", "inactive" or "background" to the current listeners of the mocked AppState. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}
