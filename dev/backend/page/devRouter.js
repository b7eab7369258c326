import { createErrorHandler } from "@bideworth/backend/src/middleware/errorHandler.js";
import express from "express";
import { advisorPanel } from "./advisorPanel.js";
import { bankPanel } from "./bankPanel.js";
import { inboxPanel } from "./inboxPanel.js";
import { planPanel } from "./planPanel.js";
import { reminderPanel } from "./reminderPanel.js";
import { renderPage } from "./renderPage.js";

// panel: { addRoutes(router, context), renderHtml() }, where context is { dependencies, inbox }.
const COLUMNS = [[inboxPanel], [advisorPanel], [planPanel, reminderPanel, bankPanel]];

function renderColumn(panels) {
  return `<section>${panels.map((panel) => panel.renderHtml()).join("")}</section>`;
}

export function createDevRouter(context) {
  const router = express.Router();
  router.use(express.json(), express.urlencoded());
  for (const panel of COLUMNS.flat()) panel.addRoutes(router, context);

  router.get("/", (request, response) => {
    response.send(renderPage("Bideworth development tools", COLUMNS.map(renderColumn).join("")));
  });
  router.use(createErrorHandler(context.dependencies));
  return router;
}
