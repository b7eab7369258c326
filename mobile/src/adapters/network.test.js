import { network } from "./network";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ type: "NONE", isConnected: false }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

test("subscribe reports the current state before any change", async () => {
  expect(await new Promise((resolve) => network.subscribe(resolve))).toBe(false);
});
