import { findCredentialsByEmail } from "@bideworth/backend/src/repositories/auth/userRepository.js";
import { emailSchema } from "@bideworth/domain/auth";
import { AppError } from "@bideworth/domain/errors";
import { BILLING_PERIODS, PAID_PLANS, SUBSCRIPTION_STATUSES } from "@bideworth/domain/plans";
import { z } from "zod";
import { seedSubscription } from "../seed/seedSubscription.js";
import { TEST_LOGINS } from "../seed/testLogins.js";

const FIELD_OPTIONS = {
  plan: [...PAID_PLANS, "none"],
  period: BILLING_PERIODS,
  status: SUBSCRIPTION_STATUSES,
  source: ["web", "app_store", "trial"],
};

const bodySchema = z.object({
  email: emailSchema,
  plan: z.enum(FIELD_OPTIONS.plan),
  period: z.enum(FIELD_OPTIONS.period).optional(),
  status: z.enum(FIELD_OPTIONS.status).optional(),
  source: z.enum(FIELD_OPTIONS.source).optional(),
});

function renderSelectHtml([name, options]) {
  const optionsHtml = options.map((option) => `<option>${option}</option>`).join("");
  return `<select name="${name}" aria-label="${name}">${optionsHtml}</select>`;
}

export const planPanel = {
  addRoutes(router, { dependencies }) {
    router.post("/subscriptions", async (request, response) => {
      const { email, ...subscription } = bodySchema.parse(request.body);
      const user = await findCredentialsByEmail(dependencies.database, email);
      if (!user) throw new AppError("not_found", `No member has email ${email}`);
      await seedSubscription(dependencies, { ...subscription, userId: user.id });
      dependencies.realtime.emitToUser(user.id, "subscription:update", {});
      if (request.is("urlencoded")) response.redirect(303, "/dev");
      else response.sendStatus(204);
    });
  },

  renderHtml() {
    return `<h2>Plans</h2><article><form method="post" action="/dev/subscriptions">
      <p>Replaces a member’s plan. An active <strong>trial</strong> has two days left.</p>
      <input name="email" aria-label="email" value="${TEST_LOGINS.member.email}">
      ${Object.entries(FIELD_OPTIONS).map(renderSelectHtml).join(" ")}
      <button>Set plan</button></form></article>`;
  },
};
