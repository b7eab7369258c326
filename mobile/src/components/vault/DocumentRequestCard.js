import { hasStoredFile } from "@bideworth/domain/vault";
import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import DocumentSummary from "./DocumentSummary";
import RejectionNotice from "./RejectionNotice";

/** A document that the advisor has requested, or has rejected and needs again. */
export default function DocumentRequestCard({ document, onUpload, onOpen }) {
  const { t } = useTranslation();
  const { name, requestTitle, status } = document;
  const hasFile = hasStoredFile(document);

  return (
    <Card>
      <DocumentSummary
        icon="document-attach"
        tone={hasFile ? "danger" : "warning"}
        title={requestTitle}
        status={status}
        detail={hasFile && name}
        trailing={
          hasFile && (
            <IconButton
              icon="chevron-forward"
              color="textSecondary"
              label={name}
              onPress={onOpen}
            />
          )
        }
      />
      <RejectionNotice reason={document.rejectionReason} />
      <Button
        variant="tinted"
        icon="cloud-upload"
        label={t(hasFile ? "vault.actions.replace" : "vault.actions.upload")}
        accessibilityHint={t("vault.actions.uploadHint", { title: requestTitle })}
        onPress={onUpload}
      />
    </Card>
  );
}
