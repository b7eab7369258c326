import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { network } from "./network";

jest.mock("expo-network", () => ({
  NetworkStateType: { NONE: "NONE" },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.useFakeTimers();

const OFFLINE_STATE = { type: "NONE", isConnected: false };
const WIFI_STATE = { type: "WIFI", isConnected: true };

async function subscribeInState(state) {
  getNetworkStateAsync.mockResolvedValue(state);
  const reportedValues = [];
  const unsubscribe = network.subscribe((isOnline) => reportedValues.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { reportedValues, unsubscribe };
}

afterEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

test("subscribe reports the current state before any change", async () => {
  const { reportedValues } = await subscribeInState(OFFLINE_STATE);
  expect(reportedValues).toEqual([false]);
});

test("subscribe reports a change event", async () => {
  const { reportedValues } = await subscribeInState(WIFI_STATE);
  const [handleEvent] = addNetworkStateListener.mock.lastCall;
  handleEvent(OFFLINE_STATE);
  expect(reportedValues).toEqual([true, false]);
});

test("subscribe reports an unknown Android transport as online", async () => {
  const { reportedValues } = await subscribeInState({ type: "UNKNOWN", isConnected: false });
  expect(reportedValues).toEqual([true]);
});

test("subscribe reports a connection that returns without an event", async () => {
  const { reportedValues } = await subscribeInState(OFFLINE_STATE);
  getNetworkStateAsync.mockResolvedValue(WIFI_STATE);
  await jest.runOnlyPendingTimersAsync();
  expect(reportedValues).toEqual([false, true]);
});

test("subscribe does not poll while online", async () => {
  await subscribeInState(WIFI_STATE);
  await jest.runOnlyPendingTimersAsync();
  expect(getNetworkStateAsync).toHaveBeenCalledTimes(1);
});

test("unsubscribing stops the polling", async () => {
  const { unsubscribe } = await subscribeInState(OFFLINE_STATE);
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
