import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { DAY_MS } from "@bideworth/domain/calendar";
import { listAlerts } from "../../src/services/settings/alertService.js";
import { createThread, postTask } from "../support/advisorThreads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = await setUpTestServer();

/** The member is on Starter, because tasks must work on every plan. */
async function createAssignedTask(kind) {
  const { member, advisor } = await createThread(server, { plan: "starter" });
  const task = await postTask(advisor, kind);
  const taskPath = `/tasks/${task.id}`;
  return {
    member,
    advisor,
    task,
    advisorTaskPath: `/advisor-api${taskPath}`,
    setStatus: (status) => member.client.patch(taskPath).send({ status }),
    uploadDocument: (text = "First") =>
      member.client
        .post(`${taskPath}/document`)
        .attach("file", Buffer.from(createSamplePdf([text])), "return.pdf"),
    rejectDocument: () =>
      advisor.client.post(`/advisor-api${taskPath}/reject`).send({ reason: "Unsigned" }),
  };
}

async function getHomeTasks(member) {
  const { body } = await member.client.get("/home");
  return {
    issueCount: body.taxCheckup.issueCount,
    statuses: body.priorityActions.map((item) => item.task.status),
  };
}

async function listDocumentStatuses(member) {
  const { body } = await member.client.get("/documents");
  return body.documents.map((document) => document.status);
}

async function countUnreadAlerts(member) {
  const alerts = await listAlerts(server.dependencies, member);
  return alerts.filter((alert) => !alert.isRead).length;
}

test("an open task is a Tax Checkup issue and a Priority Action", async () => {
  const { member } = await createAssignedTask("general");
  assert.deepEqual(await getHomeTasks(member), { issueCount: 1, statuses: ["open"] });
});

test("a finished task clears the issue and stays listed as done", async () => {
  const { member, setStatus } = await createAssignedTask("general");
  await setStatus("done").expect(200);
  assert.deepEqual(await getHomeTasks(member), { issueCount: 0, statuses: ["done"] });
});

test("a finished task leaves Priority Actions after a day", async () => {
  const { member, setStatus } = await createAssignedTask("general");
  await setStatus("done");
  server.clock.advanceTime(DAY_MS);
  assert.deepEqual((await getHomeTasks(member)).statuses, []);
});

test("a finished task can be reopened", async () => {
  const { setStatus } = await createAssignedTask("general");
  await setStatus("done");
  assert.equal((await setStatus("open")).body.status, "open");
});

test("a document request cannot be finished without a file", async () => {
  const { setStatus } = await createAssignedTask("document_request");
  assert.equal((await setStatus("done")).body.code, "task_needs_document");
});

test("an upload finishes a document request", async () => {
  const { uploadDocument } = await createAssignedTask("document_request");
  const { body } = await uploadDocument().expect(201);
  assert.deepEqual([body.status, body.documentStatus], ["done", "uploaded"]);
});

test("a review shows in the vault", async () => {
  const { member, advisor, advisorTaskPath, uploadDocument } =
    await createAssignedTask("document_request");
  await uploadDocument();
  await advisor.client.post(`${advisorTaskPath}/review`).expect(200);
  assert.deepEqual(await listDocumentStatuses(member), ["reviewed"]);
});

test("a rejection reopens the request with its reason", async () => {
  const { uploadDocument, rejectDocument } = await createAssignedTask("document_request");
  await uploadDocument();
  const { body } = await rejectDocument();
  assert.deepEqual([body.status, body.rejectionReason], ["open", "Unsigned"]);
});

test("a request and its rejection each raise an alert that opens the vault", async () => {
  const { member, uploadDocument, rejectDocument } = await createAssignedTask("document_request");
  await uploadDocument();
  await rejectDocument();
  const alerts = await listAlerts(server.dependencies, member);
  assert.deepEqual(
    alerts.map((alert) => alert.target),
    ["vault", "vault"],
  );
});

test("finishing the last open task marks its alert as read", async () => {
  const { member, setStatus } = await createAssignedTask("general");
  await setStatus("done");
  assert.equal(await countUnreadAlerts(member), 0);
});

test("task alerts stay unread while another task is open", async () => {
  const { member, advisor, setStatus } = await createAssignedTask("general");
  await postTask(advisor, "general");
  await setStatus("done");
  assert.equal(await countUnreadAlerts(member), 2);
});

test("ending the link marks the alerts of its tasks as read", async () => {
  const { member } = await createAssignedTask("general");
  await member.client.delete("/advisor").expect(204);
  assert.equal(await countUnreadAlerts(member), 0);
});

test("the advisor downloads the file that replaced a rejected one", async () => {
  const { advisor, advisorTaskPath, uploadDocument, rejectDocument } =
    await createAssignedTask("document_request");
  await uploadDocument();
  await rejectDocument();
  await uploadDocument("Second");
  await advisor.client
    .get(`${advisorTaskPath}/document`)
    .expect(200, Buffer.from(createSamplePdf(["Second"])));
});

test("a request without a file cannot be rejected", async () => {
  const { rejectDocument } = await createAssignedTask("document_request");
  await rejectDocument().expect(409);
});

test("the advisor cannot download a document that the member deleted", async () => {
  const { member, advisor, task, advisorTaskPath, uploadDocument } =
    await createAssignedTask("document_request");
  await uploadDocument();
  await member.client.delete(`/documents/${task.documentId}`).expect(204);
  await advisor.client.get(`${advisorTaskPath}/document`).expect(404);
});

test("deleting an unreviewed file reopens its request", async () => {
  const { member, task, uploadDocument } = await createAssignedTask("document_request");
  await uploadDocument();
  await member.client.delete(`/documents/${task.documentId}`).expect(204);
  assert.deepEqual(await getHomeTasks(member), { issueCount: 1, statuses: ["open"] });
});

test("deleting an unreviewed file unlinks it from its day", async () => {
  const { member, task, uploadDocument } = await createAssignedTask("document_request");
  const detailsPath = "/days/2026-10-01/details";
  await uploadDocument();
  await member.client
    .put(detailsPath)
    .send({ note: null, documentId: task.documentId })
    .expect(204);
  await member.client.delete(`/documents/${task.documentId}`).expect(204);
  assert.equal((await member.client.get(detailsPath)).body.documentId, null);
});

test("deleting a rejected file leaves its request open", async () => {
  const { member, task, uploadDocument, rejectDocument } =
    await createAssignedTask("document_request");
  await uploadDocument();
  await rejectDocument();
  await member.client.delete(`/documents/${task.documentId}`).expect(204);
  assert.deepEqual(await listDocumentStatuses(member), ["requested"]);
});

test("deleting a reviewed file leaves its task done", async () => {
  const { member, advisor, task, advisorTaskPath, uploadDocument } =
    await createAssignedTask("document_request");
  await uploadDocument();
  await advisor.client.post(`${advisorTaskPath}/review`).expect(200);
  await member.client.delete(`/documents/${task.documentId}`).expect(204);
  assert.deepEqual(await getHomeTasks(member), { issueCount: 0, statuses: ["done"] });
});

test("deleting a file after the link has ended leaves no request", async () => {
  const { member, task, uploadDocument } = await createAssignedTask("document_request");
  await uploadDocument();
  await member.client.delete("/advisor");
  await member.client.delete(`/documents/${task.documentId}`).expect(204);
  assert.deepEqual(await listDocumentStatuses(member), []);
});

test("concurrent assignments with one clientId store one request", async () => {
  const { member, advisor } = await createThread(server);
  const body = { clientId: randomUUID(), title: "Tax return", kind: "document_request" };
  const assignTask = () =>
    advisor.client.post(`${advisor.threadPath}/tasks`).send(body).expect(201);
  await Promise.all([assignTask(), assignTask()]);
  assert.deepEqual(await listDocumentStatuses(member), ["requested"]);
});

test("withdrawing a request removes it from the vault", async () => {
  const { member, advisor, advisorTaskPath } = await createAssignedTask("document_request");
  await advisor.client.delete(advisorTaskPath).expect(204);
  assert.deepEqual(await listDocumentStatuses(member), []);
});

test("ending the link clears its open tasks", async () => {
  const { member } = await createAssignedTask("document_request");
  await member.client.delete("/advisor").expect(204);
  assert.deepEqual(await getHomeTasks(member), { issueCount: 0, statuses: [] });
});

test("ending the link keeps a rejected file in the vault", async () => {
  const { member, uploadDocument, rejectDocument } = await createAssignedTask("document_request");
  await uploadDocument();
  await rejectDocument();
  await member.client.delete("/advisor");
  assert.deepEqual(await listDocumentStatuses(member), ["uploaded"]);
});
