import { rejectViewerWrite } from "../../middleware/viewerWriteGuard.js";
import { addHomeRoutes } from "../home/homeController.js";
import { addAccountRoutes, addMergeRoutes, addPropertyRoutes } from "./accountController.js";
import { addConnectionRoutes, addConsentCallbackRoute } from "./connectionController.js";
import { addNetWorthRoutes } from "./netWorthController.js";
import { addStatementRoutes } from "./statementController.js";
import { addTransactionRoutes } from "./transactionController.js";

function addViewerWriteGuard(router) {
  router.use(rejectViewerWrite);
}

export const MONEY_CONTROLLERS = {
  public: [addConsentCallbackRoute],
  member: [
    addViewerWriteGuard,
    addHomeRoutes,
    addTransactionRoutes,
    addNetWorthRoutes,
    addAccountRoutes,
    addMergeRoutes,
    addPropertyRoutes,
    addConnectionRoutes,
    addStatementRoutes,
  ],
};
