import { systemClock } from "@bideworth/backend/src/adapters/systemClock.js";
import { runCommand } from "@bideworth/backend/src/commands/runCommand.js";
import { startServer, stopOnSignal } from "@bideworth/backend/src/startServer.js";
import { createDevServer } from "./createDevServer.js";
import { createDatabaseIfMissing } from "./databaseAdministration.js";
import { getDevEnvironment } from "./devEnvironment.js";
import { seedDatabase } from "./seed/seedDatabase.js";
import { TEST_LOGINS, TEST_PASSWORD } from "./seed/testLogins.js";

await runCommand(async () => {
  const environment = getDevEnvironment();
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const server = await createDevServer({ environment, clock: systemClock });
  await seedDatabase(server.dependencies);
  const { stop } = await startServer(server);
  stopOnSignal(stop);

  const { publicUrl } = server.dependencies.config;
  console.log(`\nBideworth API   ${publicUrl}\nInbox and tools ${publicUrl}/dev`);
  console.log(`Test logins, with the password ${TEST_PASSWORD}:`);
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(22)}${description}`);
});
