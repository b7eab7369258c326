// Runs the production commands as an operator does: documented settings only, and no fake adapter.
import { execFile, spawn } from "node:child_process";
import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import http from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { waitUntil } from "@bideworth/backend/tests/support/waitUntil.js";
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from "@bideworth/dev-backend/databaseAdministration.js";
import { getDevEnvironment } from "@bideworth/dev-backend/devEnvironment.js";
import { startSmtpInbox } from "@bideworth/dev-backend/fakes/smtpInbox.js";
import { getUtcDate, MINUTE_MS } from "@bideworth/domain/calendar";
import getPort from "get-port";
import supertest from "supertest";

const HOST = "127.0.0.1";
const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");

export const runProgram = promisify(execFile);

/** Serves the ECB's XML format with one rate: 0.8 pounds per euro. */
async function startRateFeed() {
  const xml = `<Envelope><Cube><Cube time="${getUtcDate(new Date())}"><Cube currency="GBP" rate="0.8"/></Cube></Cube></Envelope>`;
  const server = http.createServer((request, response) => response.end(xml)).listen(0, HOST);
  await once(server, "listening");
  return server;
}

/** Returns a deployment with an empty database and an empty file directory. Starts no server. */
export async function createDeployment({
  encryptionKey = randomBytes(32).toString("base64"),
} = {}) {
  const inbox = await startSmtpInbox();
  const rateFeed = await startRateFeed();
  // Below the ephemeral range, so that nothing takes the port while the server starts.
  const port = await getPort({ host: HOST, port: randomInt(20000, 30000) });
  const databaseName = `bideworth_test_${randomUUID().replaceAll("-", "")}`;
  const settings = {
    DATABASE_URL: replaceDatabaseName(getDevEnvironment().DATABASE_URL, databaseName),
    PUBLIC_URL: `http://${HOST}:${port}`,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: "Bideworth <hello@bideworth.example>",
    SUPPORT_EMAIL: "support@bideworth.example",
    ENCRYPTION_KEY: encryptionKey,
    FILE_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), "bideworth_test_")),
    PORT: String(port),
    EXCHANGE_RATES_URL: `http://${HOST}:${rateFeed.address().port}`,
  };
  const processOptions = { cwd: ROOT_DIRECTORY, env: { PATH: process.env.PATH, ...settings } };
  const anonymousClient = supertest.agent(settings.PUBLIC_URL);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  let serverProcess;
  let serverLog = "";

  async function stopServer() {
    if (!serverProcess) return;
    // The negative id signals npm's whole process group, as a service manager does.
    process.kill(-serverProcess.pid, "SIGTERM");
    await once(serverProcess, "close");
    serverProcess = undefined;
  }

  return {
    settings,
    inbox,
    anonymousClient,
    stopServer,
    getServerLog: () => serverLog,
    createClient: (token) => supertest.agent(settings.PUBLIC_URL).auth(token, { type: "bearer" }),
    runScript: (name, ...scriptArguments) =>
      runProgram(
        "npm",
        ["run", "--no-update-notifier", name, "--", ...scriptArguments],
        processOptions,
      ),
    async startServer() {
      serverProcess = spawn("npm", ["start", "--no-update-notifier"], {
        ...processOptions,
        detached: true,
        stdio: ["ignore", "pipe", "inherit"],
      });
      serverProcess.stdout.on("data", (bytes) => (serverLog += bytes));
      await waitUntil(() => anonymousClient.get("/health").catch(() => null), {
        timeoutMs: MINUTE_MS,
      });
    },
    async remove() {
      await stopServer();
      rateFeed.close();
      await inbox.stop();
      await dropDatabase(settings.DATABASE_URL);
      await rm(settings.FILE_STORAGE_DIRECTORY, { recursive: true });
    },
  };
}
