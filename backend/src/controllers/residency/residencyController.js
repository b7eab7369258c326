import { limitSchema } from "@bideworth/domain/residency";
import { z } from "zod";
import { getResidency, resetLimit, saveLimit } from "../../services/residency/residencyService.js";

const limitParamsSchema = z.object({ countryCode: z.string().max(10) });

export function addResidencyRoutes(router, dependencies) {
  router.get("/residency", async ({ userId }, response) => {
    response.json(await getResidency(dependencies, { userId }));
  });

  router.put("/residency/limits/:countryCode", async ({ userId, params, body }, response) => {
    const { countryCode } = limitParamsSchema.parse(params);
    await saveLimit(dependencies, { userId, countryCode, limit: limitSchema.parse(body) });
    response.sendStatus(204);
  });

  router.delete("/residency/limits/:countryCode", async ({ userId, params }, response) => {
    await resetLimit(dependencies, { ...limitParamsSchema.parse(params), userId });
    response.sendStatus(204);
  });
}
