import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { uploadDocument } from "../../support/documentUploads.js";

export const PDF_UPLOAD = {
  file: createSamplePdf(),
  body: { clientId: ":newId", fileName: "Ticket.pdf" },
};

export async function createDocument({ owner }) {
  return { documentId: (await uploadDocument(owner.client)).id };
}

// prettier-ignore
export const VAULT_ROWS = {
  "GET /documents": { access: "member", fixture: createDocument },
  "POST /documents": { access: "member", plan: "advanced", ...PDF_UPLOAD },
  "GET /documents/:documentId/file": { access: "owner", fixture: createDocument },
  "PATCH /documents/:documentId": { access: "owner", fixture: createDocument, body: { name: "Visa" } },
  "DELETE /documents/:documentId": { access: "owner", fixture: createDocument },
};
