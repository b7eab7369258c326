import { openAuthSessionAsync } from "expo-web-browser";
import { browser } from "./browser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

test("openAuthSession resolves with the redirect address", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "success", url: "bideworth://done?state=1" });
  expect(await browser.openAuthSession("https://bank.example", "bideworth://done")).toBe(
    "bideworth://done?state=1",
  );
});

test("openAuthSession resolves with null when the user closes the browser", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  expect(await browser.openAuthSession("https://bank.example", "bideworth://done")).toBeNull();
});
