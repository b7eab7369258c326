import { once } from "node:events";
import path from "node:path";
import { Readable } from "node:stream";
import { HOUR_MS } from "@bideworth/domain/calendar";
import { sanitizeFileName } from "@bideworth/domain/vault";
import { readUserTable } from "../../repositories/settings/userDataRepository.js";
import { EXPORTED_TABLES } from "../../repositories/settings/userDataTables.js";
import { listFiles } from "../../repositories/vault/fileRepository.js";
import { consumeRateLimit } from "../auth/rateLimitService.js";
import { generateCsv, generateJson } from "./exportFormats.js";

const EXPORTS_PER_USER = { name: "exports_per_user", maxAttempts: 5, windowMs: HOUR_MS };
const ID_PREFIX_LENGTH = 8;
const ZLIB_OPTIONS = { level: 1 };

const README_TEXT = `Your Bideworth data

csv    One table per file, for a spreadsheet. Start with accounts, transactions
       and day_records. Text that a spreadsheet would run as a formula or turn
       into a number, such as a card number, has an apostrophe in front.
json   The same tables, with every value exactly as stored.
files  Your documents, attachments and voice notes. Each name ends with the
       start of its id in the files table.

Money out and debts are negative. Times are in UTC. Countries are two-letter
ISO codes, and a day lists them in travel order. To add up transactions, leave
out the rows where is_duplicate is true.

If a table opens as a single column, import it instead, with a comma as the
separator and a point as the decimal mark.
`;

/** Returns table with an account_name column in front, when its rows belong to accounts. */
function addAccountNames(table, accountNamesById) {
  if (!table.columns.some(({ name }) => name === "account_id")) return table;
  return {
    columns: [{ name: "account_name", isText: true }, ...table.columns],
    rows: table.rows.map((row) => ({ ...row, account_name: accountNamesById.get(row.account_id) })),
  };
}

/** The id prefix keeps two files with one name apart. */
function getFileEntryName({ id, name }) {
  const { name: baseName, ext: extension } = path.parse(sanitizeFileName(name));
  return `files/${baseName}-${id.slice(0, ID_PREFIX_LENGTH)}${extension}`;
}

async function* generateEntries({ database, fileStore }, userId) {
  yield { name: "README.txt", source: README_TEXT };
  const accounts = await readUserTable(database, { tableName: "accounts", userId });
  const accountNamesById = new Map(accounts.rows.map(({ id, name }) => [id, name]));
  for (const tableName of Object.keys(EXPORTED_TABLES)) {
    const table = await readUserTable(database, { tableName, userId });
    if (table.rows.length === 0) continue;
    const csvChunks = generateCsv(addAccountNames(table, accountNamesById));
    yield { name: `csv/${tableName}.csv`, source: Readable.from(csvChunks) };
    yield { name: `json/${tableName}.json`, source: Readable.from(generateJson(table)) };
  }
  for (const file of await listFiles(database, userId)) {
    const source = await fileStore.readFile(file.fileKey);
    // `store` skips compression, which PDFs, images and audio already have.
    yield { name: getFileEntryName(file), source, store: true };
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
  // archiver is slow to load and exports are rare, so it stays out of start-up.
  const { ZipArchive } = await import("archiver");
  const archive = new ZipArchive({ zlib: ZLIB_OPTIONS });
  writeArchive(archive, generateEntries(dependencies, userId)).catch((error) =>
    archive.destroy(error),
  );
  return archive;
}
