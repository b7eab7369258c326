import { ACCOUNT_OWNERS } from "@bideworth/domain/money";
import { z } from "zod";
import { getHome } from "../../services/home/homeService.js";

const homeQuerySchema = z.object({ owner: z.enum(ACCOUNT_OWNERS).optional() });

export function addHomeRoutes(router, dependencies) {
  router.get("/home", async ({ userId, today, query }, response) => {
    const { owner } = homeQuerySchema.parse(query);
    response.json(await getHome(dependencies, { userId, owner, today }));
  });
}
