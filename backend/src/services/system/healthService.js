import { pingDatabase } from "../../repositories/system/schemaRepository.js";

export async function checkHealth({ database }) {
  await pingDatabase(database);
  return { status: "ok" };
}
