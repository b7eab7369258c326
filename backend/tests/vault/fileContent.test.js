import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { MAX_ATTACHMENT_BYTES } from "@bideworth/domain/vault";
import decodeHeic from "heic-decode";
import PdfDocument from "pdfkit";
import sharp from "sharp";
import {
  downloadDocument,
  postDocument,
  readGeotaggedImage,
  uploadDocument,
} from "../support/documentUploads.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

// The fixtures' latitude of 38° 43′ as Exif rationals and as XMP text, and their street.
const LOCATION_MARKERS = [
  Buffer.from("00000026000000010000002b00000001", "hex"),
  "38,43.",
  "Rua Augusta",
];

const server = await setUpTestServer();
const { client } = await server.createMember({ plan: "advanced" });

async function uploadAndDownload(bytes) {
  return (await downloadDocument(client, await uploadDocument(client, { bytes }))).body;
}

async function getUploadErrorCode(bytes) {
  return (await postDocument(client, { bytes })).body.code;
}

function findLocationMarkers(bytes) {
  return LOCATION_MARKERS.filter((marker) => bytes.includes(marker));
}

async function decodePixels(bytes, extension) {
  return extension === "heic"
    ? (await decodeHeic({ buffer: bytes })).data
    : sharp(bytes).autoOrient().raw().toBuffer();
}

function createPaddedPdf(sizeBytes) {
  return Buffer.concat([createSamplePdf()], sizeBytes);
}

for (const extension of ["jpg", "png", "heic"]) {
  const image = await readGeotaggedImage(extension);

  test(`a geotagged ${extension} comes back with no location`, async () => {
    assert.deepEqual(findLocationMarkers(image), LOCATION_MARKERS);
    assert.deepEqual(findLocationMarkers(await uploadAndDownload(image)), []);
  });

  test(`a ${extension} keeps its pixels and orientation`, async () => {
    const downloadedImage = await uploadAndDownload(image);
    assert.deepEqual(
      await decodePixels(downloadedImage, extension),
      await decodePixels(image, extension),
    );
  });

  test(`a ${extension} that the phone has sanitized is stored unchanged`, async () => {
    const sanitizedImage = await uploadAndDownload(image);
    assert.deepEqual(await uploadAndDownload(sanitizedImage), sanitizedImage);
  });

  test(`a ${extension} named as a PDF gets the extension of its content`, async () => {
    const { name } = await uploadDocument(client, { name: "Scan.pdf", bytes: image });
    assert.equal(name, `Scan.${extension}`);
  });

  test(`a truncated ${extension} is corrupt`, async () => {
    assert.equal(await getUploadErrorCode(image.subarray(0, -20)), "file_corrupt");
  });
}

test("a geotagged preview appended to a JPEG is removed", async () => {
  const image = await readGeotaggedImage("jpg");
  assert.deepEqual(findLocationMarkers(await uploadAndDownload(Buffer.concat([image, image]))), []);
});

test("a progressive JPEG is stored with all its scans", async () => {
  const image = await sharp(await readGeotaggedImage("png"))
    .jpeg({ progressive: true })
    .toBuffer();
  assert.deepEqual(await uploadAndDownload(image), image);
});

test("a PNG with damaged pixel data is corrupt", async () => {
  const image = await readGeotaggedImage("png");
  const dataOffset = image.indexOf("IDAT") + 4;
  assert.equal(
    await getUploadErrorCode(image.fill(0, dataOffset, dataOffset + 20)),
    "file_corrupt",
  );
});

test("a truncated PDF is corrupt", async () => {
  assert.equal(await getUploadErrorCode(createSamplePdf().subarray(0, 400)), "file_corrupt");
});

test("a PDF with a damaged body is corrupt", async () => {
  assert.equal(await getUploadErrorCode(createSamplePdf().fill(0, 9, 400)), "file_corrupt");
});

test("a password-protected PDF is accepted", async () => {
  const pdf = new PdfDocument({ userPassword: "payslip" });
  pdf.end();
  await postDocument(client, { bytes: await buffer(pdf) }).expect(201);
});

test("a web page saved as .pdf is unsupported", async () => {
  assert.equal(await getUploadErrorCode("<html>Please sign in</html>"), "file_type_unsupported");
});

test("an empty file is refused", async () => {
  assert.equal(await getUploadErrorCode(""), "file_empty");
});

test("a file of exactly 20 MB is accepted", async () => {
  await postDocument(client, { bytes: createPaddedPdf(MAX_ATTACHMENT_BYTES) }).expect(201);
});

test("a file one byte over 20 MB is too large", async () => {
  assert.equal(
    await getUploadErrorCode(createPaddedPdf(MAX_ATTACHMENT_BYTES + 1)),
    "file_too_large",
  );
});

test("a request without a file is refused", async () => {
  assert.equal((await client.post("/documents").send({})).body.code, "file_missing");
});
