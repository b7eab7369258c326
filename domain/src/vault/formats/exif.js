import { concatBytes, encodeAscii, encodeUint, readAscii } from "./bytes.js";

const DEFAULT_ORIENTATION = 1;

const ORIENTATION_TAG = 0x0112;
const SHORT_TYPE = 3;
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;

/** Returns the orientation in a TIFF-encoded Exif block. A malformed block has the default one. */
export function readOrientation(exif) {
  if (exif.length < HEADER_BYTES) return DEFAULT_ORIENTATION;
  const view = new DataView(exif.buffer, exif.byteOffset, exif.length);
  const isLittleEndian = readAscii(exif, 0, 2) === "II";
  const firstEntryOffset = view.getUint32(4, isLittleEndian) + 2;
  if (firstEntryOffset > exif.length) return DEFAULT_ORIENTATION;

  const entryCount = view.getUint16(firstEntryOffset - 2, isLittleEndian);
  const endOffset = Math.min(firstEntryOffset + entryCount * ENTRY_BYTES, exif.length);
  for (let offset = firstEntryOffset; offset + ENTRY_BYTES <= endOffset; offset += ENTRY_BYTES) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + 8, isLittleEndian);
    }
  }
  return DEFAULT_ORIENTATION;
}

/** Returns a TIFF-encoded Exif block that holds only orientation. */
export function encodeOrientation(orientation) {
  return concatBytes([
    encodeAscii("MM\0*"),
    encodeUint(HEADER_BYTES, 4), // Offset of the first directory.
    encodeUint(1, 2), // Entry count.
    encodeUint(ORIENTATION_TAG, 2),
    encodeUint(SHORT_TYPE, 2),
    encodeUint(1, 4), // Value count.
    encodeUint(orientation, 2),
    encodeUint(0, 2), // Value padding.
    encodeUint(0, 4), // Offset of the next directory.
  ]);
}
