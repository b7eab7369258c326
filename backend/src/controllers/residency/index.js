import { addDayRoutes } from "./dayController.js";
import { addResidencyRoutes } from "./residencyController.js";

export const RESIDENCY_CONTROLLERS = { public: [], member: [addDayRoutes, addResidencyRoutes] };
