import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";
import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const PROMPT = { promptText: "Unlock", cancelLabel: "Cancel" };

test("isAvailable resolves with false when nothing is enrolled", async () => {
  isEnrolledAsync.mockResolvedValue(false);
  expect(await biometrics.isAvailable()).toBe(false);
});

test("authenticate resolves with false when the prompt is cancelled", async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });
  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});

test("authenticate does not accept the phone's passcode", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await biometrics.authenticate(PROMPT);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: "Unlock", disableDeviceFallback: true }),
  );
});
