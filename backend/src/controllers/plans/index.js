import { addBillingWebhookRoutes } from "./billingWebhookController.js";
import { addPlanRoutes } from "./planController.js";

export const PLANS_CONTROLLERS = { public: [addBillingWebhookRoutes], member: [addPlanRoutes] };
