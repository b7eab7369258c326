import { promisify } from "node:util";
import { AppError } from "@bideworth/domain/errors";
import { assertFileSize, MAX_ATTACHMENT_BYTES, sanitizeFileName } from "@bideworth/domain/vault";
import multer from "multer";

// The upload stays in memory, so neither plaintext nor a partial file reaches the disk.
const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    defParamCharset: "utf8",
    limits: { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 20, fieldSize: 64 * 1024 },
  }).single("file"),
);

function convertMultipartError(error) {
  return error.code === "LIMIT_FILE_SIZE"
    ? new AppError("file_too_large", `file exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`)
    : new AppError("invalid_request", `Multipart body is malformed: ${error.message}`);
}

/**
 * Sets request.upload to `{ name, bytes }` from the multipart field `file`, and request.body to the
 * text fields. The field `fileName` overrides the part's name, which phones take from a cache path.
 */
export async function readUpload(request, response, next) {
  await parseMultipartBody(request, response).catch((error) => {
    throw convertMultipartError(error);
  });
  if (!request.file) throw new AppError("file_missing", "Multipart field `file` is missing");
  assertFileSize(request.file.size);
  const { fileName, ...fields } = request.body;
  const name = typeof fileName === "string" ? fileName : request.file.originalname;
  request.upload = { name: sanitizeFileName(name), bytes: request.file.buffer };
  request.body = fields;
  next();
}

/** Like readUpload, for a route that also accepts JSON. request.upload is then undefined. */
export function readOptionalUpload(request, response, next) {
  return request.is("multipart") ? readUpload(request, response, next) : next();
}

/** Sends bytes as an attachment, which a browser never renders in the API's origin. */
export function sendDownload(response, { name, mimeType, bytes }) {
  response.attachment(sanitizeFileName(name)).type(mimeType).send(bytes);
}
