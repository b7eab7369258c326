import { onboardingAnswersSchema } from "@bideworth/domain/onboarding";
import {
  getOnboardingAnswers,
  saveOnboardingAnswers,
} from "../../services/onboarding/onboardingService.js";

export function addOnboardingRoutes(router, dependencies) {
  router.get("/onboarding", async ({ userId }, response) => {
    response.json(await getOnboardingAnswers(dependencies, { userId }));
  });

  router.put("/onboarding", async ({ userId, today, body }, response) => {
    await saveOnboardingAnswers(dependencies, {
      userId,
      today,
      answers: onboardingAnswersSchema.parse(body),
    });
    response.sendStatus(204);
  });
}
