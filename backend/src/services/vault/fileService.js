import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import {
  addFileExtension,
  readVoiceClipSeconds,
  sanitizeAttachment,
  VOICE_CLIP_MIME_TYPE,
} from "@bideworth/domain/vault";
import { runInTransaction } from "../../database/queries.js";
import {
  cancelFileCleanup,
  findFile,
  insertFile,
  isFileKeyReferenced,
  scheduleFileCleanup,
} from "../../repositories/vault/fileRepository.js";
import { runInWorker } from "../../utils/workerPool.js";
import { assertImageOpens } from "./imageValidation.js";

const PDF_VALIDATION_TASK = {
  moduleUrl: new URL("./pdfValidation.js", import.meta.url),
  exportName: "assertPdfOpens",
  timeoutMs: 45 * SECOND_MS,
};

/** Validates an upload by its content and removes its GPS. Returns `{ name, mimeType, bytes }`. */
export async function prepareAttachment(upload) {
  const file = sanitizeAttachment(upload);
  if (file.mimeType === "application/pdf") {
    await runInWorker({ ...PDF_VALIDATION_TASK, input: file.bytes });
  } else {
    await assertImageOpens(file);
  }
  return file;
}

/** Validates an m4a upload. Returns `{ name, mimeType, bytes, durationSec }`. */
export function prepareVoiceClip({ name, bytes }) {
  return {
    name: addFileExtension(name, VOICE_CLIP_MIME_TYPE),
    mimeType: VOICE_CLIP_MIME_TYPE,
    bytes,
    durationSec: readVoiceClipSeconds(bytes),
  };
}

/**
 * Stores a prepared file, and returns the result of saveOwner(client, { id, name, mimeType,
 * sizeBytes }), which writes the row that references it in the same transaction. The cleanup job
 * is scheduled first and cancelled by the commit, so a failure or a crash leaves no bytes behind.
 */
export async function storeFile({ database, fileStore }, { userId, file }, saveOwner) {
  const { name, mimeType, bytes } = file;
  const fileKey = randomUUID();
  await scheduleFileCleanup(database, fileKey);
  await fileStore.writeFile(bytes, fileKey);
  return runInTransaction(database, async (client) => {
    await cancelFileCleanup(client, fileKey);
    const fileRow = { userId, fileKey, name, mimeType, sizeBytes: bytes.length };
    return saveOwner(client, await insertFile(client, fileRow));
  });
}

/** Returns `{ id, name, mimeType, sizeBytes, bytes }` for one of the user's files. */
export async function readStoredFile({ database, fileStore }, { userId, fileId }) {
  const fileRow = await findFile(database, { userId, fileId });
  if (!fileRow) throw new AppError("not_found", `User has no file with fileId ${fileId}`);
  const { fileKey, ...file } = fileRow;
  return { ...file, bytes: await fileStore.readFile(fileKey) };
}

export async function deleteUnreferencedBytes({ database, fileStore }, { fileKey }) {
  if (!(await isFileKeyReferenced(database, fileKey))) await fileStore.deleteFile(fileKey);
}
