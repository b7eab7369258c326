import { addSystemRoutes } from "../system/systemController.js";

export const SETTINGS_CONTROLLERS = { public: [addSystemRoutes], member: [] };
