import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { savePassword } from "../../services/securityService";
import { showSuccessToast } from "../../utils/toasts";
import useCredentialForm from "../auth/useCredentialForm";
import useBackGuard from "../useBackGuard";

export default function useChangePassword() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useCredentialForm({ password: "", newPassword: "" }, async (passwords) => {
    await savePassword(passwords);
    showSuccessToast(t("security.changePassword.done"));
    navigation.goBack();
  });
  return { form, backGuard: useBackGuard({ isDirty: form.isDirty }) };
}
