import { AppError } from "@bideworth/domain/errors";

/** Returns an AppError as data, because an error loses its class and code between threads. */
export default async function runTask({ moduleUrl, exportName, input }) {
  const taskModule = await import(moduleUrl);
  try {
    return { result: await taskModule[exportName](input) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { appError: { code: error.code, message: error.message, details: error.details } };
  }
}
