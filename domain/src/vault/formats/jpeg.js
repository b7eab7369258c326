import {
  assertPartCount,
  concatBytes,
  createByteReader,
  encodeAscii,
  encodeUint,
  readAscii,
} from "./bytes.js";
import { encodeOrientation, readOrientation } from "./exif.js";

const MARKER_PREFIX = 0xff;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;
const EXIF_IDENTIFIER = "Exif\0\0";
// The application segments that decoders need for correct colours.
const COLOR_IDENTIFIERS = ["JFIF\0", "ICC_PROFILE\0", "Adobe"];

export function isJpeg(bytes) {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE && bytes[2] === MARKER_PREFIX;
}

/** Returns the offset of the next marker, skipping fill bytes, stuffed zeros and restart markers. */
function findMarkerOffset(bytes, startOffset) {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const code = bytes[offset + 1];
    const isRestart = code >= FIRST_RESTART && code <= LAST_RESTART;
    if (code !== 0 && code !== MARKER_PREFIX && !isRestart) return offset;
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw new RangeError(`No marker follows startOffset ${startOffset}`);
}

/** Returns `[{ marker, payload, encoded }]`. A scan's `encoded` includes its compressed data. */
function listSegments(bytes) {
  const reader = createByteReader(bytes);
  const segments = [];
  let startOffset = findMarkerOffset(bytes, 2);
  while (bytes[startOffset + 1] !== END_OF_IMAGE) {
    reader.offset = startOffset + 1;
    const marker = reader.readUint(1);
    const payload = reader.readBytes(reader.readUint(2) - 2);
    const nextOffset = findMarkerOffset(bytes, reader.offset);
    const endOffset = marker === START_OF_SCAN ? nextOffset : reader.offset;
    segments.push({ marker, payload, encoded: bytes.subarray(startOffset, endOffset) });
    assertPartCount(segments.length);
    startOffset = nextOffset;
  }
  return segments;
}

function encodeExifSegment(orientation) {
  const payload = concatBytes([encodeAscii(EXIF_IDENTIFIER), encodeOrientation(orientation)]);
  return concatBytes([[MARKER_PREFIX, APP1], encodeUint(payload.length + 2, 2), payload]);
}

function sanitizeSegment({ marker, payload, encoded }) {
  const hasIdentifier = (identifier) => readAscii(payload, 0, identifier.length) === identifier;
  if (marker < APP0 || COLOR_IDENTIFIERS.some(hasIdentifier)) return encoded;
  if (!hasIdentifier(EXIF_IDENTIFIER)) return [];
  return encodeExifSegment(readOrientation(payload.subarray(EXIF_IDENTIFIER.length)));
}

/** Also drops the data after the image, where phones append geotagged previews and videos. */
export function sanitizeJpeg(bytes) {
  return concatBytes([
    [MARKER_PREFIX, START_OF_IMAGE],
    ...listSegments(bytes).map(sanitizeSegment),
    [MARKER_PREFIX, END_OF_IMAGE],
  ]);
}
