import { randomUUID } from "node:crypto";
import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
import { lockLink } from "../../repositories/advisor/linkRepository.js";
import {
  deleteTasks,
  findTask,
  findTaskByClientId,
  hasOpenTask,
  insertTask,
  listThreadTasks,
  updateTaskCompletion,
} from "../../repositories/advisor/taskRepository.js";
import { markAlertTypeRead, sendAlert } from "../settings/alertService.js";
import { requestDocument, withdrawDocumentRequests } from "../vault/documentRequestService.js";
import { assertLinkAccepted, assertThreadAccess, getAuthorizedLink } from "./threadAccess.js";

/** Returns the task with its member's userId. The link must still be accepted. */
export async function getAuthorizedTask(dependencies, { participant, taskId }) {
  const task = await findTask(dependencies.database, taskId);
  const link = await getAuthorizedLink(dependencies, { participant, threadId: task?.threadId });
  assertLinkAccepted(link);
  return { ...task, userId: link.userId };
}

/** A task alert says that something is waiting, which is false once no task is open. */
export async function markStaleTaskAlertsRead(dependencies, { userId }) {
  if (await hasOpenTask(dependencies.database, userId)) return;
  await markAlertTypeRead(dependencies, { userId, type: "task" });
}

/** Sends the committed task to the member's phones, and returns it. */
export async function publishTask(dependencies, { userId, taskId }) {
  const { database, realtime } = dependencies;
  await markStaleTaskAlertsRead(dependencies, { userId });
  const task = (await findTask(database, taskId)) ?? { id: taskId, isDeleted: true };
  realtime.emitToUser(userId, "task:update", task);
  return task;
}

export async function listTasks(dependencies, { participant, threadId }) {
  await getAuthorizedLink(dependencies, { participant, threadId });
  return listThreadTasks(dependencies.database, threadId);
}

/** A task of kind "document_request" also adds a requested document to the member's vault. */
async function createTask(dependencies, link, { clientId, title, kind }) {
  const { userId } = link;
  const taskId = randomUUID();
  const document =
    kind === "document_request"
      ? await requestDocument(dependencies, { userId, taskId, title })
      : null;
  await insertTask(dependencies.database, {
    taskId,
    threadId: link.id,
    clientId,
    title,
    kind,
    documentId: document?.id,
    afterSequence: link.lastSequence,
    createdAt: dependencies.clock.getNow(),
  });
  const target = document ? "vault" : "advisor";
  await sendAlert(dependencies, { userId, type: "task", dedupeKey: taskId, target });
  return { id: taskId };
}

/** Repeating the optional draft.clientId returns the task stored first. */
export async function assignTask(dependencies, { participant, threadId, ...draft }) {
  const assignment = await runInTransaction(dependencies.database, async (client) => {
    const link = await lockLink(client, threadId);
    assertThreadAccess(link, participant);
    const task =
      (await findTaskByClientId(client, { threadId, clientId: draft.clientId })) ??
      (await createTask({ ...dependencies, database: client }, link, draft));
    return { userId: link.userId, taskId: task.id };
  });
  return publishTask(dependencies, assignment);
}

/** Finishes or reopens a general task, on any plan. */
export async function changeTaskStatus(dependencies, { participant, taskId, status }) {
  const task = await getAuthorizedTask(dependencies, { participant, taskId });
  if (task.kind === "document_request") {
    throw new AppError("task_needs_document", `taskId ${taskId} changes with its document only`);
  }
  if (task.status !== status) {
    const completedAt = status === "done" ? dependencies.clock.getNow() : null;
    await updateTaskCompletion(dependencies.database, { taskId, completedAt });
  }
  return publishTask(dependencies, { userId: task.userId, taskId });
}

/** Deletes the tasks. Files already uploaded for them stay in the vault. */
export async function removeTasks({ database }, { userId, taskIds }) {
  await withdrawDocumentRequests({ database }, { userId, taskIds });
  await deleteTasks(database, taskIds);
}

export async function withdrawTask(dependencies, { participant, taskId }) {
  const { userId } = await getAuthorizedTask(dependencies, { participant, taskId });
  await runInTransaction(dependencies.database, (client) =>
    removeTasks({ database: client }, { userId, taskIds: [taskId] }),
  );
  await publishTask(dependencies, { userId, taskId });
}
