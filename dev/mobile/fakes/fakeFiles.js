import { AppError } from "@bideworth/domain/errors";
import { create } from "axios";

const BOUNDARY = "bideworth-fake-files-boundary";

const transferClient = create({ validateStatus: null });
const encodeText = (text) => new TextEncoder().encode(text);

/** Jest's FormData cannot hold bytes, so the body is encoded here. */
function encodeMultipartBody(fields, bytes) {
  const startPart = (name) => `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`,
  );
  const prefix = encodeText(`${fieldParts.join("")}${startPart("file")}; filename="file"\r\n\r\n`);
  const suffix = encodeText(`\r\n--${BOUNDARY}--\r\n`);
  const body = new Uint8Array(prefix.length + bytes.length + suffix.length);
  body.set(prefix);
  body.set(bytes, prefix.length);
  body.set(suffix, prefix.length + bytes.length);
  return body.buffer;
}

function decodeDataUri(uri) {
  return Uint8Array.from(atob(uri.split(",")[1]), (character) => character.charCodeAt(0));
}

let fileCount = 0;

function createFakeUri() {
  fileCount += 1;
  return `fake-file:///${fileCount}`;
}

/**
 * An in-memory file system that makes real requests, and also reads base64 `data:` URIs.
 * `queuePick({ name, bytes | text, mimeType? })` scripts the next picker, which is otherwise
 * cancelled. `sharedFiles` lists `{ name, bytes }` for each file shared or opened.
 */
export function createFakeFiles({ createUri = createFakeUri } = {}) {
  const durableUris = new Set();

  function addLocalFile({ name, bytes, mimeType }) {
    const uri = createUri(bytes, mimeType);
    files.localFiles.set(uri, { name, bytes });
    return { uri, name, mimeType, sizeBytes: bytes.length };
  }

  async function pickQueuedFile() {
    return files.queuedPicks.length > 0 ? addLocalFile(files.queuedPicks.shift()) : null;
  }

  const files = {
    isCameraAllowed: true,
    localFiles: new Map(),
    queuedPicks: [],
    sharedFiles: [],
    queuePick({ name, text, bytes = encodeText(text), mimeType = "application/octet-stream" }) {
      files.queuedPicks.push({ name, mimeType, bytes: new Uint8Array(bytes) });
    },

    pickDocument: pickQueuedFile,
    pickPhoto: pickQueuedFile,
    async takePhoto() {
      if (!files.isCameraAllowed) throw new AppError("camera_denied", "isCameraAllowed is false");
      return pickQueuedFile();
    },
    hasFile: async (uri) => uri.startsWith("data:") || files.localFiles.has(uri),
    readBytes: async (uri) => files.localFiles.get(uri)?.bytes ?? decodeDataUri(uri),
    writeTemporaryFile: async (file) => addLocalFile(file),
    async keepFile(file) {
      const copy = addLocalFile({ ...file, bytes: await files.readBytes(file.uri) });
      durableUris.add(copy.uri);
      return { ...file, ...copy };
    },
    async deleteTemporaryFiles() {
      for (const uri of files.localFiles.keys()) {
        if (!durableUris.has(uri)) files.localFiles.delete(uri);
      }
    },
    async deleteFile(uri) {
      files.localFiles.delete(uri);
    },
    deleteAllFiles: async () => files.localFiles.clear(),
    async uploadFile({ url, file, headers, fields, onProgress, signal }) {
      const body = encodeMultipartBody(fields, await files.readBytes(file.uri));
      const { status, data } = await transferClient.post(url, body, {
        headers: { ...headers, "Content-Type": `multipart/form-data; boundary=${BOUNDARY}` },
        responseType: "text",
        signal,
        onUploadProgress: ({ loaded }) => onProgress(loaded / body.byteLength),
      });
      return { status, bodyText: data };
    },
    async downloadFile({ url, headers, name }) {
      const response = await transferClient.get(url, { headers, responseType: "arraybuffer" });
      const { status } = response;
      const bytes = new Uint8Array(response.data);
      if (status !== 200) return { status, bodyText: new TextDecoder().decode(bytes) };
      const { uri } = addLocalFile({ name, bytes, mimeType: response.headers["content-type"] });
      return { status, uri };
    },
    openFile: (uri) => files.shareFile(uri),
    async shareFile(uri) {
      files.sharedFiles.push(files.localFiles.get(uri));
    },
  };
  return files;
}
