// A fragment is `{ text, left, right, fontSize }`: a run of PDF text or a recognized word.

// A space is about 0.3 of the font size, or 0.6 in a monospaced font.
const MIN_SPACE_RATIO = 0.1;
const MIN_COLUMN_GAP_RATIO = 0.9;
const MAX_COLUMN_INDEX = 400;
// OCR reads the edge of the paper as a lone upright character.
const BORDER_PATTERN = /^[|Iil!:;/\\[\]{}]$/;

/** Joins the fragments of a line that only spaces separate. */
function mergeFragments(fragments) {
  const cells = [];
  for (const fragment of fragments.toSorted((first, second) => first.left - second.left)) {
    const cell = cells.at(-1);
    const gapRatio = cell ? (fragment.left - cell.right) / fragment.fontSize : Infinity;
    if (gapRatio >= MIN_COLUMN_GAP_RATIO) {
      cells.push({ ...fragment });
    } else {
      cell.text += gapRatio >= MIN_SPACE_RATIO ? ` ${fragment.text}` : fragment.text;
      cell.right = fragment.right;
    }
  }
  return cells.filter(({ text }) => !BORDER_PATTERN.test(text));
}

/** Takes a narrow character, so that few cells overflow into the next column. */
function getCharacterWidth(cells) {
  const widths = cells
    .map(({ text, left, right }) => (right - left) / text.length)
    .sort((first, second) => first - second);
  return widths[Math.floor(widths.length / 10)];
}

/**
 * Returns each page's lines of fragments as fixed-width text, with at least two spaces between
 * columns. All pages share one scale, so a table can continue without repeating its header.
 */
export function layOutPages(fragmentPages) {
  const cellPages = fragmentPages.map((lines) => lines.map(mergeFragments));
  const characterWidth = getCharacterWidth(cellPages.flat(2));

  function appendCell(lineText, { text, left }) {
    const columnIndex = Math.min(Math.round(left / characterWidth), MAX_COLUMN_INDEX);
    return `${lineText}  `.padEnd(columnIndex) + text;
  }
  return cellPages.map((lines) => lines.map((cells) => cells.reduce(appendCell, "")).join("\n"));
}
