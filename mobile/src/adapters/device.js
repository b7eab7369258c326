import * as Device from "expo-device";
import * as ScreenCapture from "expo-screen-capture";
import * as SplashScreen from "expo-splash-screen";
import { Platform, Share } from "react-native";

const MAX_BLUR_INTENSITY = 1;

// Android blanks the app-switcher image only together with screenshots.
const APP_SWITCHER_PROTECTION = {
  ios: {
    enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    enable: () => ScreenCapture.preventScreenCaptureAsync(),
    disable: () => ScreenCapture.allowScreenCaptureAsync(),
  },
};

export const device = {
  /** Returns the model, such as "Pixel 9", or null. The name that the owner gave it stays private. */
  getName: () => Device.modelName,

  /** Must run while the entry module loads. */
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),

  setAppSwitcherProtection(isEnabled) {
    const protection = APP_SWITCHER_PROTECTION[Platform.OS];
    return isEnabled ? protection.enable() : protection.disable();
  },

  shareText: (message) => Share.share({ message }),
};
