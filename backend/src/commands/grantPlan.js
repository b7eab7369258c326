import { emailSchema } from "@bideworth/domain/auth";
import { PAID_PLANS } from "@bideworth/domain/plans";
import { z } from "zod";
import { systemClock } from "../adapters/systemClock.js";
import { readConfig } from "../config/readConfig.js";
import { SetupError } from "../config/SetupError.js";
import { connectDatabase } from "../database/connectDatabase.js";
import { assertMigrated } from "../database/migrations.js";
import { findCredentialsByEmail } from "../repositories/auth/userRepository.js";
import { getActivePlan } from "../services/plans/entitlementService.js";
import { grantPlan } from "../services/plans/subscriptionService.js";
import { createLogger } from "../utils/logger.js";
import { runCommand } from "./runCommand.js";

const MAX_DAY_COUNT = 3650;
const PLANS = [...PAID_PLANS, "none"];
const USAGE = `Usage: npm run grant-plan -- <email> <${PLANS.join("|")}> [days, 1 to ${MAX_DAY_COUNT}]`;

const argumentsSchema = z.tuple([
  emailSchema,
  z.string().toLowerCase().pipe(z.enum(PLANS)),
  z.coerce.number().int().min(1).max(MAX_DAY_COUNT).optional(),
]);

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new SetupError(USAGE);
  const [email, plan, dayCount] = parsedArguments.data;

  const config = readConfig(process.env, ["databaseUrl", "logLevel"]);
  const database = await connectDatabase(config.databaseUrl, createLogger(config.logLevel));
  await assertMigrated(database);
  const user = await findCredentialsByEmail(database, email);
  if (!user) throw new SetupError(`No member has email ${email}`);

  const dependencies = { database, clock: systemClock };
  await grantPlan(dependencies, { userId: user.id, plan, dayCount });
  console.log(`Active plan of ${email}: ${await getActivePlan(dependencies, { userId: user.id })}`);
  await database.end();
});
