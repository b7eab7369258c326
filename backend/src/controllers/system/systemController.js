import { checkHealth } from "../../services/system/healthService.js";

export function addSystemRoutes(router, dependencies) {
  router.get("/health", async (request, response) => {
    response.json(await checkHealth(dependencies));
  });

  router.get("/support", (request, response) => {
    response.json({ email: dependencies.config.supportEmail });
  });
}
