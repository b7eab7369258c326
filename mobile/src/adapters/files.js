import { AppError } from "@bideworth/domain/errors";
import { fetch } from "expo/fetch";
import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const DURABLE_DIRECTORY_NAME = "queued-files";
const TEMPORARY_DIRECTORY_NAME = "temporary-files";
// Ours, then those in which the pickers, the recorder (iOS, Android) and iOS uploads leave files.
const CACHE_DIRECTORY_NAMES = [
  TEMPORARY_DIRECTORY_NAME,
  "DocumentPicker",
  "ImagePicker",
  "ExpoAudio",
  "Audio",
  "uploads",
];
const DEFAULT_MIME_TYPE = "application/octet-stream";
const GRANT_READ_URI_PERMISSION_FLAG = 1;
// expo-file-system does not percent-encode these, and java.net.URI rejects them.
const UNENCODED_URI_CHARACTERS = /[[\]^]/g;
const IMAGE_PICKER_OPTIONS = { mediaTypes: ["images"], quality: 0.85 };

/** iOS moves the app's container on an update, so a durable file is resolved by its name. */
function resolveFile(uri) {
  const [, durableName] = uri.split(`/${DURABLE_DIRECTORY_NAME}/`);
  return durableName
    ? new File(Paths.document, DURABLE_DIRECTORY_NAME, durableName)
    : new File(uri);
}

/** Each file has its own directory, so that it keeps its name in the share sheet. */
function createTemporaryFile(name) {
  const localName = name.replace(UNENCODED_URI_CHARACTERS, "_");
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID(), localName);
  file.create({ intermediates: true });
  return file;
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

function convertPickerResult({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, name, fileName, mimeType }] = assets;
  const file = new File(uri);
  return {
    uri,
    name: name ?? fileName ?? file.name,
    mimeType: mimeType ?? DEFAULT_MIME_TYPE,
    sizeBytes: file.size,
  };
}

/** Both systems end a native upload after 60 seconds without data, and no option changes that. */
async function uploadWithProgress({ url, file, headers, fields, onProgress, signal }) {
  const { status, body } = await resolveFile(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: file.mimeType,
    parameters: fields,
    headers,
    signal,
    // An iOS background session waits for a connection instead of failing.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return { status, bodyText: body };
}

async function uploadWithTimeout({ url, file, headers, fields, timeoutMs }) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append("file", resolveFile(file.uri));
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { method: "POST", headers, body, signal });
  return { status: response.status, bodyText: await response.text() };
}

/** A file is `{ uri, name, mimeType, sizeBytes }`. A cancelled picker resolves with null. */
export const files = {
  async pickDocument({ mimeTypes = ["*/*"] } = {}) {
    return convertPickerResult(
      await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true }),
    );
  },
  pickPhoto: async () => convertPickerResult(await launchImageLibraryAsync(IMAGE_PICKER_OPTIONS)),
  async takePhoto() {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError("camera_denied", `Camera permission has status ${status}`);
    return convertPickerResult(await launchCameraAsync(IMAGE_PICKER_OPTIONS));
  },

  hasFile: async (uri) => resolveFile(uri).exists,
  readBytes: (uri) => resolveFile(uri).bytes(),
  async writeTemporaryFile({ name, mimeType, bytes }) {
    const file = createTemporaryFile(name);
    file.write(bytes);
    return { uri: file.uri, name, mimeType, sizeBytes: bytes.length };
  },
  /** Returns a copy of file outside the cache, which the system may clear at any time. */
  async keepFile(file) {
    const directory = new Directory(Paths.document, DURABLE_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const source = resolveFile(file.uri);
    const copy = new File(directory, randomUUID() + source.extension);
    await source.copy(copy);
    return { ...file, uri: copy.uri, sizeBytes: copy.size };
  },
  deleteFile: async (uri) => deleteIfPresent(resolveFile(uri)),
  async deleteAllFiles() {
    deleteIfPresent(new Directory(Paths.document, DURABLE_DIRECTORY_NAME));
    await files.deleteTemporaryFiles();
  },
  async deleteTemporaryFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },

  /**
   * Resolves with `{ status, bodyText }` for any HTTP status. onProgress receives 0 to 1. A request
   * with timeoutMs can wait longer than 60 seconds for its response, and ignores onProgress and signal.
   */
  uploadFile: (request) =>
    request.timeoutMs ? uploadWithTimeout(request) : uploadWithProgress(request),
  /** Resolves with `{ status, uri }`, or with `{ status, bodyText }` for an error response. */
  async downloadFile({ url, headers, name }) {
    // File.downloadFileAsync discards the body of an error response, which holds the error code.
    const response = await fetch(url, { headers });
    if (!response.ok) return { status: response.status, bodyText: await response.text() };
    const file = createTemporaryFile(name);
    try {
      await response.body.pipeTo(file.writableStream());
    } catch (error) {
      deleteIfPresent(file);
      throw error;
    }
    return { status: response.status, uri: file.uri };
  },
  shareFile: (uri) => shareAsync(uri),
  /** The share sheet lists viewers on iOS, but only recipients on Android. */
  async openFile(uri) {
    if (Platform.OS === "ios") return files.shareFile(uri);
    const { contentUri, type } = resolveFile(uri);
    const intent = { data: contentUri, type, flags: GRANT_READ_URI_PERMISSION_FLAG };
    await startActivityAsync("android.intent.action.VIEW", intent).catch((error) => {
      throw new AppError("viewer_missing", `No activity opens type ${type}: ${error.message}`);
    });
  },
};
