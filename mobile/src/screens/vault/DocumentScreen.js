import { MAX_FILE_NAME_LENGTH } from "@bideworth/domain/vault";
import { useTranslation } from "react-i18next";
import SendToAdvisorButton from "../../components/advisor/SendToAdvisorButton";
import Button from "../../components/ui/Button";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import ResourceStatus from "../../components/ui/ResourceStatus";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";
import TextField from "../../components/ui/TextField";
import DocumentPreviewCard from "../../components/vault/DocumentPreviewCard";
import RejectionNotice from "../../components/vault/RejectionNotice";
import useDocumentDetail from "../../hooks/vault/useDocumentDetail";

export default function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const detail = useDocumentDetail(route.params);
  const { document, renameAction, openAction, shareAction, deleteAction } = detail;

  if (!document) {
    return (
      <Screen title={t("vault.document.title")}>
        <ResourceView resource={detail.resource}>
          {() => <StateMessage icon="document" title={t("vault.document.missingTitle")} />}
        </ResourceView>
      </Screen>
    );
  }

  const footer = detail.isNameChanged ? (
    <Button
      label={t("vault.document.saveName")}
      disabled={detail.nameText.trim() === ""}
      isLoading={renameAction.isPending}
      onPress={renameAction.runAction}
    />
  ) : (
    <Button
      icon="open-outline"
      label={t("vault.actions.open")}
      isLoading={openAction.isPending}
      onPress={openAction.runAction}
    />
  );

  return (
    <Screen title={t("vault.document.title")} backGuard={detail.backGuard} footer={footer}>
      <ResourceStatus resource={detail.resource} />
      <RejectionNotice reason={document.rejectionReason} />
      <DocumentPreviewCard key={document.fileId} document={document} />
      <TextField
        label={t("vault.document.name")}
        icon="pencil"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_FILE_NAME_LENGTH}
        value={detail.nameText}
        onChangeText={detail.setNameText}
        errorText={renameAction.errorText}
      />
      <Button
        variant="outlined"
        icon="share-outline"
        label={t("vault.actions.share")}
        isLoading={shareAction.isPending}
        onPress={shareAction.runAction}
      />
      {!detail.isSharedWithAdvisor && <SendToAdvisorButton {...detail.remoteFile} />}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={detail.deleteDisclosure.onOpen}
      />
      <ConfirmSheet
        disclosure={detail.deleteDisclosure}
        title={t("vault.delete.title")}
        text={t(detail.isPendingAnswer ? "vault.delete.answerText" : "vault.delete.text", {
          name: document.name,
        })}
        confirmLabel={t("vault.delete.confirm")}
        isDestructive
        isPending={deleteAction.isPending}
        onConfirm={deleteAction.runAction}
      />
    </Screen>
  );
}
