import { alertPreferencesSchema } from "@bideworth/domain/alerts";
import { z } from "zod";
import {
  changeAlertPreferences,
  getAlertPreferences,
  listAlerts,
  markAlertsRead,
  MAX_LISTED_ALERTS,
} from "../../services/settings/alertService.js";

const readBodySchema = z.object({ alertIds: z.array(z.uuid()).max(MAX_LISTED_ALERTS) });

export function addAlertRoutes(router, dependencies) {
  router.get("/alerts", async ({ userId }, response) => {
    response.json({ alerts: await listAlerts(dependencies, { userId }) });
  });

  router.post("/alerts/read", async ({ userId, body }, response) => {
    await markAlertsRead(dependencies, { ...readBodySchema.parse(body), userId });
    response.sendStatus(204);
  });

  router.get("/alert-preferences", async ({ userId }, response) => {
    response.json(await getAlertPreferences(dependencies, { userId }));
  });

  router.patch("/alert-preferences", async ({ userId, body }, response) => {
    const preferences = alertPreferencesSchema.parse(body);
    await changeAlertPreferences(dependencies, { userId, preferences });
    response.sendStatus(204);
  });
}
