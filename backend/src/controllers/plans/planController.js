import { BILLING_PERIODS, PAID_PLANS } from "@bideworth/domain/plans";
import { z } from "zod";
import { createCheckoutUrl, getPlanCatalog } from "../../services/plans/checkoutService.js";
import { getSubscription } from "../../services/plans/subscriptionService.js";

const checkoutBodySchema = z.object({ plan: z.enum(PAID_PLANS), period: z.enum(BILLING_PERIODS) });

export function addPlanRoutes(router, dependencies) {
  router.get("/plans", (request, response) => {
    response.json(getPlanCatalog(dependencies));
  });

  router.get("/subscription", async ({ userId }, response) => {
    response.json(await getSubscription(dependencies, { userId }));
  });

  router.post("/billing/checkout", async ({ userId, body }, response) => {
    const { plan, period } = checkoutBodySchema.parse(body);
    response.json({ url: await createCheckoutUrl(dependencies, { userId, plan, period }) });
  });

  router.post("/billing/portal", async ({ userId }, response) => {
    response.json({ url: await createCheckoutUrl(dependencies, { userId }) });
  });
}
