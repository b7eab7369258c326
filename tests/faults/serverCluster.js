import { fork } from "node:child_process";
import { EventEmitter, once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";
import supertest from "supertest";
import { startTestBackend } from "../support/testBackend";

const HOST = "127.0.0.1";
const APPLICATION_NAME = "fault_test_server";

/**
 * Starts serverCount server processes behind a round-robin TCP proxy, for the calling test file.
 * `cluster.backend` shares their database and files, and no fault reaches it.
 */
export function setUpServerCluster({ serverCount }) {
  const servers = [];
  const routeEvents = new EventEmitter();
  const proxy = net.createServer({ noDelay: true }, forwardConnection);
  let connectionCount = 0;
  let webSocketRoute;

  async function addServer() {
    const environment = await cluster.callBackend("getServerEnvironment");
    const child = fork(require.resolve("./serverProcess.js"), {
      execArgv: [],
      env: { ...process.env, ...environment, PGAPPNAME: APPLICATION_NAME },
    });
    const [{ port }] = await once(child, "message");
    servers.push({ child, port });
  }

  async function replaceServer(server) {
    servers.splice(servers.indexOf(server), 1);
    server.child.kill("SIGKILL");
    await addServer();
  }

  /** Discards the next bytes that the route's server sends, and kills it. */
  async function replaceServerOnData({ server, serverSocket }) {
    await once(serverSocket.unpipe().resume(), "data");
    serverSocket.destroy();
    await replaceServer(server);
  }

  function forwardConnection(clientSocket) {
    connectionCount += 1;
    const server = servers[connectionCount % servers.length];
    const serverSocket = net.connect({ port: server.port, host: HOST, noDelay: true });
    clientSocket.once("data", (bytes) => {
      if (bytes.includes("GET /socket.io/")) webSocketRoute = { server, serverSocket };
      else routeEvents.emit("request", { server, serverSocket });
    });
    // Connection resets are the faults under test.
    pipeline(clientSocket, serverSocket, clientSocket, () => {});
  }

  const cluster = {
    /** Calls an export of backendFunctions.js. */
    callBackend: (functionName, parameters) =>
      cluster.backend.callFunction(require.resolve("./backendFunctions.js"), functionName, {
        ...parameters,
        applicationName: APPLICATION_NAME,
      }),
    createMember: () => cluster.backend.createMember({ plan: "expert" }),
    /** Returns a supertest client, which opens one connection per request. */
    createClient: ({ token }) => supertest.agent(cluster.url).auth(token, { type: "bearer" }),
    countRunningServers: () => servers.filter(({ child }) => child.exitCode === null).length,

    // These resolve once a new process has replaced each killed one.
    killServers: () => Promise.all([...servers].map(replaceServer)),
    killServerBeforeAck: () => replaceServerOnData(webSocketRoute),
    async killServerBeforeResponse() {
      const [route] = await once(routeEvents, "request");
      await replaceServerOnData(route);
    },
  };

  beforeAll(async () => {
    cluster.backend = await startTestBackend();
    for (let index = 0; index < serverCount; index += 1) await addServer();
    await once(proxy.listen(0, HOST), "listening");
    cluster.url = `http://${HOST}:${proxy.address().port}`;
  });

  afterAll(async () => {
    for (const { child } of servers) child.kill("SIGKILL");
    proxy.close();
    await cluster.backend.stop();
  });

  return cluster;
}
