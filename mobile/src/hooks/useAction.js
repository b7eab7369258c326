import { useRef, useState } from "react";
import { openLinkTarget } from "../stores/linkStore";
import { invalidateResources } from "../stores/responseCacheStore";
import { getErrorText } from "../utils/errorText";
import { showErrorToast } from "../utils/toasts";

/**
 * Tracks a write: ignores a second call while it runs, and refetches resources when it succeeds.
 * A failure shows as a toast, unless hasInlineError says that the caller renders errorText.
 * A plan_required failure opens Plans. `runAction` resolves with true on success.
 */
export default function useAction(action, { hasInlineError = false } = {}) {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
      invalidateResources();
      return true;
    } catch (actionError) {
      setError(actionError);
      if (actionError.code === "plan_required")
        openLinkTarget("plans", { feature: actionError.details.feature });
      else if (!hasInlineError) showErrorToast(actionError);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    runAction,
    isPending,
    error,
    errorText: error && getErrorText(error),
    clearError: () => setError(null),
  };
}
