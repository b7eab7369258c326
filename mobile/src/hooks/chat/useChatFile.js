import { useEffect, useEffectEvent, useState } from "react";
import { getAdapters } from "../../utils/adapterRegistry";
import useAction from "../useAction";

/** `previewUri` stays null for a PDF, and when the image cannot be downloaded or drawn. */
export default function useChatFile({ isImage, loadUri }) {
  const [previewUri, setPreviewUri] = useState(null);
  const hidePreview = () => setPreviewUri(null);
  const openAction = useAction(async () => getAdapters().files.openFile(await loadUri()));

  const loadPreview = useEffectEvent(() => loadUri().then(setPreviewUri, hidePreview));
  useEffect(() => {
    if (isImage) loadPreview();
  }, [isImage]);

  return { previewUri, hidePreview, openAction };
}
