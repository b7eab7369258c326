import { MESSAGE_PAGE_SIZE } from "@bideworth/domain/advisor";
import { getUtcDate } from "@bideworth/domain/calendar";
import { runInTransaction } from "../../database/queries.js";
import { lockLink, updateReadSequence } from "../../repositories/advisor/linkRepository.js";
import {
  findMessageByClientId,
  findMessageFileId,
  insertMessage,
  listMessagesInRange,
} from "../../repositories/advisor/messageRepository.js";
import { deleteFile } from "../../repositories/vault/fileRepository.js";
import { assertFeature } from "../plans/entitlementService.js";
import { markAlertTypeRead, sendAlert } from "../settings/alertService.js";
import {
  prepareAttachment,
  prepareVoiceClip,
  readStoredFile,
  storeFile,
} from "../vault/fileService.js";
import { assertLinkAccepted, assertThreadAccess, getAuthorizedLink } from "./threadAccess.js";

function presentMessage(message) {
  const { id, threadId, kind } = message;
  const mediaUrl = kind === "text" ? null : `/threads/${threadId}/messages/${id}/file`;
  return { ...message, mediaUrl, state: "sent" };
}

/** Returns the message stored under clientId. Otherwise asserts that participant may add one. */
async function findReplayOrAuthorize(dependencies, { link, participant, clientId }) {
  const message = await findMessageByClientId(dependencies.database, {
    threadId: link.id,
    clientId,
  });
  if (message) return message;
  assertLinkAccepted(link);
  if (participant.role === "member") {
    await assertFeature(dependencies, { userId: link.userId, feature: "advisor" });
  }
  return null;
}

/** Alerts once per run of unread messages, and again on each later day that adds to the run. */
async function alertMember(dependencies, { id, userId, memberReadSequence }) {
  const dedupeKey = `${id}:${memberReadSequence}:${getUtcDate(dependencies.clock.getNow())}`;
  await sendAlert(dependencies, { userId, type: "advisor_message", dedupeKey });
}

/** Stores draft once per clientId. dependencies.database must be the client of a transaction. */
async function appendMessage(dependencies, { participant, ...draft }) {
  const { database, clock } = dependencies;
  const { threadId, clientId, fileId } = draft;
  const link = await lockLink(database, threadId);
  assertThreadAccess(link, participant);

  const replayedMessage = await findReplayOrAuthorize(dependencies, {
    link,
    participant,
    clientId,
  });
  if (replayedMessage) {
    if (fileId) await deleteFile(database, fileId);
    return { userId: link.userId, message: replayedMessage };
  }
  const message = await insertMessage(database, {
    ...draft,
    senderRole: participant.role,
    sentAt: clock.getNow(),
  });
  if (participant.role === "advisor") await alertMember(dependencies, link);
  return { userId: link.userId, message };
}

function publishMessage({ realtime }, { userId, message }) {
  const presentedMessage = presentMessage(message);
  realtime.emitToUser(userId, "message:new", presentedMessage);
  return presentedMessage;
}

/** Resolves with the message once it is committed. */
export async function sendTextMessage(dependencies, { participant, threadId, clientId, body }) {
  const draft = { participant, threadId, clientId, kind: "text", body };
  const result = await runInTransaction(dependencies.database, (client) =>
    appendMessage({ ...dependencies, database: client }, draft),
  );
  return publishMessage(dependencies, result);
}

/** Like sendTextMessage, for the kinds "voice" and "file". The member owns the file of either sender. */
export async function sendMediaMessage(dependencies, { upload, ...draft }) {
  const link = await getAuthorizedLink(dependencies, draft);
  const replayedMessage = await findReplayOrAuthorize(dependencies, { ...draft, link });
  if (replayedMessage) return presentMessage(replayedMessage);

  const file = draft.kind === "voice" ? prepareVoiceClip(upload) : await prepareAttachment(upload);
  const result = await storeFile(dependencies, { userId: link.userId, file }, (client, { id }) =>
    appendMessage(
      { ...dependencies, database: client },
      { ...draft, fileId: id, durationSec: file.durationSec },
    ),
  );
  return publishMessage(dependencies, result);
}

/** Returns one page, oldest first: after afterSequence, else before beforeSequence, else the newest. */
export async function listMessages(
  dependencies,
  { participant, threadId, afterSequence, beforeSequence = Infinity },
) {
  const link = await getAuthorizedLink(dependencies, { participant, threadId });
  const lastSequence =
    afterSequence === undefined
      ? Math.min(beforeSequence - 1, link.lastSequence)
      : afterSequence + MESSAGE_PAGE_SIZE;
  const messages = await listMessagesInRange(dependencies.database, {
    threadId,
    firstSequence: lastSequence - MESSAGE_PAGE_SIZE + 1,
    lastSequence,
  });
  return { messages: messages.map(presentMessage), lastSequence: link.lastSequence };
}

export async function readMessageFile(dependencies, { participant, threadId, messageId }) {
  const { userId } = await getAuthorizedLink(dependencies, { participant, threadId });
  const fileId = await findMessageFileId(dependencies.database, { threadId, messageId });
  return readStoredFile(dependencies, { userId, fileId });
}

/** A member who reads to the end of the thread has also seen what its alerts announce. */
export async function markThreadRead(dependencies, { participant, threadId, sequence }) {
  const { role } = participant;
  const { userId, lastSequence } = await getAuthorizedLink(dependencies, { participant, threadId });
  await updateReadSequence(dependencies.database, { threadId, role, sequence });
  if (role !== "member") return;
  if (sequence >= lastSequence) {
    await markAlertTypeRead(dependencies, { userId, type: "advisor_message" });
  }
  dependencies.realtime.emitToUser(userId, "advisor:update", {});
}
