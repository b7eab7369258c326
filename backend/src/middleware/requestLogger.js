/** Logs the route pattern of each request. Paths, queries, headers and bodies hold personal data. */
export function createRequestLogger({ logger }) {
  return function logRequest(request, response, next) {
    const startTimeMs = performance.now();
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs,
        },
        "request completed",
      );
    });
    next();
  };
}
