import { pipeline } from "node:stream/promises";
import { createDataExport } from "../../services/settings/dataExportService.js";
import { eraseUser } from "../../services/settings/userDeletionService.js";
import { passwordBodySchema } from "../auth/authSchemas.js";

export function addUserDataRoutes(router, dependencies) {
  router.get("/me/export", async ({ userId, today }, response) => {
    const archive = await createDataExport(dependencies, { userId });
    await pipeline(archive, response.attachment(`bideworth-${today}.zip`));
  });

  router.post("/me/delete", async ({ userId, body }, response) => {
    await eraseUser(dependencies, { ...passwordBodySchema.parse(body), userId });
    response.sendStatus(204);
  });
}
