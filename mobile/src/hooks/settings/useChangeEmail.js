import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  requestEmailChange,
  resendEmailChangeCode,
  verifyEmailChangeCode,
} from "../../services/securityService";
import { applyProfileChanges } from "../../stores/sessionStore";
import { getNowMs } from "../../utils/dates";
import { parseEmail } from "../../utils/parseEmail";
import { showSuccessToast } from "../../utils/toasts";
import useCredentialForm from "../auth/useCredentialForm";
import useEmailCode from "../auth/useEmailCode";
import useBackGuard from "../useBackGuard";
import useCurrentUser from "../useCurrentUser";

/** pendingChange is `{ changeToken, email }` while the code sent to the new address is awaited. */
export default function useChangeEmail() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingChange, setPendingChange] = useState(null);
  const [codeSentAtMs, setCodeSentAtMs] = useState(0);

  const form = useCredentialForm({ email: "", password: "" }, async (values) => {
    const email = parseEmail(values.email);
    const { changeToken } = await requestEmailChange({ ...values, email });
    setCodeSentAtMs(getNowMs());
    setPendingChange({ changeToken, email });
  });

  const emailCode = useEmailCode({
    codeSentAtMs,
    async onVerify(code) {
      await verifyEmailChangeCode({ changeToken: pendingChange.changeToken, code });
      await applyProfileChanges({ email: pendingChange.email });
      showSuccessToast(t("security.changeEmail.done"));
      navigation.goBack();
    },
    async onResend() {
      await resendEmailChangeCode(pendingChange.changeToken);
      setCodeSentAtMs(getNowMs());
    },
  });

  function showForm() {
    emailCode.resetInput();
    setPendingChange(null);
  }

  return {
    user: useCurrentUser(),
    form,
    pendingChange,
    emailCode,
    backGuard: useBackGuard({
      isDirty: form.isDirty,
      onStepBack: pendingChange ? showForm : undefined,
    }),
  };
}
