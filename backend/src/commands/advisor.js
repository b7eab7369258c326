import { AppError } from "@bideworth/domain/errors";
import { createTextSchema } from "@bideworth/domain/text";
import { z } from "zod";
import { systemClock } from "../adapters/systemClock.js";
import { readConfig } from "../config/readConfig.js";
import { SetupError } from "../config/SetupError.js";
import { connectDatabase } from "../database/connectDatabase.js";
import { assertMigrated } from "../database/migrations.js";
import {
  createAdvisor,
  issueAdvisorToken,
  listAdvisors,
  revokeAdvisorToken,
} from "../services/advisor/advisorAccountService.js";
import { createLogger } from "../utils/logger.js";
import { runCommand } from "./runCommand.js";

const USAGE = `Usage: npm run advisor -- <subcommand>
  create <displayName> <firm>   Create an advisor and print a first token
  list                          List advisors and their token ids
  issue-token <advisorId>       Print another token
  revoke-token <tokenId>        Revoke a token at once`;

const SUBCOMMANDS = {
  create: {
    argumentsSchema: z.tuple([createTextSchema(60), createTextSchema(100)]),
    run: (dependencies, [displayName, firm]) => createAdvisor(dependencies, { displayName, firm }),
  },
  list: { argumentsSchema: z.tuple([]), run: listAdvisors },
  "issue-token": {
    argumentsSchema: z.tuple([z.uuid()]),
    run: (dependencies, [advisorId]) => issueAdvisorToken(dependencies, { advisorId }),
  },
  "revoke-token": {
    argumentsSchema: z.tuple([z.uuid()]),
    async run(dependencies, [tokenId]) {
      await revokeAdvisorToken(dependencies, { tokenId });
      return { revokedTokenId: tokenId };
    },
  },
};

await runCommand(async () => {
  const [subcommandName, ...rawArguments] = process.argv.slice(2);
  if (!Object.hasOwn(SUBCOMMANDS, subcommandName)) throw new SetupError(USAGE);
  const subcommand = SUBCOMMANDS[subcommandName];
  const parseResult = subcommand.argumentsSchema.safeParse(rawArguments);
  if (parseResult.error) throw new SetupError(`${z.prettifyError(parseResult.error)}\n${USAGE}`);

  const config = readConfig(process.env, ["databaseUrl", "logLevel"]);
  const database = await connectDatabase(config.databaseUrl, createLogger(config.logLevel));
  try {
    await assertMigrated(database);
    const result = await subcommand.run({ database, clock: systemClock }, parseResult.data);
    console.log(JSON.stringify(result, null, 2));
  } catch (error) {
    throw error instanceof AppError ? new SetupError(error.message) : error;
  } finally {
    await database.end();
  }
});
