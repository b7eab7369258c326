import {
  createSamplePdf,
  createSampleVoiceClip,
} from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { WAVEFORM_BAR_COUNT } from "@bideworth/domain/advisor";
import { answerInvite, postMedia, postTask, sendInvite } from "../../support/advisorThreads.js";
import { PDF_UPLOAD } from "./vault.js";

const MESSAGE = { clientId: ":newId", body: "Hello" };
const VOICE_NOTE = {
  file: createSampleVoiceClip(1),
  body: {
    clientId: ":newId",
    kind: "voice",
    fileName: "note.m4a",
    waveform: Array(WAVEFORM_BAR_COUNT).fill(1).join(),
  },
};
const PAGE = { afterSequence: "0", beforeSequence: "9" };
const TASK = { title: "Tax return", kind: "document_request" };

async function createInvite({ owner, advisor }) {
  return { inviteId: await sendInvite(advisor, owner) };
}

async function createThread({ owner, advisor }) {
  const threadId = await sendInvite(advisor, owner);
  await answerInvite(owner, threadId, "accepted").expect(204);
  return { threadId };
}

async function createMessage(context) {
  const { threadId } = await createThread(context);
  const sender = { ...context.owner, threadPath: `/threads/${threadId}` };
  const { body } = await postMedia(sender, createSamplePdf()).expect(201);
  return { threadId, messageId: body.id };
}

async function createTask(context, kind = "general") {
  const { threadId } = await createThread(context);
  const sender = { ...context.advisor, threadPath: `/advisor-api/threads/${threadId}` };
  return { threadId, taskId: (await postTask(sender, kind)).id };
}

const requestDocument = (context) => createTask(context, "document_request");

async function fulfilRequest(context) {
  const { taskId } = await requestDocument(context);
  await context.owner.client
    .post(`/tasks/${taskId}/document`)
    .attach("file", Buffer.from(createSamplePdf()), "Return.pdf")
    .expect(201);
  return { taskId };
}

// prettier-ignore
export const ADVISOR_ROWS = {
  "GET /advisor": { access: "member", fixture: createTask },
  "DELETE /advisor": { access: "member", fixture: createThread },
  "PATCH /advisor/invites/:inviteId": { access: "owner", fixture: createInvite, body: { status: "accepted" } },
  "GET /threads/:threadId/messages": { access: "owner", fixture: createMessage, query: PAGE },
  "POST /threads/:threadId/messages": { access: "owner", plan: "expert", fixture: createThread, ...VOICE_NOTE },
  "GET /threads/:threadId/messages/:messageId/file": { access: "owner", fixture: createMessage },
  "PUT /threads/:threadId/read": { access: "owner", fixture: createMessage, body: { sequence: 1 } },
  "PATCH /tasks/:taskId": { access: "owner", fixture: createTask, body: { status: "done" } },
  "POST /tasks/:taskId/document": { access: "owner", fixture: requestDocument, ...PDF_UPLOAD },
  "SOCKET message:send": { access: "owner", plan: "expert", fixture: createThread, body: { ...MESSAGE, threadId: ":threadId" } },

  "GET /advisor-api/me": { access: "advisor" },
  "GET /advisor-api/invites": { access: "advisor", fixture: createInvite },
  "POST /advisor-api/invites": { access: "advisor", body: { email: "client@example.com" } },
  "DELETE /advisor-api/invites/:inviteId": { access: "linkedAdvisor", fixture: createInvite },
  "GET /advisor-api/threads": { access: "advisor", fixture: createThread },
  "GET /advisor-api/threads/:threadId/messages": { access: "linkedAdvisor", fixture: createMessage, query: PAGE },
  "POST /advisor-api/threads/:threadId/messages": { access: "linkedAdvisor", fixture: createThread, body: MESSAGE },
  "GET /advisor-api/threads/:threadId/messages/:messageId/file": { access: "linkedAdvisor", fixture: createMessage },
  "PUT /advisor-api/threads/:threadId/read": { access: "linkedAdvisor", fixture: createMessage, body: { sequence: 1 } },
  "GET /advisor-api/threads/:threadId/tasks": { access: "linkedAdvisor", fixture: createTask },
  "POST /advisor-api/threads/:threadId/tasks": { access: "linkedAdvisor", fixture: createThread, body: TASK },
  "PATCH /advisor-api/tasks/:taskId": { access: "linkedAdvisor", fixture: createTask, body: { status: "done" } },
  "DELETE /advisor-api/tasks/:taskId": { access: "linkedAdvisor", fixture: createTask },
  "GET /advisor-api/tasks/:taskId/document": { access: "linkedAdvisor", fixture: fulfilRequest },
  "POST /advisor-api/tasks/:taskId/review": { access: "linkedAdvisor", fixture: fulfilRequest },
  "POST /advisor-api/tasks/:taskId/reject": { access: "linkedAdvisor", fixture: fulfilRequest, body: { reason: "Blurred" } },
};
