import { getAdapters } from "../utils/adapterRegistry";
import { httpClient } from "./httpClient";

export const SUBSCRIPTION_RESOURCE = {
  name: "subscription",
  isPersisted: true,
  fetchData: () => getAdapters().billing.getStatus(),
};

export const PLANS_RESOURCE = {
  name: "plans",
  async fetchData() {
    const { billing } = getAdapters();
    const [catalog, subscription] = await Promise.all([billing.getPlans(), billing.getStatus()]);
    return { ...catalog, subscription };
  },
};

export function fetchPlanCatalog() {
  return httpClient.get("/plans");
}

export function fetchSubscription() {
  return httpClient.get("/subscription");
}

export function requestCheckout(plan, period) {
  return httpClient.post("/billing/checkout", { plan, period });
}

export function requestBillingPortal() {
  return httpClient.post("/billing/portal");
}
