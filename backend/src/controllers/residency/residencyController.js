import { limitSchema, ukTiesSchema } from "@bideworth/domain/residency";
import { z } from "zod";
import { sendDownload } from "../../middleware/fileTransfer.js";
import { createDayReportFile } from "../../services/residency/dayReportService.js";
import {
  getResidency,
  resetLimit,
  saveLimit,
  saveSchengenPreference,
  saveUkTies,
} from "../../services/residency/residencyService.js";

// These schemas check shape. The services check countries and years, which have their own error codes.
const countryParamsSchema = z.object({ countryCode: z.string().max(10) });
const yearParamsSchema = z.object({
  startYear: z
    .string()
    .regex(/^[12]\d{3}$/)
    .transform(Number),
});
const reportQuerySchema = z.object({ format: z.enum(["pdf", "csv"]).default("pdf") });
const schengenBodySchema = z.object({ isShown: z.boolean() });

export function addResidencyRoutes(router, dependencies) {
  router.get("/residency", async ({ userId }, response) => {
    response.json(await getResidency(dependencies, { userId }));
  });

  router.put("/residency/limits/:countryCode", async ({ userId, params, body }, response) => {
    const { countryCode } = countryParamsSchema.parse(params);
    await saveLimit(dependencies, { userId, countryCode, limit: limitSchema.parse(body) });
    response.sendStatus(204);
  });

  router.delete("/residency/limits/:countryCode", async ({ userId, params }, response) => {
    await resetLimit(dependencies, { ...countryParamsSchema.parse(params), userId });
    response.sendStatus(204);
  });

  router.put("/residency/uk-ties/:startYear", async ({ userId, today, params, body }, response) => {
    const { startYear } = yearParamsSchema.parse(params);
    await saveUkTies(dependencies, { userId, today, startYear, answers: ukTiesSchema.parse(body) });
    response.sendStatus(204);
  });

  router.put("/residency/schengen", async ({ userId, body }, response) => {
    await saveSchengenPreference(dependencies, { ...schengenBodySchema.parse(body), userId });
    response.sendStatus(204);
  });

  router.get("/residency/reports/:countryCode/:startYear", async (request, response) => {
    const { userId, today, params, query } = request;
    const file = await createDayReportFile(dependencies, {
      ...countryParamsSchema.parse(params),
      ...yearParamsSchema.parse(params),
      ...reportQuerySchema.parse(query),
      userId,
      today,
    });
    sendDownload(response, file);
  });
}
