import { customRateSchema, HISTORY_RANGES } from "@bideworth/domain/money";
import { z } from "zod";
import { saveCustomRate } from "../../services/money/exchangeRateService.js";
import { getNetWorthReport } from "../../services/money/netWorthService.js";
import { scopeSchema } from "./scopeSchema.js";

const reportQuerySchema = scopeSchema.extend({ range: z.enum(HISTORY_RANGES).default("quarter") });

export function addNetWorthRoutes(router, dependencies) {
  router.get("/net-worth", async ({ userId, today, query }, response) => {
    response.json(
      await getNetWorthReport(dependencies, { ...reportQuerySchema.parse(query), userId, today }),
    );
  });

  router.put("/custom-rates", async ({ userId, today, body }, response) => {
    await saveCustomRate(dependencies, { userId, today, customRate: customRateSchema.parse(body) });
    response.sendStatus(204);
  });
}
