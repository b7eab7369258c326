import { useTranslation } from "react-i18next";
import ErrorText from "../ui/ErrorText";
import Notice from "../ui/Notice";

/** Renders the error or the lockout of a useCodeInput result. */
export default function CodeStatus({ codeInput }) {
  const { t } = useTranslation();
  if (!codeInput.isLocked) return <ErrorText text={codeInput.errorText} />;
  return (
    <Notice
      tone="danger"
      icon="lock-closed"
      title={t("auth.code.locked", { count: codeInput.lockoutMinutes })}
    />
  );
}
