import { readFile } from "node:fs/promises";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";

/** Returns a generated gradient with orientation 6, and a position in both its Exif and its XMP. */
export function readGeotaggedImage(extension) {
  return readFile(new URL(`../vault/fixtures/geotagged.${extension}`, import.meta.url));
}

export function postDocument(client, { name = "Ticket.pdf", bytes = createSamplePdf() } = {}) {
  return client.post("/documents").attach("file", Buffer.from(bytes), name);
}

export async function uploadDocument(client, file) {
  return (await postDocument(client, file).expect(201)).body;
}

export function downloadDocument(client, { id }) {
  return client.get(`/documents/${id}/file`).responseType("blob");
}
