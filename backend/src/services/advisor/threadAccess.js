// participant: `{ role: "member", id: userId }` or `{ role: "advisor", id: advisorId }`.
import { AppError } from "@bideworth/domain/errors";
import { findLink } from "../../repositories/advisor/linkRepository.js";

/** The member keeps an ended thread to read. The advisor loses it. */
function canReadThread(link, { role, id }) {
  return role === "member"
    ? link.userId === id && link.status !== "declined"
    : link.advisorId === id && link.status === "accepted";
}

/** Throws the same error for a missing link and for someone else's. */
export function assertThreadAccess(link, participant) {
  if (!link || !canReadThread(link, participant)) {
    throw new AppError("not_found", `The ${participant.role} has no such thread or task`);
  }
}

export async function getAuthorizedLink({ database }, { participant, threadId }) {
  const link = await findLink(database, threadId);
  assertThreadAccess(link, participant);
  return link;
}

export function assertLinkAccepted({ id, status }) {
  if (status !== "accepted") {
    throw new AppError("advisor_link_ended", `threadId ${id} has status ${status}`);
  }
}
