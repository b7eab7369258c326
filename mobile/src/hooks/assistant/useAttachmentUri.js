import { loadMessageFile } from "../../services/messageService";

/** Returns a function that resolves with the attachment's local URI, downloading it when necessary. */
export default function useAttachmentUri(attachment) {
  return () => loadMessageFile(attachment);
}
