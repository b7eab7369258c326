// A HEIC file addresses its items by absolute offset, so metadata is overwritten instead of removed.
import {
  assertPartCount,
  concatBytes,
  createByteReader,
  encodeAscii,
  encodeUint,
  getByteRange,
  readAscii,
} from "./bytes.js";
import { encodeOrientation, readOrientation } from "./exif.js";
import { getBoxContent, listBoxes } from "./mediaBoxes.js";

const BRAND_SEARCH_BYTES = 48;
const IMAGE_BOX_TYPES = ["ftyp", "meta", "mdat"];
// A "mime" item holds XMP, and a "uri " item holds vendor metadata.
const METADATA_ITEM_TYPES = ["Exif", "mime", "uri "];
const IDAT_CONSTRUCTION_METHOD = 1;
const SPACE_CODE = 0x20;
const EMPTY_XMP = encodeAscii('<x:xmpmeta xmlns:x="adobe:ns:meta/"></x:xmpmeta>');

export function isHeic(bytes) {
  return (
    readAscii(bytes, 4, 4) === "ftyp" && /hei[cx]/.test(readAscii(bytes, 8, BRAND_SEARCH_BYTES))
  );
}

/** Parses an iinf box into a Map from item id to item type. */
function readItemTypes(itemInfo) {
  const reader = createByteReader(itemInfo);
  reader.readUint(reader.readVersion() === 0 ? 2 : 4); // Entry count.
  const entries = listBoxes(itemInfo.subarray(reader.offset)).map(({ content }) => {
    const entryReader = createByteReader(content);
    const itemId = entryReader.readUint(entryReader.readVersion() === 3 ? 4 : 2);
    entryReader.readUint(2); // Protection index.
    return [itemId, entryReader.readType()];
  });
  return new Map(entries);
}

function splitNibbles(byte) {
  return [byte >> 4, byte & 0xf];
}

/** Parses an iloc box into `[{ itemId, isInIdat, offset, length }]`. */
function listExtents(itemLocations) {
  const reader = createByteReader(itemLocations);
  const version = reader.readVersion();
  const [offsetSize, lengthSize] = splitNibbles(reader.readUint(1));
  const [baseOffsetSize, indexSize] = splitNibbles(reader.readUint(1));
  const idSize = version < 2 ? 2 : 4;
  const itemCount = reader.readUint(idSize);
  assertPartCount(itemCount);

  const extents = [];
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
    const itemId = reader.readUint(idSize);
    const isInIdat = version > 0 && reader.readUint(2) === IDAT_CONSTRUCTION_METHOD;
    reader.readUint(2); // Data reference index.
    const baseOffset = reader.readUint(baseOffsetSize);
    const extentCount = reader.readUint(2);
    assertPartCount(extents.length + extentCount);
    for (let extentIndex = 0; extentIndex < extentCount; extentIndex += 1) {
      if (version > 0) reader.readUint(indexSize);
      const offset = baseOffset + reader.readUint(offsetSize);
      extents.push({ itemId, isInIdat, offset, length: reader.readUint(lengthSize) });
    }
  }
  return extents;
}

/** Returns `[{ type, content }]`, one for each extent. Each content shares memory with bytes. */
function listItems(bytes) {
  const metaBoxes = getBoxContent(bytes, "meta").subarray(4);
  const itemTypes = readItemTypes(getBoxContent(metaBoxes, "iinf"));
  const extents = listExtents(getBoxContent(metaBoxes, "iloc"));
  const idat = extents.some((extent) => extent.isInIdat) ? getBoxContent(metaBoxes, "idat") : null;
  return extents.map(({ itemId, isInIdat, offset, length }) => ({
    type: itemTypes.get(itemId),
    content: getByteRange(isInIdat ? idat : bytes, offset, length),
  }));
}

function listMetadataItems(bytes) {
  const items = listItems(bytes).filter((item) => METADATA_ITEM_TYPES.includes(item.type));
  const totalBytes = items.reduce((sum, item) => sum + item.content.length, 0);
  if (totalBytes > bytes.length) {
    throw new RangeError(`Metadata totalBytes ${totalBytes} exceeds file length ${bytes.length}`);
  }
  return items;
}

function overwriteItem(content, replacement, paddingByte) {
  content.fill(paddingByte);
  if (replacement.length <= content.length) content.set(replacement);
}

/** An Exif item starts with the 4-byte offset of its TIFF block. */
function eraseExifItem(content) {
  const tiffOffset = 4 + createByteReader(content).readUint(4);
  const orientation = readOrientation(content.subarray(tiffOffset));
  overwriteItem(content, concatBytes([encodeUint(0, 4), encodeOrientation(orientation)]), 0);
}

export function sanitizeHeic(originalBytes) {
  const bytes = new Uint8Array(originalBytes);
  for (const { type, content } of listMetadataItems(bytes)) {
    if (type === "Exif") eraseExifItem(content);
    else overwriteItem(content, EMPTY_XMP, SPACE_CODE);
  }
  // A motion photo keeps its geotagged video in an additional top-level box.
  for (const { type, content } of listBoxes(bytes)) {
    if (!IMAGE_BOX_TYPES.includes(type)) content.fill(0);
  }
  return bytes;
}
