import { readAscii } from "./bytes.js";

// PDF readers accept a header anywhere in the first kilobyte.
const HEADER_SEARCH_BYTES = 1024;

export function isPdf(bytes) {
  return /%PDF-\d/.test(readAscii(bytes, 0, HEADER_SEARCH_BYTES));
}

function findLastOffset(bytes, keyword) {
  for (let offset = bytes.length - keyword.length; offset >= 0; offset -= 1) {
    let matchLength = 0;
    while (bytes[offset + matchLength] === keyword.charCodeAt(matchLength)) matchLength += 1;
    if (matchLength === keyword.length) return offset;
  }
  return -1;
}

/** Returns bytes unchanged. Throws for a truncated file, whose last object has no trailer after it. */
export function validatePdf(bytes) {
  if (findLastOffset(bytes, "%%EOF") <= findLastOffset(bytes, "endobj")) {
    throw new RangeError("No %%EOF marker follows the last object");
  }
  return bytes;
}
