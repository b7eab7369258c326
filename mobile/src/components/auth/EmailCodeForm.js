import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import ErrorText from "../ui/ErrorText";
import Notice from "../ui/Notice";
import CodeField from "./CodeField";

/** Renders a useEmailCode result. */
export default function EmailCodeForm({ emailCode }) {
  const { t } = useTranslation();
  const { lockoutMinutes, resendDelaySeconds, needsNewCode } = emailCode;
  const isLocked = lockoutMinutes > 0;
  const isWaiting = resendDelaySeconds > 0 && !isLocked;

  return (
    <>
      <CodeField value={emailCode.code} onChange={emailCode.changeCode} disabled={needsNewCode} />
      <ErrorText text={emailCode.errorText} />
      {isLocked && (
        <Notice
          tone="danger"
          icon="lock-closed"
          title={t("auth.code.locked", { count: lockoutMinutes })}
        />
      )}
      {needsNewCode && !isLocked && <Notice title={t("auth.code.unlocked")} />}
      <Button
        variant="outlined"
        label={
          isWaiting
            ? t("auth.code.resendIn", { seconds: resendDelaySeconds })
            : t("auth.code.resend")
        }
        disabled={isWaiting || isLocked}
        isLoading={emailCode.isPending}
        onPress={emailCode.resendCode}
      />
    </>
  );
}
