import { createHmac } from "node:crypto";
import { SECOND_MS } from "@bideworth/domain/calendar";
import { TEST_TIME } from "../../support/testTime.js";

const PURCHASE = { plan: "expert", period: "yearly" };
const EVENT = {
  ...PURCHASE,
  id: ":newId",
  occurredAt: TEST_TIME,
  userId: ":userId",
  status: "active",
  renewsAt: "2027-10-12T10:00:00Z",
};

const getOwnerId = ({ owner }) => ({ userId: owner.userId });

function signWebhook({ clock, dependencies }, bodyText) {
  const timestamp = Math.floor(clock.getNow() / SECOND_MS);
  const signature = createHmac("sha256", dependencies.config.billingSecret)
    .update(`${timestamp}.${bodyText}`)
    .digest("hex");
  return { "X-Billing-Timestamp": timestamp, "X-Billing-Signature": signature };
}

// prettier-ignore
export const PLAN_ROWS = {
  "GET /plans": { access: "member" },
  "GET /subscription": { access: "member" },
  "POST /billing/checkout": { access: "member", body: PURCHASE },
  "POST /billing/portal": { access: "member" },
  "POST /billing/webhook": { access: "signed", fixture: getOwnerId, body: EVENT, createHeaders: signWebhook },
};
