import { findCredentialsByEmail } from "@bideworth/backend/src/repositories/auth/userRepository.js";
import { getUtcDate } from "@bideworth/domain/calendar";
import { seedAdvisor } from "./seedAdvisor.js";
import { seedAssistant } from "./seedAssistant.js";
import { seedMoney } from "./seedMoney.js";
import { seedResidency } from "./seedResidency.js";
import { seedUser } from "./seedUser.js";
import { seedVault } from "./seedVault.js";
import { TEST_LOGINS } from "./testLogins.js";

/** Creates the test logins and their data, relative to today. Does nothing when they exist. */
export async function seedDatabase(dependencies) {
  if (await findCredentialsByEmail(dependencies.database, TEST_LOGINS.member.email)) return;

  const userIds = {};
  for (const [loginName, login] of Object.entries(TEST_LOGINS))
    userIds[loginName] = await seedUser(dependencies, login);

  const context = { userIds, today: getUtcDate(dependencies.clock.getNow()) };
  await seedMoney(dependencies, context);
  await seedResidency(dependencies, context);
  await seedVault(dependencies, context);
  await seedAdvisor(dependencies, context);
  await seedAssistant(dependencies, context);
}
