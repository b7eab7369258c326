// Runs on a worker thread: parsing a PDF can block for seconds.
import { AppError } from "@bideworth/domain/errors";
import { getResolvedPDFJS } from "unpdf";

export async function assertPdfOpens(bytes) {
  const { getDocument } = await getResolvedPDFJS();
  const loadingTask = getDocument({ data: bytes, isEvalSupported: false, verbosity: 0 });
  try {
    const pdf = await loadingTask.promise;
    await pdf.getPage(pdf.numPages);
  } catch (error) {
    // Banks and payroll services issue password-protected files, which are valid.
    if (error.name === "PasswordException") return;
    throw new AppError("file_corrupt", `Malformed application/pdf: ${error.message}`);
  } finally {
    await loadingTask.destroy();
  }
}
