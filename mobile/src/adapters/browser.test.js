import { dismissAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";
import { browser } from "./browser";

jest.mock("expo-web-browser", () => ({
  dismissAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));

const CALLBACK_URL = "bideworth://done?state=1";

/** Runs a session that ends with result, after the app has received linkUrl if it is given. */
function runAuthSession({ result, linkUrl }) {
  openAuthSessionAsync.mockImplementation(async () => {
    const [, handleLink] = Linking.addEventListener.mock.lastCall;
    if (linkUrl) handleLink({ url: linkUrl });
    return result;
  });
  return browser.openAuthSession("https://bank.example", "bideworth://done");
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "ios");
});

test("openAuthSession resolves with the redirect address", async () => {
  const result = { type: "success", url: CALLBACK_URL };
  expect(await runAuthSession({ result })).toBe(CALLBACK_URL);
});

test("openAuthSession resolves with null when the user closes the browser", async () => {
  expect(await runAuthSession({ result: { type: "cancel" } })).toBeNull();
});

test("openAuthSession resolves with a callback that arrives as a link", async () => {
  const result = { type: "dismiss" };
  expect(await runAuthSession({ result, linkUrl: CALLBACK_URL })).toBe(CALLBACK_URL);
});

test("openAuthSession ignores another link", async () => {
  const result = { type: "cancel" };
  expect(await runAuthSession({ result, linkUrl: "bideworth://open/vault" })).toBeNull();
});

test.each([
  ["ios", 1],
  ["android", 0],
])("a callback link on %s dismisses %i sessions", async (platform, expectedCount) => {
  jest.replaceProperty(Platform, "OS", platform);
  await runAuthSession({ result: { type: "dismiss" }, linkUrl: CALLBACK_URL });
  expect(dismissAuthSession).toHaveBeenCalledTimes(expectedCount);
});
