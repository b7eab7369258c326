import { getHome } from "../../services/home/homeService.js";
import { scopeSchema } from "../money/scopeSchema.js";

export function addHomeRoutes(router, dependencies) {
  router.get("/home", async ({ userId, today, query }, response) => {
    response.json(await getHome(dependencies, { ...scopeSchema.parse(query), userId, today }));
  });
}
