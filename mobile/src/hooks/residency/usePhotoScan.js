import { useEffect, useRef, useState } from "react";
import { scanPhotoLibrary } from "../../sync/photoImport";
import { showErrorToast } from "../../utils/toasts";

/** Runs one scan at a time. progressPercent is null unless one is running. */
export default function usePhotoScan() {
  const controllerRef = useRef(null);
  const [progressPercent, setProgressPercent] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function resetScan() {
    controllerRef.current?.abort();
    setProgressPercent(null);
    setResult(null);
  }

  async function startScan(scanOptions) {
    resetScan();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // Whole percents limit a scan of any size to 100 renders.
    const onProgress = (fraction) => setProgressPercent(Math.floor(fraction * 100));
    onProgress(0);
    try {
      const scanResult = await scanPhotoLibrary({ ...scanOptions, onProgress, signal });
      if (!signal.aborted) setResult(scanResult);
    } catch {
      if (!signal.aborted) showErrorToast({ code: "photo_library_unreadable" });
    }
    if (!signal.aborted) setProgressPercent(null);
  }

  return { progressPercent, result, startScan, resetScan };
}
