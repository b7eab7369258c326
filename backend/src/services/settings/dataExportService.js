import { once } from "node:events";
import { Readable } from "node:stream";
import { HOUR_MS } from "@bideworth/domain/calendar";
import { sanitizeFileName } from "@bideworth/domain/vault";
import { ZipArchive } from "archiver";
import { readUserTable } from "../../repositories/settings/userDataRepository.js";
import { EXPORTED_TABLES } from "../../repositories/settings/userDataTables.js";
import { listFiles } from "../../repositories/vault/fileRepository.js";
import { consumeRateLimit } from "../auth/rateLimitService.js";
import { generateCsv, generateJson } from "./exportFormats.js";

const EXPORTS_PER_USER = { name: "exports_per_user", maxAttempts: 5, windowMs: HOUR_MS };
const ZLIB_OPTIONS = { level: 1 };

const README_TEXT = `Your Bideworth data

csv    One table per file, for a spreadsheet. Text that a spreadsheet would run
       as a formula has an apostrophe in front.
json   The same tables, with every value exactly as stored.
files  Your documents, attachments and voice notes. Each is in a folder named
       after its id in the files table.

Money out and debts are negative. Times are in UTC. Countries are two-letter
ISO codes, and a day lists them in travel order. To add up transactions, leave
out the rows where is_duplicate is true.
`;

async function* generateEntries({ database, fileStore }, userId) {
  yield { name: "README.txt", source: README_TEXT };
  for (const tableName of Object.keys(EXPORTED_TABLES)) {
    const table = await readUserTable(database, { tableName, userId });
    yield { name: `csv/${tableName}.csv`, source: Readable.from(generateCsv(table)) };
    yield { name: `json/${tableName}.json`, source: Readable.from(generateJson(table)) };
  }
  for (const { id, name, fileKey } of await listFiles(database, userId)) {
    const source = await fileStore.readFile(fileKey);
    // `store` skips compression, which PDFs, images and audio already have.
    yield { name: `files/${id}/${sanitizeFileName(name)}`, source, store: true };
  }
}

/** Loads an entry only when the previous one is written, so one table or file is in memory at a time. */
async function writeArchive(archive, entries) {
  for await (const { source, ...entryOptions } of entries) {
    if (archive.destroyed) return;
    await once(archive.append(source, entryOptions), "entry");
  }
  await archive.finalize();
}

/** Returns a ZIP stream of the user's data. It holds no database connection while it waits for its reader. */
export async function createDataExport(dependencies, { userId }) {
  await consumeRateLimit(dependencies, EXPORTS_PER_USER, userId);
  const archive = new ZipArchive({ zlib: ZLIB_OPTIONS });
  writeArchive(archive, generateEntries(dependencies, userId)).catch((error) =>
    archive.destroy(error),
  );
  return archive;
}
