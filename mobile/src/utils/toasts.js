import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorText } from "./errorText";

function showToast(type, text) {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showSuccessToast(text) {
  showToast("success", text);
}

export function showErrorToast(error) {
  showToast("error", getErrorText(error));
}
