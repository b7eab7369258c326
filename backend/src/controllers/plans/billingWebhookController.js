import { emailSchema } from "@bideworth/domain/auth";
import { BILLING_PERIODS, PAID_PLANS, SUBSCRIPTION_STATUSES } from "@bideworth/domain/plans";
import { z } from "zod";
import { applyBillingEvent } from "../../services/plans/billingEventService.js";
import { assertWebhookSignature } from "../../services/plans/billingSignatures.js";

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const eventSchema = z
  .object({
    id: z.string().regex(/^[\w.:-]{1,200}$/),
    occurredAt: instantSchema,
    userId: z.uuid().optional(),
    email: emailSchema.optional(),
    source: z.enum(["web", "app_store"]).default("web"),
    plan: z.enum(PAID_PLANS),
    period: z.enum(BILLING_PERIODS),
    status: z.enum(SUBSCRIPTION_STATUSES),
    renewsAt: instantSchema,
    willRenew: z.boolean().default(true),
  })
  .refine(({ userId, email }) => userId || email, "Expected userId or email");

export function addBillingWebhookRoutes(router, dependencies) {
  router.post("/billing/webhook", async (request, response) => {
    assertWebhookSignature(dependencies, {
      timestamp: request.get("X-Billing-Timestamp") ?? "",
      signature: request.get("X-Billing-Signature") ?? "",
      rawBody: request.rawBody ?? "",
    });
    const isApplied = await applyBillingEvent(dependencies, eventSchema.parse(request.body));
    response.json({ isApplied });
  });
}
