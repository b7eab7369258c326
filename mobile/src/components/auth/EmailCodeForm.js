import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import CodeField from "./CodeField";
import CodeStatus from "./CodeStatus";

/** Renders a useEmailCode result. */
export default function EmailCodeForm({ emailCode }) {
  const { t } = useTranslation();
  const { isLocked, resendDelaySeconds, needsNewCode } = emailCode;
  const isWaiting = resendDelaySeconds > 0 && !isLocked;

  return (
    <>
      <CodeField value={emailCode.code} onChange={emailCode.changeCode} disabled={needsNewCode} />
      <CodeStatus codeInput={emailCode} />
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
