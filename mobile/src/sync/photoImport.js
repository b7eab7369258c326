import { addDays } from "@bideworth/domain/calendar";
import { readJson, removeKeys, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { getAdapters } from "../utils/adapterRegistry";
import { getNowMs } from "../utils/dates";
import { loadLocationModule } from "../utils/locationModule";
import { enqueueDayWrites } from "./dayQueue";

const LAST_IMPORT_KEY = `${USER_KEY_PREFIX}lastPhotoImport`;
const PAGE_SIZE = 2000;

/** Its data is `{ importedAtMs, dayCount, undoWrites }`, or null when there is nothing to undo. */
export const LAST_PHOTO_IMPORT_RESOURCE = {
  name: "lastPhotoImport",
  fetchData: () => readJson(LAST_IMPORT_KEY),
};

async function listPhotosFrom(firstDate, signal) {
  // firstDate begins up to 14 hours before its UTC midnight.
  const startTimeMs = Date.parse(addDays(firstDate, -1));
  const { photoLibrary } = getAdapters();
  const photos = [];
  let page;
  do {
    page = await photoLibrary.listPhotos({ startTimeMs, offset: photos.length, limit: PAGE_SIZE });
    photos.push(...page);
  } while (page.length === PAGE_SIZE && !signal.aborted);
  return photos;
}

/** Asks for access, and resolves with `{ access }` plus scanPhotos' result unless it is denied. */
export async function scanPhotoLibrary(scanOptions) {
  const { photoLibrary } = getAdapters();
  const access = await photoLibrary.requestAccess();
  if (access === "denied") return { access, days: [] };
  const result = await loadLocationModule().scanPhotos({
    ...scanOptions,
    photos: await listPhotosFrom(scanOptions.firstDate, scanOptions.signal),
    readPosition: photoLibrary.readPosition,
  });
  return { ...result, access };
}

export async function importPhotoDays({ dayWrites, undoWrites }) {
  await enqueueDayWrites(dayWrites);
  await writeJson(LAST_IMPORT_KEY, {
    importedAtMs: getNowMs(),
    dayCount: dayWrites.length,
    undoWrites,
  });
}

/** Removes the days of the last import, except those since edited or tracked. */
export async function undoPhotoImport() {
  const lastImport = await readJson(LAST_IMPORT_KEY);
  if (lastImport) await enqueueDayWrites(lastImport.undoWrites);
  await removeKeys(LAST_IMPORT_KEY);
}
