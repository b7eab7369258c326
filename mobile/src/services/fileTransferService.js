import { AppError } from "@bideworth/domain/errors";
import { sanitizeFileName } from "@bideworth/domain/vault";
import { getAdapters } from "../utils/adapterRegistry";
import { getRequestHeaders, httpClient, throwResponseError } from "./httpClient";

function parseResponseBody({ status, bodyText }) {
  try {
    return bodyText ? JSON.parse(bodyText) : null;
  } catch {
    // A proxy or a captive portal answered, so the API was not reached.
    throw new AppError("offline", `Response with status ${status} is not JSON`);
  }
}

/** Native transfers bypass httpClient, so this applies its headers and error handling. */
async function runTransfer(path, startTransfer) {
  const headers = await getRequestHeaders();
  const url = httpClient.getUri({ url: path });
  const response = await startTransfer({ url, headers }).catch((error) => {
    throw new AppError("offline", `File transfer failed: ${error.message}`);
  });
  const { status, uri } = response;
  const body = parseResponseBody(response);
  if (status >= 300) await throwResponseError({ status, body, requestHeaders: headers });
  return { body, uri };
}

function encodeFields(fields) {
  const entries = Object.entries(fields).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

/**
 * Posts file as multipart and resolves with the response body. onProgress receives 0 to 1.
 * options: `{ signal }`, or `{ timeoutMs }` for a response that can take over a minute.
 */
export async function uploadFile(path, file, { fields, onProgress = () => {}, ...options } = {}) {
  const { files } = getAdapters();
  if (!(await files.hasFile(file.uri)))
    throw new AppError("file_missing", "file.uri does not exist");
  const textFields = encodeFields({ ...fields, fileName: file.name });
  const { body } = await runTransfer(path, (request) =>
    files.uploadFile({ ...request, ...options, file, fields: textFields, onProgress }),
  );
  return body;
}

/** Downloads path into the cache and resolves with the local uri. */
export async function downloadFile(path, fileName) {
  const { uri } = await runTransfer(path, (request) =>
    getAdapters().files.downloadFile({ ...request, name: sanitizeFileName(fileName) }),
  );
  return uri;
}

/** Downloads path and opens the system sheet that saves or sends it. */
export async function shareRemoteFile(path, fileName) {
  await getAdapters().files.shareFile(await downloadFile(path, fileName));
}

/** Downloads path and hands it to a viewer app. */
export async function openRemoteFile(path, fileName) {
  await getAdapters().files.openFile(await downloadFile(path, fileName));
}
