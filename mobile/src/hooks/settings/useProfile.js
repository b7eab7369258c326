import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ONBOARDING_RESOURCE } from "../../services/profileService";
import { changeProfile } from "../../stores/sessionStore";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useCurrentUser from "../useCurrentUser";
import useResource from "../useResource";

export default function useProfile() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [nameText, setNameText] = useState(user.displayName ?? "");
  const displayName = nameText.trim();
  const isNameChanged = displayName !== "" && displayName !== user.displayName;

  async function saveName() {
    await changeProfile({ displayName });
    Keyboard.dismiss();
    showSuccessToast(t("settings.profile.saved"));
  }

  return {
    user,
    nameText,
    setNameText,
    isNameChanged,
    saveAction: useAction(saveName, { hasInlineError: true }),
    answersResource: useResource(ONBOARDING_RESOURCE),
    backGuard: useBackGuard({ isDirty: isNameChanged }),
  };
}
