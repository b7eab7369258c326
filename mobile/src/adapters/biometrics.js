import * as LocalAuthentication from "expo-local-authentication";

export const biometrics = {
  /** Resolves with true when a face or fingerprint is enrolled and the app may use it. */
  isAvailable: () => LocalAuthentication.isEnrolledAsync(),

  /** Resolves with true when the user passes the prompt. The phone's passcode is not accepted. */
  async authenticate({ promptText, cancelLabel }) {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: promptText,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the iOS fallback button. The lock screen has its own.
      fallbackLabel: "",
    });
    return success;
  },
};
