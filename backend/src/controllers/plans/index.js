import { addPlanRoutes } from "./planController.js";

export const PLANS_CONTROLLERS = { public: [], member: [addPlanRoutes] };
