import { randomUUID } from "node:crypto";
import {
  createAdvisor,
  issueAdvisorToken,
  listAdvisors,
} from "@bideworth/backend/src/services/advisor/advisorAccountService.js";
import {
  answerInvite,
  inviteMember,
} from "@bideworth/backend/src/services/advisor/inviteService.js";
import {
  markThreadRead,
  sendMediaMessage,
  sendTextMessage,
} from "@bideworth/backend/src/services/advisor/messageService.js";
import {
  reviewTaskDocument,
  uploadTaskDocument,
} from "@bideworth/backend/src/services/advisor/taskDocumentService.js";
import { assignTask } from "@bideworth/backend/src/services/advisor/taskService.js";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "@bideworth/domain/calendar";
import { createFakeClock } from "../fakes/fakeClock.js";
import { createSamplePdf, createSampleVoiceClip } from "../fakes/sampleFiles.js";
import { TEST_LOGINS } from "./testLogins.js";

export const TEST_ADVISOR = { displayName: "Marta Ruiz", firm: "Ruiz Tax Partners" };

const SAMPLE_WAVEFORM = [
  30, 62, 88, 45, 70, 95, 38, 60, 82, 50, 28, 66, 90, 55, 74, 40, 85, 58, 34, 22,
];

/** Returns `{ advisorId, token }` for TEST_ADVISOR, who is created when missing. */
export async function issueTestAdvisorToken(dependencies) {
  const advisors = await listAdvisors(dependencies);
  const advisor = advisors.find(({ displayName }) => displayName === TEST_ADVISOR.displayName);
  return advisor
    ? issueAdvisorToken(dependencies, { advisorId: advisor.id })
    : createAdvisor(dependencies, TEST_ADVISOR);
}

async function seedThread(dependencies, { threadId, member, advisor, now }) {
  const { clock } = dependencies;
  function sendMessage(participant, content) {
    clock.advanceTime(3 * MINUTE_MS);
    const send = content.upload ? sendMediaMessage : sendTextMessage;
    return send(dependencies, { ...content, participant, threadId, clientId: randomUUID() });
  }
  function addTask(kind, title) {
    clock.advanceTime(MINUTE_MS);
    return assignTask(dependencies, { participant: advisor, threadId, kind, title });
  }
  const createPdfUpload = (title) => ({ name: `${title}.pdf`, bytes: createSamplePdf([title]) });

  await sendMessage(advisor, { body: "Welcome, Alex. Here is what we agreed on the phone." });
  await sendMessage(advisor, { kind: "file", upload: createPdfUpload("Engagement letter") });
  const { id: taskId } = await addTask("document_request", "Certificate of residence");
  const upload = createPdfUpload("HMRC certificate of residence");
  await uploadTaskDocument(dependencies, { participant: member, taskId, upload });
  await reviewTaskDocument(dependencies, { participant: advisor, taskId });

  clock.setTime(addMilliseconds(now, -45 * MINUTE_MS));
  await addTask("general", "Confirm your travel dates for December");
  const { sequence } = await sendMessage(member, {
    kind: "voice",
    upload: { name: "voice-note.m4a", bytes: createSampleVoiceClip(5) },
    waveform: SAMPLE_WAVEFORM,
  });
  await markThreadRead(dependencies, { participant: member, threadId, sequence });
  await sendMessage(advisor, {
    body: "You are close to a day limit, and passing it could cost about €12,400. Could you send last year’s return?",
  });
  await addTask("document_request", `${now.getUTCFullYear() - 1} tax return`);
}

/** Gives the member a thread with TEST_ADVISOR, and the partner an open invite. */
export async function seedAdvisor(dependencies, { userIds }) {
  const now = dependencies.clock.getNow();
  const { advisorId } = await issueTestAdvisorToken(dependencies);
  await inviteMember(dependencies, { advisorId, email: TEST_LOGINS.partner.email });

  const pastDependencies = {
    ...dependencies,
    clock: createFakeClock(addMilliseconds(now, -12 * DAY_MS)),
  };
  const { id: threadId } = await inviteMember(pastDependencies, {
    advisorId,
    email: TEST_LOGINS.member.email,
  });
  await answerInvite(pastDependencies, {
    userId: userIds.member,
    inviteId: threadId,
    status: "accepted",
  });
  await seedThread(pastDependencies, {
    threadId,
    member: { role: "member", id: userIds.member },
    advisor: { role: "advisor", id: advisorId },
    now,
  });
}
