import { AppError } from "@bideworth/domain/errors";
import { httpClient } from "@bideworth/mobile/src/services/httpClient";
import { fetchPlanCatalog, fetchSubscription } from "@bideworth/mobile/src/services/planService";
import { fetchProfile } from "@bideworth/mobile/src/services/profileService";
import { getAdapters } from "@bideworth/mobile/src/utils/adapterRegistry";

const ERROR_CODES = { refuse: "purchase_refused", timeout: "purchase_timeout" };

/**
 * Records purchases on the dev server without payment. Set `outcome` to "active", "grace",
 * "expired", "refuse", "timeout" or "cancel" to script the next purchase.
 */
export function createFakeBilling() {
  const billing = {
    outcome: "active",
    hasCheckout: true,
    getPlans: async () => ({ ...(await fetchPlanCatalog()), hasCheckout: billing.hasCheckout }),
    getStatus: fetchSubscription,
    restore: fetchSubscription,
    async purchase(plan, period) {
      const { outcome } = billing;
      if (outcome === "cancel") return null;
      if (ERROR_CODES[outcome]) throw new AppError(ERROR_CODES[outcome], `outcome is "${outcome}"`);
      const { email } = await fetchProfile();
      await httpClient.post("/dev/subscriptions", { email, plan, period, status: outcome });
      return fetchSubscription();
    },
    openPortal: () => getAdapters().browser.openUrl(httpClient.getUri({ url: "/dev" })),
  };
  return billing;
}
