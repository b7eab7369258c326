import { insertUser, updateUser } from "@bideworth/backend/src/repositories/auth/userRepository.js";
import { saveOnboardingAnswers } from "@bideworth/backend/src/services/onboarding/onboardingService.js";
import { getUtcDate } from "@bideworth/domain/calendar";
import { hash } from "@node-rs/argon2";
import { seedSubscription } from "./seedSubscription.js";
import { TEST_PASSWORD } from "./testLogins.js";

const DEFAULT_ANSWERS = {
  citizenships: ["GB"],
  taxResidence: "GB",
  helpTopics: ["residency", "net_worth"],
  moving: "no",
};

/**
 * Creates a verified, onboarded user whose password is TEST_PASSWORD, and returns its id. Without
 * `plan`, the user is on the trial.
 */
export async function seedUser(
  dependencies,
  { email, displayName, trackingStartDate, answers, plan },
) {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const { id: userId } = await insertUser(database, {
    email,
    passwordHash: await hash(TEST_PASSWORD),
    createdAt: now,
  });
  await saveOnboardingAnswers(dependencies, {
    userId,
    answers: { ...DEFAULT_ANSWERS, ...answers },
    today: getUtcDate(now),
  });
  await updateUser(database, { userId, displayName, trackingStartDate });
  if (plan) await seedSubscription(dependencies, { userId, plan });
  return userId;
}
