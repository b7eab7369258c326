import { readConfig } from "../config/readConfig.js";
import { connectDatabase } from "../database/connectDatabase.js";
import { migrateDatabase } from "../database/migrations.js";
import { createLogger } from "../utils/logger.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const config = readConfig(process.env, ["databaseUrl", "logLevel"]);
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database, logger);
  await database.end();
});
