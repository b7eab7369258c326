import { z } from "zod";

const pathIdsSchema = z.record(z.string(), z.uuid());

/** Returns the authenticated `participant` and the ids in the request's path. */
export function readRequestScope({ advisorId, userId, params }) {
  const participant = advisorId
    ? { role: "advisor", id: advisorId }
    : { role: "member", id: userId };
  return { ...pathIdsSchema.parse({ ...params }), participant };
}
