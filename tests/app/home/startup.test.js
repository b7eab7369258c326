import { httpClient } from "@bideworth/mobile/src/services/httpClient";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pressButton } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const mockLoadedModuleNames = [];
jest.mock("@rapideditor/country-coder", () => mockLoadedModuleNames.push("borders"));
jest.mock("@photostructure/tz-lookup", () => mockLoadedModuleNames.push("time-zone shapes"));
jest.mock("moment-timezone", () => mockLoadedModuleNames.push("time-zone rules"));

const app = setUpTestApp();

beforeEach(async () => {
  const member = await app.backend.createMember();
  await uploadStay(member, { countryCode: "ES", firstDate: "2026-03-01", lastDate: "2026-03-10" });
  await app.launchAs(member);
  await openTab("Residency");
  await screen.findByText("10 / 183");
});

afterEach(() => jest.restoreAllMocks());

async function relaunchWithCorruptValues(keyPattern, corruptValue) {
  screen.unmount();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => keyPattern.test(key));
  expect(keys).not.toHaveLength(0);
  for (const [key, value] of await AsyncStorage.multiGet(keys))
    await AsyncStorage.setItem(key, corruptValue(value));
  await app.launchApp();
}

function truncateValue(value) {
  return value.slice(0, value.length / 2);
}

test("start-up loads no border or time-zone data", () => {
  expect(mockLoadedModuleNames).toEqual([]);
});

test("Home draws from cache before any request is answered", async () => {
  jest.spyOn(httpClient, "get").mockReturnValue(new Promise(() => {}));
  await app.relaunchApp();
  expect(screen.getByText("£0.00")).toBeOnTheScreen();
});

test("a truncated cache is replaced from the server", async () => {
  await relaunchWithCorruptValues(/:cache:/, truncateValue);
  await openTab("Residency");
  expect(await screen.findByText("10 / 183")).toBeOnTheScreen();
});

test("a cache of the wrong shape is discarded after one render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await relaunchWithCorruptValues(/:cache:/, () => JSON.stringify({ data: { accounts: 1 } }));
  await pressButton("Reopen Bideworth");
  expect(await screen.findByText("£0.00")).toBeOnTheScreen();
});

test("the app opens on sign-in when every stored value is truncated", async () => {
  await relaunchWithCorruptValues(/./, truncateValue);
  expect(screen.getByLabelText("Password")).toBeOnTheScreen();
});
