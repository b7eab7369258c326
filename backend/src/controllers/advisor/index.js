import { addAdvisorApiRoutes } from "./advisorApiController.js";
import { addAdvisorRoutes } from "./advisorController.js";
import { addThreadRoutes } from "./threadController.js";

export const ADVISOR_CONTROLLERS = {
  public: [addAdvisorApiRoutes],
  member: [addAdvisorRoutes, addThreadRoutes],
};
