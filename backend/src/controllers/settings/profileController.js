import { profileChangesSchema } from "@bideworth/domain/settings";
import { changeProfile, getProfile } from "../../services/settings/profileService.js";

export function addProfileRoutes(router, dependencies) {
  router.get("/me", async ({ userId, sessionId }, response) => {
    response.json(await getProfile(dependencies, { userId, sessionId }));
  });

  router.patch("/me", async ({ userId, body }, response) => {
    await changeProfile(dependencies, { ...profileChangesSchema.parse(body), userId });
    response.sendStatus(204);
  });
}
