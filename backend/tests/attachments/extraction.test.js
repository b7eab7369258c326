import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { MAX_ATTACHMENT_BYTES } from "@bideworth/domain/vault";
import sharp from "sharp";
import {
  MAX_PAGE_COUNT,
  MAX_SCANNED_PAGE_COUNT,
} from "../../src/assistant/attachments/extraction/readPdf.js";
import {
  extractAttachmentText,
  summarizeAttachment,
} from "../../src/assistant/attachments/index.js";
import {
  createScannedPdf,
  createTextPdf,
  renderPdfPages,
  STATEMENT_PAGES,
} from "../support/attachmentFiles.js";

const LETTER_PAGE = `Your certificate of residence is valid until 30 June 2027.
  Please keep this letter with your records for the year.`;
const LETTER_PATTERN = /certificate of residence is valid until 30 June 2027/;
const [LETTER_PNG] = await renderPdfPages(await createTextPdf([LETTER_PAGE], { fontSize: 11 }));

function extractPdfText(bytes) {
  return extractAttachmentText({ bytes, mimeType: "application/pdf" });
}

async function extractPhotoText(image) {
  return extractAttachmentText({ bytes: await image.jpeg().toBuffer(), mimeType: "image/jpeg" });
}

function createBlankImage(size) {
  const create = { width: size, height: size, channels: 3, background: "white" };
  return sharp({ create });
}

test("a scanned statement has the same summary as its text PDF", async () => {
  const textPdf = await createTextPdf(STATEMENT_PAGES);
  const scannedPdf = await createScannedPdf(await renderPdfPages(textPdf));
  assert.deepEqual(
    summarizeAttachment(await extractPdfText(scannedPdf)),
    summarizeAttachment(await extractPdfText(textPdf)),
  );
});

test("extractAttachmentText reads a tilted photo", async () => {
  const { text } = await extractPhotoText(sharp(LETTER_PNG).rotate(3, { background: "white" }));
  assert.match(text, LETTER_PATTERN);
});

test("extractAttachmentText reads a photo that is upside down", async () => {
  assert.match((await extractPhotoText(sharp(LETTER_PNG).rotate(180))).text, LETTER_PATTERN);
});

test("extractAttachmentText reads the text in a shadow", async () => {
  const shadow = `<svg width="1000" height="2300">
    <linearGradient id="fade"><stop stop-opacity="0.75"/><stop offset="1" stop-opacity="0"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#fade)"/>
  </svg>`;
  const image = sharp(LETTER_PNG).composite([{ input: Buffer.from(shadow), left: 0, top: 0 }]);
  assert.match((await extractPhotoText(image)).text, LETTER_PATTERN);
});

test("extractAttachmentText reads a HEIC photo", async () => {
  const bytes = await readFile(new URL("./fixtures/letter.heic", import.meta.url));
  assert.match(
    (await extractAttachmentText({ bytes, mimeType: "image/heic" })).text,
    LETTER_PATTERN,
  );
});

test("extractAttachmentText counts the pages past MAX_PAGE_COUNT", async () => {
  const bytes = await createTextPdf(Array(MAX_PAGE_COUNT + 3).fill(LETTER_PAGE));
  assert.equal((await extractPdfText(bytes)).skippedPageCount, 3);
});

test("extractAttachmentText counts the scans past MAX_SCANNED_PAGE_COUNT", async () => {
  const bytes = await createScannedPdf(Array(MAX_SCANNED_PAGE_COUNT + 2).fill(LETTER_PNG));
  assert.equal((await extractPdfText(bytes)).skippedPageCount, 2);
});

test("extractAttachmentText reads a PDF whose password only restricts editing", async () => {
  const bytes = await createTextPdf([LETTER_PAGE], { ownerPassword: "secret" });
  assert.match((await extractPdfText(bytes)).text, LETTER_PATTERN);
});

test("extractAttachmentText rejects a PDF that needs a password", async () => {
  const bytes = await createTextPdf([LETTER_PAGE], { userPassword: "secret" });
  await assert.rejects(extractPdfText(bytes), { code: "file_password_protected" });
});

test("extractAttachmentText rejects a corrupt PDF", async () => {
  await assert.rejects(extractPdfText(Buffer.from("%PDF-1.7\nbroken")), { code: "file_corrupt" });
});

test("extractAttachmentText rejects a truncated image", async () => {
  const bytes = LETTER_PNG.subarray(0, LETTER_PNG.length / 2);
  await assert.rejects(extractAttachmentText({ bytes, mimeType: "image/png" }), {
    code: "file_corrupt",
  });
});

test("extractAttachmentText rejects a file over MAX_ATTACHMENT_BYTES", async () => {
  await assert.rejects(extractPdfText(Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)), {
    code: "file_too_large",
  });
});

test("extractAttachmentText rejects an image whose header declares too many pixels", async () => {
  const bytes = await createBlankImage(16).jpeg().toBuffer();
  const heightOffset = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  bytes.writeUInt16BE(30000, heightOffset);
  bytes.writeUInt16BE(30000, heightOffset + 2);
  await assert.rejects(extractAttachmentText({ bytes, mimeType: "image/jpeg" }), {
    code: "image_too_large",
  });
});

test("extractAttachmentText rejects a photo without text", async () => {
  await assert.rejects(extractPhotoText(createBlankImage(100)), { code: "file_text_missing" });
});
