import { addHomeRoutes } from "../home/homeController.js";
import { addAccountRoutes } from "./accountController.js";
import { addConnectionRoutes, addConsentCallbackRoute } from "./connectionController.js";
import { addStatementRoutes } from "./statementController.js";

export const MONEY_CONTROLLERS = {
  public: [addConsentCallbackRoute],
  member: [addHomeRoutes, addAccountRoutes, addConnectionRoutes, addStatementRoutes],
};
