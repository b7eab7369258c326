import {
  DAY_EXEMPTIONS,
  DAY_SOURCES,
  MAX_COUNTRIES_PER_DAY,
  MAX_DAY_NOTE_LENGTH,
  MAX_DAY_WRITES_PER_UPLOAD,
} from "@bideworth/domain/residency";
import { createTextSchema } from "@bideworth/domain/text";
import { z } from "zod";
import { getDayDetails, saveDayDetails } from "../../services/residency/dayDetailService.js";
import { saveDayWrites } from "../../services/residency/dayService.js";
import {
  dismissConflict,
  getTracking,
  registerTrackingDevice,
  unregisterTrackingDevice,
} from "../../services/residency/trackingService.js";

// These schemas check shape. The services check dates and countries, which have their own error codes.
const countryCodesSchema = z.array(z.string().max(10)).max(MAX_COUNTRIES_PER_DAY);
const dayParamsSchema = z.object({ date: z.string().max(32) });
const exemptionSchema = z.enum(DAY_EXEMPTIONS).nullable();
const dayBodySchema = z.object({
  countryCodes: countryCodesSchema,
  exemption: exemptionSchema.optional(),
});
const countryWriteSchema = dayParamsSchema.extend({
  countryCodes: countryCodesSchema.nullable(),
  source: z.enum(DAY_SOURCES),
});
const exemptionWriteSchema = dayParamsSchema.extend({ exemption: exemptionSchema }).strict();
const dayWriteSchema = z.union([countryWriteSchema, exemptionWriteSchema]);
const uploadBodySchema = z.object({
  uploadId: z.uuid(),
  deviceId: z.uuid().optional(),
  dayWrites: z.array(dayWriteSchema).min(1).max(MAX_DAY_WRITES_PER_UPLOAD),
});
const detailsBodySchema = z.object({
  note: createTextSchema(MAX_DAY_NOTE_LENGTH).nullable(),
  documentId: z.uuid().nullable(),
});
const deviceParamsSchema = z.object({ deviceId: z.uuid() });

export function addDayRoutes(router, dependencies) {
  router.put("/days/:date", async ({ userId, today, params, body }, response) => {
    const { date } = dayParamsSchema.parse(params);
    const { countryCodes, exemption } = dayBodySchema.parse(body);
    const dayWrites = [{ date, countryCodes, source: "manual" }];
    if (exemption !== undefined) dayWrites.push({ date, exemption });
    await saveDayWrites(dependencies, { userId, today, dayWrites });
    response.sendStatus(204);
  });

  router.post("/days", async ({ userId, today, body }, response) => {
    await saveDayWrites(dependencies, { ...uploadBodySchema.parse(body), userId, today });
    response.sendStatus(204);
  });

  router.get("/days/:date/details", async ({ userId, today, params }, response) => {
    const { date } = dayParamsSchema.parse(params);
    response.json(await getDayDetails(dependencies, { userId, date, today }));
  });

  router.put("/days/:date/details", async ({ userId, today, params, body }, response) => {
    const { date } = dayParamsSchema.parse(params);
    await saveDayDetails(dependencies, { ...detailsBodySchema.parse(body), userId, date, today });
    response.sendStatus(204);
  });

  router.get("/tracking", async ({ userId }, response) => {
    response.json(await getTracking(dependencies, { userId }));
  });

  router.put(
    "/tracking/devices/:deviceId",
    async ({ userId, sessionId, today, params }, response) => {
      const { deviceId } = deviceParamsSchema.parse(params);
      await registerTrackingDevice(dependencies, { userId, deviceId, sessionId, today });
      response.sendStatus(204);
    },
  );

  router.delete("/tracking/devices/:deviceId", async ({ userId, params }, response) => {
    await unregisterTrackingDevice(dependencies, { ...deviceParamsSchema.parse(params), userId });
    response.sendStatus(204);
  });

  router.delete("/tracking/conflicts/:date", async ({ userId, today, params }, response) => {
    await dismissConflict(dependencies, { ...dayParamsSchema.parse(params), userId, today });
    response.sendStatus(204);
  });
}
