import { createAnswerProvider } from "./adapters/answerProvider.js";
import { createBankProvider } from "./adapters/bankProvider.js";
import { createEcbRateSource } from "./adapters/ecbRateSource.js";
import { createEncryptedFileStore } from "./adapters/encryptedFileStore.js";
import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { systemClock } from "./adapters/systemClock.js";
import { createTranscriber } from "./adapters/transcriber.js";
import { runCommand } from "./commands/runCommand.js";
import { readConfig } from "./config/readConfig.js";
import { createServer } from "./createServer.js";
import { connectDatabase } from "./database/connectDatabase.js";
import { assertMigrated } from "./database/migrations.js";
import { startServer, stopOnSignal } from "./startServer.js";
import { createLogger } from "./utils/logger.js";

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config.databaseUrl, logger);
  await assertMigrated(database);

  const server = createServer({
    config,
    database,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    bankProvider: await createBankProvider(config, systemClock),
    fileStore: createEncryptedFileStore(config),
    exchangeRateSource: createEcbRateSource(config),
    answerProvider: createAnswerProvider(config),
    transcriber: config.transcriptionUrl ? createTranscriber(config) : null,
  });
  const { stop } = await startServer(server);
  stopOnSignal(stop);
});
