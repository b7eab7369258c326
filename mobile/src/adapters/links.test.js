import { addEventListener, getInitialURL } from "expo-linking";
import { links } from "./links";

jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

const LINK_URL = "https://api.example.com/open/vault";

test("subscribe reports the address that launched the app", async () => {
  getInitialURL.mockResolvedValue(LINK_URL);
  expect(await new Promise((resolve) => links.subscribe(resolve))).toBe(LINK_URL);
});

test("subscribe reports an address opened while the app runs", () => {
  getInitialURL.mockResolvedValue(null);
  const listener = jest.fn();
  links.subscribe(listener);
  const [, handleEvent] = addEventListener.mock.lastCall;
  handleEvent({ url: LINK_URL });
  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});
