import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { device } from "./device";

jest.mock("expo-device", () => ({ modelName: "Pixel 9", deviceName: "Robin’s phone" }));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

test("getName returns the model, not the owner's name for it", () => {
  expect(device.getName()).toBe("Pixel 9");
});

test.each([
  [true, "ios", ScreenCapture.enableAppSwitcherProtectionAsync],
  [false, "ios", ScreenCapture.disableAppSwitcherProtectionAsync],
  [true, "android", ScreenCapture.preventScreenCaptureAsync],
  [false, "android", ScreenCapture.allowScreenCaptureAsync],
])(
  "setAppSwitcherProtection(%s) calls the %s function",
  async (isEnabled, platform, expectedFunction) => {
    jest.replaceProperty(Platform, "OS", platform);
    await device.setAppSwitcherProtection(isEnabled);
    expect(expectedFunction).toHaveBeenCalledTimes(1);
  },
);
