export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

/**
 * Returns `dependencies.realtime`, which reaches the sockets of every server process. Delivery is
 * best effort, so call it after the commit and keep the data readable over HTTP.
 */
export function createRealtime(socketServer) {
  return {
    emitToUser(userId, eventName, payload) {
      socketServer.to(getUserRoom(userId)).emit(eventName, payload);
    },
    disconnectSessions(sessionIds) {
      for (const sessionId of sessionIds) {
        socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
      }
    },
  };
}
