import { addAppLinkRoutes } from "../system/appLinkController.js";
import { addSystemRoutes } from "../system/systemController.js";
import { addAlertRoutes } from "./alertController.js";

export const SETTINGS_CONTROLLERS = {
  public: [addSystemRoutes, addAppLinkRoutes],
  member: [addAlertRoutes],
};
