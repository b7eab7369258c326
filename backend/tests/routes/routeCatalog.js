import { openSocket } from "../support/socketClient.js";

// Express keeps only a matcher for a mounted router. A prefix missing here is listed as "undefined".
const ROUTER_PREFIXES = ["/advisor-api"];
const RESERVED_EVENT_NAMES = ["disconnect", "error"];

function listHttpRoutes(router, prefix = "") {
  return router.stack.flatMap((layer) => {
    if (layer.handle.stack) {
      const mountPath = ROUTER_PREFIXES.find((path) => layer.match(path));
      return listHttpRoutes(layer.handle, `${prefix}${mountPath}`);
    }
    return Object.keys(layer.route?.methods ?? {}).map(
      (method) => `${method.toUpperCase()} ${prefix}${layer.route.path}`,
    );
  });
}

async function listSocketEvents(server) {
  const socket = await openSocket(server.url, (await server.createMember()).token);
  const eventNames = server.socketServer.of("/").sockets.get(socket.id).eventNames();
  socket.close();
  return eventNames
    .filter((name) => !RESERVED_EVENT_NAMES.includes(name))
    .map((name) => `SOCKET ${name}`);
}

/** Returns the routes and socket events that the running server handles, named as in ROUTE_TABLE. */
export async function listRouteNames(server) {
  return [...listHttpRoutes(server.productApp.router), ...(await listSocketEvents(server))];
}
