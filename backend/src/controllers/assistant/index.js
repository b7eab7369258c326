import { addAssistantRoutes } from "./assistantController.js";

export const ASSISTANT_CONTROLLERS = { public: [], member: [addAssistantRoutes] };
