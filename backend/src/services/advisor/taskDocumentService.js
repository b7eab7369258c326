import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
import { lockLink } from "../../repositories/advisor/linkRepository.js";
import { updateTaskCompletion } from "../../repositories/advisor/taskRepository.js";
import { sendAlert } from "../settings/alertService.js";
import {
  fulfilDocumentRequest,
  rejectDocument,
  reviewDocument,
} from "../vault/documentRequestService.js";
import { getDocument, readDocumentFile } from "../vault/documentService.js";
import { getAuthorizedTask, publishTask } from "./taskService.js";
import { assertThreadAccess } from "./threadAccess.js";

async function getTaskWithDocument(dependencies, { participant, taskId }) {
  const task = await getAuthorizedTask(dependencies, { participant, taskId });
  if (!task.documentId) throw new AppError("not_found", `taskId ${taskId} has no document`);
  return task;
}

/** Stores upload in the vault and finishes the request, on any plan. */
export async function uploadTaskDocument(dependencies, { participant, taskId, upload }) {
  const { userId, documentId } = await getTaskWithDocument(dependencies, { participant, taskId });
  await fulfilDocumentRequest(dependencies, { userId, documentId, upload }, (client) =>
    updateTaskCompletion(client, { taskId, completedAt: dependencies.clock.getNow() }),
  );
  return publishTask(dependencies, { userId, taskId });
}

export async function readTaskDocument(dependencies, { participant, taskId }) {
  const { userId, documentId } = await getTaskWithDocument(dependencies, { participant, taskId });
  return readDocumentFile(dependencies, { userId, documentId });
}

export async function reviewTaskDocument(dependencies, { participant, taskId }) {
  const task = await getTaskWithDocument(dependencies, { participant, taskId });
  const { userId, documentId } = task;
  await runInTransaction(dependencies.database, async (client) => {
    await reviewDocument({ database: client }, { userId, documentId });
    // Reviewing a rejected document takes the rejection back.
    const completedAt = task.completedAt ?? dependencies.clock.getNow();
    await updateTaskCompletion(client, { taskId, completedAt });
  });
  return publishTask(dependencies, { userId, taskId });
}

/** Reopens the request with a reason that the member sees. */
export async function rejectTaskDocument(dependencies, { participant, taskId, reason }) {
  const task = await getTaskWithDocument(dependencies, { participant, taskId });
  const { userId, documentId } = task;
  await runInTransaction(dependencies.database, async (client) => {
    const transactionDependencies = { ...dependencies, database: client };
    // Without the lock, the task could reopen after the link has ended and stay open for ever.
    assertThreadAccess(await lockLink(client, task.threadId), participant);
    await rejectDocument(transactionDependencies, { userId, documentId, reason });
    await updateTaskCompletion(client, { taskId, completedAt: null });
    const { fileId } = await getDocument(transactionDependencies, { userId, documentId });
    await sendAlert(transactionDependencies, {
      userId,
      type: "task",
      dedupeKey: `${taskId}:${fileId}`,
      target: "vault",
    });
  });
  return publishTask(dependencies, { userId, taskId });
}
