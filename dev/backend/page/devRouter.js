import { createErrorHandler } from "@bideworth/backend/src/middleware/errorHandler.js";
import express from "express";
import { advisorPanel } from "./advisorPanel.js";
import { bankPanel } from "./bankPanel.js";
import { inboxPanel } from "./inboxPanel.js";
import { planPanel } from "./planPanel.js";
import { renderPage } from "./renderPage.js";

// panel: { addRoutes(router, context), renderHtml?(context) }, where context is { dependencies, inbox }.
const PANELS = [inboxPanel, advisorPanel, bankPanel, planPanel];

export function createDevRouter(context) {
  const router = express.Router();
  router.use(express.json(), express.urlencoded());
  for (const panel of PANELS) panel.addRoutes(router, context);

  router.get("/", async (request, response) => {
    const sections = await Promise.all(PANELS.map((panel) => panel.renderHtml?.(context)));
    response.send(renderPage("Bideworth development tools", sections.join("")));
  });
  router.use(createErrorHandler(context.dependencies));
  return router;
}
