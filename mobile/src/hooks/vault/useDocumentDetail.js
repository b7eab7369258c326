import { hasStoredFile } from "@bideworth/domain/vault";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  deleteDocument,
  DOCUMENTS_RESOURCE,
  getRemoteFile,
  openDocument,
  saveDocumentName,
  shareDocument,
} from "../../services/documentService";
import { updateCachedData } from "../../stores/responseCacheStore";
import { showSuccessToast } from "../../utils/toasts";
import useAdvisorOverview from "../advisor/useAdvisorOverview";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useDisclosure from "../useDisclosure";
import useDocuments from "./useDocuments";

export default function useDocumentDetail({ documentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resource, documents } = useDocuments();
  const { activeLink, resource: advisorResource } = useAdvisorOverview();
  const tasks = activeLink ? advisorResource.data.tasks : [];
  const requestTask = tasks.find((task) => task.documentId === documentId);
  const [draftName, setDraftName] = useState(null);
  const document = documents.filter(hasStoredFile).find(({ id }) => id === documentId);
  const isNameChanged = draftName !== null && draftName.trim() !== document?.name;

  async function saveName() {
    const renamed = await saveDocumentName(documentId, draftName);
    await updateCachedData(DOCUMENTS_RESOURCE, {}, (vault) => ({
      ...vault,
      documents: vault.documents.map((cached) => (cached.id === documentId ? renamed : cached)),
    }));
    setDraftName(null);
    showSuccessToast(t("vault.document.renamed"));
  }

  async function deleteAndLeave() {
    await deleteDocument(documentId);
    navigation.goBack();
  }

  return {
    resource,
    document,
    remoteFile: document && getRemoteFile(document),
    isSharedWithAdvisor: Boolean(requestTask),
    isPendingAnswer: Boolean(requestTask) && requestTask.documentStatus !== "reviewed",
    nameText: draftName ?? document?.name,
    setNameText: setDraftName,
    isNameChanged,
    backGuard: useBackGuard({ isDirty: isNameChanged }),
    renameAction: useAction(saveName, { hasInlineError: true }),
    openAction: useAction(() => openDocument(document)),
    shareAction: useAction(() => shareDocument(document)),
    deleteAction: useAction(deleteAndLeave),
    deleteDisclosure: useDisclosure(),
  };
}
