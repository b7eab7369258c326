import {
  assertPartCount,
  concatBytes,
  createByteReader,
  encodeAscii,
  encodeUint,
  readAscii,
} from "./bytes.js";
import { encodeOrientation, readOrientation } from "./exif.js";

const SIGNATURE = "\x89PNG\r\n\x1a\n";
const CRC_BYTES = 4;
const CRC_POLYNOMIAL = 0xedb88320;
const PIXEL_CHUNK_TYPES = ["IHDR", "PLTE", "IDAT", "IEND", "tRNS", "pHYs", "acTL", "fcTL", "fdAT"];
const COLOR_CHUNK_TYPES = ["bKGD", "cHRM", "cICP", "gAMA", "iCCP", "sBIT", "sRGB"];
const RETAINED_CHUNK_TYPES = new Set([...PIXEL_CHUNK_TYPES, ...COLOR_CHUNK_TYPES]);

export function isPng(bytes) {
  return readAscii(bytes, 0, SIGNATURE.length) === SIGNATURE;
}

function calculateCrc(bytes) {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
  }
  return ~crc;
}

function encodeExifChunk(orientation) {
  const payload = encodeOrientation(orientation);
  const body = concatBytes([encodeAscii("eXIf"), payload]);
  return concatBytes([
    encodeUint(payload.length, 4),
    body,
    encodeUint(calculateCrc(body), CRC_BYTES),
  ]);
}

export function sanitizePng(bytes) {
  const reader = createByteReader(bytes);
  const parts = [reader.readBytes(SIGNATURE.length)];
  let type;
  for (let chunkCount = 1; type !== "IEND"; chunkCount += 1) {
    assertPartCount(chunkCount);
    const startOffset = reader.offset;
    const payloadLength = reader.readUint(4);
    type = reader.readType();
    const payload = reader.readBytes(payloadLength);
    reader.readBytes(CRC_BYTES);
    if (RETAINED_CHUNK_TYPES.has(type)) parts.push(bytes.subarray(startOffset, reader.offset));
    if (type === "eXIf") parts.push(encodeExifChunk(readOrientation(payload)));
  }
  return concatBytes(parts);
}
