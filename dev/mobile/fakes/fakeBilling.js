import { fetchSubscription } from "@bideworth/mobile/src/services/planService";

export function createFakeBilling() {
  return { getStatus: fetchSubscription };
}
