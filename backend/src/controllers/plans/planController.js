import { getSubscription } from "../../services/plans/subscriptionService.js";

export function addPlanRoutes(router, dependencies) {
  router.get("/subscription", async ({ userId }, response) => {
    response.json(await getSubscription(dependencies, { userId }));
  });
}
