import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import net from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDevServer } from "@bideworth/dev-backend/createDevServer.js";
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from "@bideworth/dev-backend/databaseAdministration.js";
import { getDevEnvironment } from "@bideworth/dev-backend/devEnvironment.js";
import { createFakeClock } from "@bideworth/dev-backend/fakes/fakeClock.js";
import { seedUser } from "@bideworth/dev-backend/seed/seedUser.js";
import supertest from "supertest";
import { JOBS } from "../../src/jobs/index.js";
import { createSession } from "../../src/services/auth/sessionService.js";
import { startServer } from "../../src/startServer.js";
import { TEST_TIME } from "./testTime.js";

/**
 * Starts the dev server on a new database with a fake clock at TEST_TIME. `environment` overrides
 * settings, and the other options override adapters. `stop` drops the database.
 */
export async function startTestServer({
  environment: environmentOverrides,
  ...adapterOverrides
} = {}) {
  const devEnvironment = getDevEnvironment();
  const testName = `bideworth_test_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = replaceDatabaseName(devEnvironment.DATABASE_URL, testName);
  await createDatabaseIfMissing(databaseUrl);
  const fileDirectory = path.join(tmpdir(), testName);
  // PUBLIC_URL needs the port before the server exists. Binding it now keeps other tests off it.
  const listenHandle = net.createServer().listen(0, "127.0.0.1").unref();
  await once(listenHandle, "listening");
  const { port } = listenHandle.address();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...devEnvironment,
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: String(port),
    PUBLIC_URL: url,
    FILE_STORAGE_DIRECTORY: fileDirectory,
    LOG_LEVEL: "error",
    ...environmentOverrides,
  };

  const server = await createDevServer({
    environment,
    clock: createFakeClock(TEST_TIME),
    ...adapterOverrides,
  });
  const { dependencies, inbox } = server;
  const { stop } = await startServer(server, { hasSchedules: false, listenHandle });
  const createClient = (token) => supertest.agent(url).auth(token, { type: "bearer" });

  return {
    ...server,
    url,
    environment,
    clock: dependencies.clock,
    database: dependencies.database,
    anonymousClient: supertest.agent(url),
    createClient,
    /** Returns `{ userId, email, token, client }` for a new onboarded user. Takes seedUser's options. */
    async createMember({ email = `${randomUUID()}@example.com`, ...options } = {}) {
      const userId = await seedUser(dependencies, { ...options, email });
      const { token } = await createSession(dependencies, { userId });
      return { userId, email, token, client: createClient(token) };
    },
    runJob: (name, payload) => JOBS.find((job) => job.name === name).run(dependencies, payload),
    async stop() {
      await stop();
      await inbox.stop();
      await dropDatabase(environment.DATABASE_URL);
      await rm(fileDirectory, { recursive: true, force: true });
    },
  };
}
