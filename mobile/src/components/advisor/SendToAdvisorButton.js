import { useTranslation } from "react-i18next";
import useSendToAdvisor from "../../hooks/advisor/useSendToAdvisor";
import Button from "../ui/Button";

/** Queues the file at the API's `path` as a message. Renders nothing without an advisor. */
export default function SendToAdvisorButton({ path, fileName, mimeType = "application/pdf" }) {
  const { t } = useTranslation();
  const { advisorName, isPending, sendFile } = useSendToAdvisor({ path, fileName, mimeType });
  if (!advisorName) return null;
  return (
    <Button
      variant="tinted"
      icon="paper-plane"
      label={t("advisor.sendTo.button", { name: advisorName })}
      isLoading={isPending}
      onPress={sendFile}
    />
  );
}
