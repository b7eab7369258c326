import { useTranslation } from "react-i18next";
import { requestUserDeletion } from "../../services/profileService";
import { eraseLocalSession } from "../../sync/sessionLifecycle";
import { showSuccessToast } from "../../utils/toasts";
import useCredentialForm from "../auth/useCredentialForm";
import useDisclosure from "../useDisclosure";

export default function useDeleteAccount() {
  const { t } = useTranslation();
  const form = useCredentialForm({ password: "" }, async ({ password }) => {
    await requestUserDeletion(password);
    await eraseLocalSession();
    showSuccessToast(t("settings.deleteAccount.done"));
  });
  return { form, confirmDisclosure: useDisclosure() };
}
