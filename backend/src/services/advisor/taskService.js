import { randomUUID } from "node:crypto";
import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
import { lockLink } from "../../repositories/advisor/linkRepository.js";
import {
  deleteTasks,
  findTask,
  insertTask,
  listThreadTasks,
  updateTaskCompletion,
} from "../../repositories/advisor/taskRepository.js";
import { sendAlert } from "../settings/alertService.js";
import { requestDocument, withdrawDocumentRequests } from "../vault/documentRequestService.js";
import { assertLinkAccepted, assertThreadAccess, getAuthorizedLink } from "./threadAccess.js";

/** Returns the task with its member's userId. The link must still be accepted. */
export async function getAuthorizedTask(dependencies, { participant, taskId }) {
  const task = await findTask(dependencies.database, taskId);
  const link = await getAuthorizedLink(dependencies, { participant, threadId: task?.threadId });
  assertLinkAccepted(link);
  return { ...task, userId: link.userId };
}

/** Sends the committed task to the member's phones, and returns it. */
export async function publishTask({ database, realtime }, { userId, taskId }) {
  const task = (await findTask(database, taskId)) ?? { id: taskId, isDeleted: true };
  realtime.emitToUser(userId, "task:update", task);
  return task;
}

export async function listTasks(dependencies, { participant, threadId }) {
  await getAuthorizedLink(dependencies, { participant, threadId });
  return listThreadTasks(dependencies.database, threadId);
}

/** A task of kind "document_request" also adds a requested document to the member's vault. */
export async function assignTask(dependencies, { participant, threadId, title, kind }) {
  const taskId = randomUUID();
  const { userId } = await runInTransaction(dependencies.database, async (client) => {
    const transactionDependencies = { ...dependencies, database: client };
    const link = await lockLink(client, threadId);
    assertThreadAccess(link, participant);
    const document =
      kind === "document_request"
        ? await requestDocument(transactionDependencies, { userId: link.userId, taskId, title })
        : null;
    await insertTask(client, {
      taskId,
      threadId,
      title,
      kind,
      documentId: document?.id,
      afterSequence: link.lastSequence,
      createdAt: dependencies.clock.getNow(),
    });
    await sendAlert(transactionDependencies, {
      userId: link.userId,
      type: "task",
      dedupeKey: taskId,
      target: document ? "vault" : "advisor",
    });
    return link;
  });
  return publishTask(dependencies, { userId, taskId });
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
