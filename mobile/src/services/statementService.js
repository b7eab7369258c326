import { assertFileSize } from "@bideworth/domain/vault";
import { getAdapters } from "../utils/adapterRegistry";
import { uploadFile } from "./fileTransferService";
import { httpClient } from "./httpClient";

export const STATEMENT_IMPORTS_RESOURCE = {
  name: "statementImports",
  fetchData: () => httpClient.get("/statement-imports"),
};

/**
 * Resolves with the file and the `importId` that makes a retry safe, or with null when cancelled.
 * The picker offers every type, because phones know no type for OFX and MT940 files.
 */
export async function pickStatementFile() {
  const { files, ids } = getAdapters();
  const file = await files.pickDocument();
  return file && { ...file, importId: ids.createUuid() };
}

export function deleteStatementFile(file) {
  return getAdapters().files.deleteFile(file.uri);
}

export function previewStatement(file, choices) {
  assertFileSize(file.sizeBytes);
  const fields = { choices: JSON.stringify(choices) };
  return uploadFile("/statement-imports/preview", file, { fields });
}

export function importStatement(file, choices) {
  const fields = { choices: JSON.stringify(choices), importId: file.importId };
  return uploadFile("/statement-imports", file, { fields });
}

export function undoStatementImport(importId) {
  return httpClient.delete(`/statement-imports/${importId}`);
}
