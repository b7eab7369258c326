import { z } from "zod";
import { createTextSchema } from "../text/index.js";
import { MAX_FILE_NAME_LENGTH } from "./fileNames.js";

export const documentChangesSchema = z.object({ name: createTextSchema(MAX_FILE_NAME_LENGTH) });

export function hasStoredFile({ status }) {
  return status !== "requested";
}

/** Returns true while the advisor's request for the document is open. */
export function isAwaitingUpload({ status }) {
  return status === "requested" || status === "rejected";
}
