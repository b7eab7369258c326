import { AppError } from "@bideworth/domain/errors";
import { assertRecordableDate } from "@bideworth/domain/residency";
import { runInTransaction } from "../../database/queries.js";
import {
  deleteDayDocument,
  findDayDocumentId,
  upsertDayDocument,
} from "../../repositories/residency/dayDocumentRepository.js";
import {
  deleteDayNote,
  listDayNotes,
  listDayRevisions,
  upsertDayNote,
} from "../../repositories/residency/dayRepository.js";

export async function getDayDetails({ database }, { userId, date, today }) {
  assertRecordableDate(date, today);
  const dateRange = { userId, firstDate: date, lastDate: date };
  const [[dayNote], documentId, revisions] = await Promise.all([
    listDayNotes(database, dateRange),
    findDayDocumentId(database, { userId, date }),
    listDayRevisions(database, dateRange),
  ]);
  return { note: dayNote?.note ?? null, documentId, revisions };
}

async function linkDocument(database, { userId, date, documentId }) {
  const isLinked = await upsertDayDocument(database, { userId, date, documentId });
  if (!isLinked) throw new AppError("not_found", `documentId ${documentId} was not found`);
}

/** Replaces the note and the linked document of date. null removes either. */
export async function saveDayDetails(dependencies, { userId, date, note, documentId, today }) {
  assertRecordableDate(date, today);
  await runInTransaction(dependencies.database, async (database) => {
    if (note) await upsertDayNote(database, { userId, date, note });
    else await deleteDayNote(database, { userId, date });

    if (documentId) await linkDocument(database, { userId, date, documentId });
    else await deleteDayDocument(database, { userId, date });
  });
}
