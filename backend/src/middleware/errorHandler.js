import { AppError, ERROR_STATUSES } from "@bideworth/domain/errors";
import { ZodError } from "zod";

function convertToAppError(error) {
  if (error instanceof AppError) return error;
  if (error instanceof ZodError) {
    const issues = error.issues
      .slice(0, 10)
      .map(({ path, message }) => ({ field: path.join("."), message }));
    const summary = issues
      .map(({ field, message }) => `${field || "request"}: ${message}`)
      .join("; ");
    return new AppError("invalid_request", summary, { issues });
  }
  if (error.type === "entity.too.large") {
    return new AppError("request_too_large", `Request body exceeds limit ${error.limit} bytes`);
  }
  // Express marks a malformed body with `expose`, and a malformed path with URIError.
  if (error.expose || error instanceof URIError) {
    return new AppError("invalid_request", "Request body or path is malformed");
  }
  return new AppError("internal_error", "Unexpected server error");
}

export function rejectUnknownRoute(request) {
  throw new AppError("not_found", `No route matches ${request.method} ${request.path}`);
}

export function createErrorHandler({ logger }) {
  return function handleError(error, request, response, _next) {
    const { code, message, details } = convertToAppError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ error, route: request.route?.path }, "request failed");
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds));
    response.status(status).json({ code, message, details });
  };
}
