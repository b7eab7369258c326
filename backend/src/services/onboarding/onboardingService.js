import { AppError } from "@bideworth/domain/errors";
import { getCountryCurrency } from "@bideworth/domain/money";
import { runInTransaction } from "../../database/queries.js";
import { findUser, lockUser, updateUser } from "../../repositories/auth/userRepository.js";
import {
  findOnboardingAnswers,
  upsertOnboardingAnswers,
} from "../../repositories/onboarding/onboardingRepository.js";
import { startTrial } from "../plans/subscriptionService.js";

/** Stores the answers. The first save also sets the base currency and starts tracking and the trial. */
export async function saveOnboardingAnswers(dependencies, { userId, answers, today }) {
  await runInTransaction(dependencies.database, async (database) => {
    await lockUser(database, userId);
    await upsertOnboardingAnswers(database, { userId, answers });
    const { trackingStartDate } = await findUser(database, userId);
    if (trackingStartDate !== null) return;
    await startTrial({ ...dependencies, database }, { userId });
    await updateUser(database, {
      userId,
      trackingStartDate: today,
      baseCurrency: getCountryCurrency(answers.taxResidence),
    });
  });
}

export async function getOnboardingAnswers({ database }, { userId }) {
  const answers = await findOnboardingAnswers(database, userId);
  if (!answers) throw new AppError("not_found", `userId ${userId} has no onboarding answers`);
  return answers;
}
