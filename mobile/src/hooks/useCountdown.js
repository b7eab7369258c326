import { SECOND_MS } from "@bideworth/domain/calendar";
import { useSyncExternalStore } from "react";
import { getNowMs } from "../utils/dates";

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick) {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the whole seconds left until endTimeMs, or 0 once it has passed. */
export default function useCountdown(endTimeMs) {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((endTimeMs - getNowMs()) / SECOND_MS)),
  );
}
