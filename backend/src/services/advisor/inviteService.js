import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
import { createAdvisorInviteEmail } from "../../emails/advisorEmails.js";
import { sendEmail } from "../../emails/sendEmail.js";
import { findAdvisor } from "../../repositories/advisor/advisorRepository.js";
import {
  deleteInvite,
  deleteInvitesBefore,
  findLink,
  findUserInvite,
  listAdvisorInvites,
  lockAcceptedLink,
  updateInviteAnswer,
  upsertInvite,
} from "../../repositories/advisor/linkRepository.js";
import { findCredentialsByEmail, lockUser } from "../../repositories/auth/userRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { consumeRateLimit } from "../auth/rateLimitService.js";

export const DELIVER_INVITE_JOB = "deliver_advisor_invite";

const INVITE_LIFETIME_DAYS = 30;
const INVITES_PER_ADVISOR = { name: "advisor_invites", maxAttempts: 200, windowMs: DAY_MS };
const INVITES_PER_ADDRESS = {
  name: "advisor_invites_to_address",
  maxAttempts: 3,
  windowMs: DAY_MS,
};

/** Updates the open apps of the member who has email, if there is one. */
async function publishInviteChange({ database, realtime }, email) {
  const user = await findCredentialsByEmail(database, email);
  if (user) realtime.emitToUser(user.id, "advisor:update", {});
}

export async function listInvites({ database }, { advisorId }) {
  return listAdvisorInvites(database, advisorId);
}

/** Invites email, which need not have an account yet. The result is the same either way. */
export async function inviteMember(dependencies, { advisorId, email }) {
  const { database, clock } = dependencies;
  const invites = await listAdvisorInvites(database, advisorId);
  if (invites.some((invite) => invite.email === email && invite.status === "accepted")) {
    throw new AppError("advisor_already_linked", "email already has a thread with this advisor");
  }
  await consumeRateLimit(dependencies, INVITES_PER_ADDRESS, `${advisorId}:${email}`);
  await consumeRateLimit(dependencies, INVITES_PER_ADVISOR, advisorId);
  return runInTransaction(database, async (client) => {
    const invite = await upsertInvite(client, { advisorId, email, invitedAt: clock.getNow() });
    await enqueueJob(client, { name: DELIVER_INVITE_JOB, payload: { inviteId: invite.id } });
    return invite;
  });
}

/** Runs as a job, so that the response time of inviteMember does not reveal an account. */
export async function deliverInvite(dependencies, { inviteId }) {
  const { database, config } = dependencies;
  const link = await findLink(database, inviteId);
  if (link?.status !== "invited") return;
  await publishInviteChange(dependencies, link.email);
  const advisor = await findAdvisor(database, link.advisorId);
  const content = createAdvisorInviteEmail(config, { advisor, lifetimeDays: INVITE_LIFETIME_DAYS });
  await sendEmail(dependencies, link.email, content);
}

export async function withdrawInvite(dependencies, { advisorId, inviteId }) {
  const invite = await deleteInvite(dependencies.database, { advisorId, inviteId });
  if (!invite) {
    throw new AppError("not_found", `The advisor has no open invite with inviteId ${inviteId}`);
  }
  await publishInviteChange(dependencies, invite.email);
}

/** status is "accepted" or "declined". Works on every plan, and a repeated answer changes nothing. */
export async function answerInvite({ database, clock, realtime }, { userId, inviteId, status }) {
  await runInTransaction(database, async (client) => {
    await lockUser(client, userId);
    const invite = await findUserInvite(client, { userId, inviteId });
    if (invite?.status === status) return;
    if (invite?.status !== "invited") {
      throw new AppError("not_found", `The user has no open invite with inviteId ${inviteId}`);
    }
    if (status === "accepted" && (await lockAcceptedLink(client, userId))) {
      throw new AppError("advisor_already_linked", "The user already has an accepted link");
    }
    await updateInviteAnswer(client, { inviteId, userId, status, answeredAt: clock.getNow() });
  });
  realtime.emitToUser(userId, "advisor:update", {});
}

export async function deleteExpiredInvites({ database, clock }) {
  await deleteInvitesBefore(
    database,
    addMilliseconds(clock.getNow(), -INVITE_LIFETIME_DAYS * DAY_MS),
  );
}
