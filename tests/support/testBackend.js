import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { create } from "axios";

/** Forks backendProcess.js and returns its commands as async functions. */
export async function startTestBackend() {
  const child = fork(require.resolve("./backendProcess.js"), { execArgv: [] });
  const exit = once(child, "exit");
  const [greeting] = await Promise.race([once(child, "message"), exit]);
  if (!greeting?.url) throw new Error(`The test backend exited with code ${child.exitCode}`);

  const replies = new EventEmitter();
  child.on("message", (reply) => replies.emit(reply.commandId, reply));

  async function sendCommand(name, ...commandArguments) {
    const commandId = randomUUID();
    child.send({ commandId, name, commandArguments });
    const [{ result, errorStack }] = await once(replies, commandId);
    if (errorStack) throw new Error(errorStack);
    return result;
  }

  const createClient = (token) =>
    create({ baseURL: greeting.url, headers: { Authorization: `Bearer ${token}` } });

  return {
    url: greeting.url,
    createClient,
    setTime: (time) => sendCommand("setTime", time),
    listEmails: (to) => sendCommand("listEmails", to),
    runJob: (name, payload = {}) => sendCommand("runJob", name, payload),
    callFunction: (modulePath, functionName, parameters = {}) =>
      sendCommand("callFunction", modulePath, functionName, parameters),
    /** Returns `{ userId, email, token, client }`, where client is an axios instance. */
    async createMember(options = {}) {
      const member = await sendCommand("createMember", options);
      return { ...member, client: createClient(member.token) };
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
