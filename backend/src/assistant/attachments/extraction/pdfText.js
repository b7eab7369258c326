import { AppError } from "@bideworth/domain/errors";
import { getResolvedPDFJS } from "unpdf";
import { layOutPages } from "./layOutPages.js";

// Baselines closer than this fraction of the font size belong to one line.
const BASELINE_TOLERANCE_RATIO = 0.4;

const { getDocument, Util } = await getResolvedPDFJS();

function createFragment(item, viewport) {
  const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(
    viewport.transform,
    item.transform,
  );
  return {
    text: item.str.replace(/[\s\p{Cc}]/gu, " ").trim(),
    left,
    right: left + item.width,
    baseline,
    fontSize: Math.abs(scaleY),
    isHorizontal: Math.abs(skewY) < scaleX / 10,
  };
}

function groupIntoLines(fragments) {
  const lines = [];
  for (const fragment of fragments.toSorted((first, second) => first.baseline - second.baseline)) {
    const line = lines.at(-1);
    const tolerance = fragment.fontSize * BASELINE_TOLERANCE_RATIO;
    if (line && fragment.baseline - line[0].baseline <= tolerance) line.push(fragment);
    else lines.push([fragment]);
  }
  return lines;
}

/** Leaves out slanted and vertical text: watermarks and print codes would land inside table rows. */
async function readFragmentLines(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const fragments = items
    .map((item) => createFragment(item, viewport))
    .filter(({ text, isHorizontal }) => text !== "" && isHorizontal);
  return groupIntoLines(fragments);
}

/** Returns `{ pageCount, pageTexts }`, with the embedded text of the first maxPageCount pages. */
export async function readEmbeddedText(bytes, maxPageCount) {
  // PDF.js detaches the buffer that it is given.
  const loadingTask = getDocument({ data: bytes.slice(), isEvalSupported: false, verbosity: 0 });
  try {
    const pdf = await loadingTask.promise;
    const fragmentPages = [];
    for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, maxPageCount); pageNumber += 1) {
      fragmentPages.push(await readFragmentLines(await pdf.getPage(pageNumber)));
    }
    return { pageCount: pdf.numPages, pageTexts: layOutPages(fragmentPages) };
  } catch (error) {
    const code = error.name === "PasswordException" ? "file_password_protected" : "file_corrupt";
    throw new AppError(code, `Cannot open application/pdf: ${error.message}`);
  } finally {
    await loadingTask.destroy();
  }
}
