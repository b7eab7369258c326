import { fork } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

const HOST = "127.0.0.1";
const APPLICATION_NAME = "fault_test_server";

/** Starts two server processes on backend's database, behind a round-robin TCP proxy. */
export async function startServerCluster(backend) {
  const callDatabaseFunction = (name, parameters) =>
    backend.callFunction(require.resolve("./databaseFaults.js"), name, parameters);
  const databaseUrl = await callDatabaseFunction("getDatabaseUrl");
  const servers = [];
  let connectionCount = 0;
  let webSocketRoute;

  async function addServer() {
    const child = fork(require.resolve("./serverProcess.js"), {
      execArgv: [],
      env: { ...process.env, DATABASE_URL: databaseUrl, PGAPPNAME: APPLICATION_NAME },
    });
    const [{ port }] = await once(child, "message");
    servers.push({ child, port });
  }

  function forwardConnection(clientSocket) {
    connectionCount += 1;
    const server = servers[connectionCount % servers.length];
    const serverSocket = net.connect({ port: server.port, host: HOST, noDelay: true });
    clientSocket.once("data", (bytes) => {
      if (bytes.includes("GET /socket.io/")) webSocketRoute = { server, serverSocket };
    });
    // Connection resets are the faults under test.
    pipeline(clientSocket, serverSocket, clientSocket, () => {});
  }

  await addServer();
  await addServer();
  const proxy = net.createServer({ noDelay: true }, forwardConnection).listen(0, HOST);
  await once(proxy, "listening");

  return {
    url: `http://${HOST}:${proxy.address().port}`,
    terminateDatabaseConnections: () =>
      callDatabaseFunction("terminateConnections", { applicationName: APPLICATION_NAME }),
    /** Kills the app's server once it has committed a message whose ack never arrives, then replaces it. */
    async killServerBeforeAck() {
      const { server, serverSocket } = webSocketRoute;
      await once(serverSocket.unpipe().resume(), "data");
      servers.splice(servers.indexOf(server), 1);
      server.child.kill("SIGKILL");
      serverSocket.destroy();
      await addServer();
    },
    countRunningServers: () => servers.filter(({ child }) => child.exitCode === null).length,
    stop() {
      for (const { child } of servers) child.kill("SIGKILL");
      proxy.close();
    },
  };
}
