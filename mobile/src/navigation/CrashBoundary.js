import { ErrorBoundary } from "react-error-boundary";
import CrashScreen from "../screens/home/CrashScreen";
import { clearResponseCache } from "../stores/responseCacheStore";

/** Catches render errors. The cache is cleared so that a bad entry cannot crash every launch. */
export default function CrashBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={clearResponseCache}>
      {children}
    </ErrorBoundary>
  );
}
