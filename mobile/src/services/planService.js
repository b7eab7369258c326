import { getAdapters } from "../utils/adapterRegistry";
import { httpClient } from "./httpClient";

export const SUBSCRIPTION_RESOURCE = {
  name: "subscription",
  isPersisted: true,
  fetchData: () => getAdapters().billing.getStatus(),
};

export function fetchSubscription() {
  return httpClient.get("/subscription");
}
