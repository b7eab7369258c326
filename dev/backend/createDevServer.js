import { createAnswerProvider } from "@bideworth/backend/src/adapters/answerProvider.js";
import { createEncryptedFileStore } from "@bideworth/backend/src/adapters/encryptedFileStore.js";
import { createSmtpMailer } from "@bideworth/backend/src/adapters/smtpMailer.js";
import { createTranscriber } from "@bideworth/backend/src/adapters/transcriber.js";
import { readConfig } from "@bideworth/backend/src/config/readConfig.js";
import { createServer } from "@bideworth/backend/src/createServer.js";
import { connectDatabase } from "@bideworth/backend/src/database/connectDatabase.js";
import { migrateDatabase } from "@bideworth/backend/src/database/migrations.js";
import { refreshExchangeRates } from "@bideworth/backend/src/services/money/exchangeRateService.js";
import { createLogger } from "@bideworth/backend/src/utils/logger.js";
import cors from "cors";
import express from "express";
import { createFakeBankProvider } from "./fakes/fakeBankProvider.js";
import { createFakeRateSource } from "./fakes/fakeRateSource.js";
import { createFakeTranscriber } from "./fakes/fakeTranscriber.js";
import { startSmtpInbox } from "./fakes/smtpInbox.js";
import { createDevRouter } from "./page/devRouter.js";

/** Allows the browser preview, which Expo serves from another port of this host. */
function createPreviewCors({ host }) {
  const hostnames = ["localhost", "127.0.0.1", host];
  return cors({
    origin: (origin, callback) => callback(null, hostnames.includes(URL.parse(origin)?.hostname)),
  });
}

/** Builds the real server on a migrated database with the fakes handed in, behind the /dev routes. */
export async function createDevServer({ environment, clock, ...overrides }) {
  const inbox = await startSmtpInbox();
  const config = readConfig({ ...environment, SMTP_URL: inbox.smtpUrl });
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database, logger);

  const server = createServer({
    config,
    database,
    logger,
    clock,
    mailer: createSmtpMailer(config),
    bankProvider: createFakeBankProvider(config, clock),
    exchangeRateSource: createFakeRateSource(clock),
    fileStore: createEncryptedFileStore(config),
    answerProvider: createAnswerProvider(config),
    transcriber: config.transcriptionUrl ? createTranscriber(config) : createFakeTranscriber(),
    ...overrides,
  });
  await refreshExchangeRates(server.dependencies);

  const app = express();
  app.use(createPreviewCors(config));
  app.use("/dev", createDevRouter({ dependencies: server.dependencies, inbox }));
  app.use(server.app);
  return { ...server, app, productApp: server.app, inbox };
}
