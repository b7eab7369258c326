import { DOCUMENTS_RESOURCE } from "../../services/documentService";
import useAmountMask from "../chat/useAmountMask";
import useResource from "../useResource";

/** Returns the vault's resource, and its documents as an empty list until they have loaded. */
export default function useDocuments() {
  const resource = useResource(DOCUMENTS_RESOURCE);
  const maskText = useAmountMask();
  const maskAdvisorText = ({ requestTitle, rejectionReason, ...document }) => ({
    ...document,
    requestTitle: requestTitle && maskText(requestTitle),
    rejectionReason: rejectionReason && maskText(rejectionReason),
  });
  return { resource, documents: resource.data?.documents.map(maskAdvisorText) ?? [] };
}
