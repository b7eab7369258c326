// The ISO base media file format, which HEIC and m4a share: a tree of length-prefixed boxes.
import { assertPartCount, createByteReader } from "./bytes.js";

const SIZE_TO_END = 0;
const SIZE_64_BIT = 1;

/** Returns `[{ type, content }]`. Each content shares memory with bytes. */
export function listBoxes(bytes) {
  const reader = createByteReader(bytes);
  const boxes = [];
  while (reader.offset < bytes.length) {
    const startOffset = reader.offset;
    let size = reader.readUint(4);
    const type = reader.readType();
    if (size === SIZE_64_BIT) size = reader.readUint(8);
    else if (size === SIZE_TO_END) size = bytes.length - startOffset;
    boxes.push({ type, content: reader.readBytes(startOffset + size - reader.offset) });
    assertPartCount(boxes.length);
  }
  return boxes;
}

export function getBoxContent(bytes, type) {
  const box = listBoxes(bytes).find((candidate) => candidate.type === type);
  if (!box) throw new RangeError(`No box has type ${type}`);
  return box.content;
}
