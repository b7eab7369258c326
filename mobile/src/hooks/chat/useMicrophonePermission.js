import { useState } from "react";
import { getAdapters } from "../../utils/adapterRegistry";
import useDisclosure from "../useDisclosure";

/** `disclosure` controls the sheet that explains the permission before the system asks. */
export default function useMicrophonePermission() {
  const { audio, browser } = getAdapters();
  const disclosure = useDisclosure();
  const [isDenied, setIsDenied] = useState(false);

  /** Resolves with true when the permission is granted, and otherwise opens the sheet. */
  async function checkPermission() {
    const permission = await audio.getPermission();
    if (permission === "granted") return true;
    setIsDenied(permission === "denied");
    disclosure.onOpen();
    return false;
  }

  return {
    disclosure,
    isDenied,
    checkPermission,
    requestPermission: () => (isDenied ? browser.openSystemSettings() : audio.requestPermission()),
  };
}
