export function createFakeDevice() {
  const device = {
    isAppSwitcherProtected: false,
    sharedTexts: [],
    getName: () => "Test phone",
    async keepSplashScreen() {},
    hideSplashScreen() {},
    async setAppSwitcherProtection(isEnabled) {
      device.isAppSwitcherProtected = isEnabled;
    },
    async shareText(text) {
      device.sharedTexts.push(text);
    },
  };
  return device;
}
