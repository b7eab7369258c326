import { useEffect, useState } from "react";
import { downloadDocument } from "../../services/documentService";

/** Downloads an image document. `uri` stays null for a PDF, and when the image cannot be shown. */
export default function useImagePreview({ id, fileId, mimeType }) {
  const [uri, setUri] = useState(null);

  useEffect(() => {
    if (!mimeType.startsWith("image/")) return;
    // The screen shows its own offline banner, and Open reports any other cause.
    downloadDocument({ id, name: fileId, mimeType }).then(setUri, () => setUri(null));
  }, [id, fileId, mimeType]);

  return { uri, hidePreview: () => setUri(null) };
}
