import { AppError } from "@bideworth/domain/errors";

/** Refuses a write that names another member's ownerId, so that it cannot land on the caller's own data. */
export function rejectViewerWrite({ method, query, body, userId }, response, next) {
  const ownerId = query.ownerId ?? body?.ownerId ?? userId;
  if (method !== "GET" && ownerId !== userId) {
    throw new AppError("read_only", `${method} is not allowed for another member's ownerId`);
  }
  next();
}
