import { DOCUMENTS_RESOURCE } from "../../services/documentService";
import useResource from "../useResource";

/** Returns the vault's resource, and its documents as an empty list until they have loaded. */
export default function useDocuments() {
  const resource = useResource(DOCUMENTS_RESOURCE);
  return { resource, documents: resource.data?.documents ?? [] };
}
