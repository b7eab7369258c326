import { useState } from "react";
import { pickAttachment } from "../../services/attachmentService";
import { getAdapters } from "../../utils/adapterRegistry";
import { getErrorText } from "../../utils/errorText";

/** Keeps the sheet open after a refused file, so the user can read why and choose another. */
export default function useAttachmentPicker({ disclosure, onPick }) {
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState(null);

  function closeSheet() {
    setError(null);
    disclosure.onClose();
  }

  async function pickFromSource(source) {
    setError(null);
    setIsPicking(true);
    const file = await pickAttachment(source).catch(setError);
    setIsPicking(false);
    if (!file) return;
    closeSheet();
    onPick(file);
  }

  return {
    sheetDisclosure: { isOpen: disclosure.isOpen, onClose: closeSheet },
    isPicking,
    errorText: error && getErrorText(error),
    isCameraDenied: error?.code === "camera_denied",
    pickFromSource,
    openSystemSettings: () => getAdapters().browser.openSystemSettings(),
  };
}
