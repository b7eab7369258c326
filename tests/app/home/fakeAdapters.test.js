import { createFakeAdapters } from "@bideworth/dev-mobile/fakes";
import "@bideworth/mobile";
import { registerApp } from "@bideworth/mobile/src/registerApp";

jest.mock("@bideworth/mobile/src/registerApp", () => ({ registerApp: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("expo-audio", () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-notifications", () => ({}));

const [{ adapters: productionAdapters }] = registerApp.mock.lastCall;

test.each(Object.entries(createFakeAdapters()))(
  "the %s fake has every method of its production adapter",
  (adapterName, fake) => {
    const methodNames = Object.keys(productionAdapters[adapterName]);
    expect(methodNames.filter((methodName) => typeof fake[methodName] !== "function")).toEqual([]);
  },
);
