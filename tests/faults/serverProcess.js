// One server process on the database of DATABASE_URL. It sends its port to the parent.
import { startServer } from "@bideworth/backend/src/startServer.js";
import { TEST_TIME } from "@bideworth/backend/tests/support/testTime.js";
import { createDevServer } from "@bideworth/dev-backend/createDevServer.js";
import { getDevEnvironment } from "@bideworth/dev-backend/devEnvironment.js";
import { createFakeClock } from "@bideworth/dev-backend/fakes/fakeClock.js";

const HOST = "127.0.0.1";

process.on("disconnect", () => process.exit());
const environment = {
  ...getDevEnvironment(),
  HOST,
  PORT: "0",
  LOG_LEVEL: "silent",
};
const server = await createDevServer({ environment, clock: createFakeClock(TEST_TIME) });
const { port } = await startServer(server, { hasSchedules: false });
process.send({ port });
