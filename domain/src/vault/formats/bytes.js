// The parsers in this directory take a Uint8Array and throw RangeError for malformed input.

export function readAscii(bytes, offset, length) {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function encodeAscii(text) {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Returns value as a big-endian integer of byteCount bytes, at most 4. */
export function encodeUint(value, byteCount) {
  return Uint8Array.from(
    { length: byteCount },
    (_, index) => value >>> (8 * (byteCount - 1 - index)),
  );
}

export function concatBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns a view that shares memory with bytes. */
export function getByteRange(bytes, offset, length) {
  if (length < 0 || offset + length > bytes.length) {
    throw new RangeError(`length ${length} at offset ${offset} is outside ${bytes.length} bytes`);
  }
  return bytes.subarray(offset, offset + length);
}

const MAX_PART_COUNT = 65535;

/** Bounds the time and memory spent on a file that consists of millions of empty parts. */
export function assertPartCount(partCount) {
  if (partCount > MAX_PART_COUNT) {
    throw new RangeError(`partCount ${partCount} exceeds MAX_PART_COUNT ${MAX_PART_COUNT}`);
  }
}

/** Returns a cursor over bytes. Integers are big-endian. */
export function createByteReader(bytes) {
  const reader = {
    offset: 0,
    readBytes(length) {
      const range = getByteRange(bytes, reader.offset, length);
      reader.offset += length;
      return range;
    },
    readUint: (byteCount) =>
      reader.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0),
    readType: () => readAscii(reader.readBytes(4), 0, 4),
    /** Reads the version and flags that start an ISO media "full box". */
    readVersion: () => reader.readBytes(4)[0],
  };
  return reader;
}
