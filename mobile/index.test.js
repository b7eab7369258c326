// Loads the production entry with its real adapters, on the native module mocks of jest-expo.
import { act, render, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import * as SplashScreen from "expo-splash-screen";
import { isTaskDefined } from "expo-task-manager";
import { AppRegistry, AppState } from "react-native";
import App from "./src/App";
import "./index";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { apiUrl: "http://127.0.0.1:4000" } },
}));
jest.mock("expo-secure-store", () => ({ getItemAsync: jest.fn(async () => null) }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
// jest-expo has no usable mock of these modules.
jest.mock("expo-audio", () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-network", () => ({
  NetworkStateType: { NONE: "NONE" },
  getNetworkStateAsync: async () => ({ type: "WIFI" }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

test("the entry registers the root component", () => {
  expect(AppRegistry.getAppKeys()).toContain("main");
});

test.each(["day-tracking-movement", "day-tracking-periodic", "fetch-alerts"])(
  "the entry defines the background task %s",
  (taskName) => {
    expect(isTaskDefined(taskName)).toBe(true);
  },
);

test("a first launch shows the sign-in form", async () => {
  render(<App />);
  expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
});

test("the splash screen stays until the stored state is loaded", async () => {
  render(<App />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await screen.findByLabelText("E-mail");
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("a background launch does not read the keychain", async () => {
  AppState.currentState = "background";
  render(<App />);
  await act(async () => {});
  expect(getItemAsync).not.toHaveBeenCalled();
});

test("a background launch shows the app once it is opened", async () => {
  AppState.currentState = "background";
  render(<App />);
  for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
});
