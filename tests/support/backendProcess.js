// Runs the test backend in its own process, outside Jest's module system, and serves its commands.
import { startTestServer } from "@bideworth/backend/tests/support/testServer.js";

const server = await startTestServer();

const COMMANDS = {
  setTime: (time) => server.clock.setTime(time),
  listEmails: (to) => server.inbox.listEmails(to),
  runJob: (name, payload) => server.runJob(name, payload),
  async createMember(options) {
    const { userId, email, token } = await server.createMember(options);
    return { userId, email, token };
  },
  /** Calls an exported `(dependencies, parameters)` function, such as a service or a seed. */
  async callFunction(modulePath, functionName, parameters) {
    const module = await import(modulePath);
    return module[functionName](server.dependencies, parameters);
  },
};

process.on("message", async ({ commandId, name, commandArguments }) => {
  try {
    process.send({ commandId, result: await COMMANDS[name](...commandArguments) });
  } catch (error) {
    process.send({ commandId, errorStack: error.stack });
  }
});
process.on("disconnect", () => server.stop());
process.send({ url: server.url });
