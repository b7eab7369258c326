import { randomUUID } from "node:crypto";
import {
  fulfilDocumentRequest,
  rejectDocument,
  requestDocument,
} from "@bideworth/backend/src/services/vault/documentRequestService.js";
import { readGeotaggedImage } from "@bideworth/backend/tests/support/documentUploads.js";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

async function openVault({ logIn, openTab, pressButton }, login) {
  await logIn(login);
  await openTab("More");
  await pressButton(/Vault/);
}

async function chooseFile({ page, pressButton }, name, bytes) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton("Choose a file"),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(bytes),
  });
}

export async function captureDocuments(driver) {
  const { captureScreen, pressButton, waitForText } = driver;
  await openVault(driver, TEST_LOGINS.member);
  await waitForText("Your documents");
  await captureScreen("list");
  await pressButton(/Boarding pass/);
  await captureScreen("document");
  await Promise.all([driver.page.waitForEvent("download"), pressButton("Open")]);
  await pressButton("Delete");
  await captureScreen("delete");
}

export async function captureUpload(driver) {
  const { captureScreen, page, pressButton, server, waitForText } = driver;
  await openVault(driver, await server.createMember({ plan: "advanced" }));
  await waitForText("No documents yet");
  await captureScreen("empty");
  await pressButton("Upload a document");
  await chooseFile(driver, "Notes.pdf", "Plain text");
  await waitForText(/isn’t a PDF/);
  await captureScreen("refused");

  const heldUploads = [];
  await page.route("**/documents", (route) =>
    route.request().method() === "POST" ? heldUploads.push(route) : route.continue(),
  );
  await chooseFile(driver, "Ferry ticket Tarifa to Tangier.jpg", await readGeotaggedImage("jpg"));
  await waitForText("Uploading");
  await captureScreen("uploading");
  await heldUploads[0].abort();
  await page.unroute("**/documents");
  await waitForText("Not uploaded");
  await captureScreen("failed");
  await pressButton("Try again");
  await pressButton(/^Ferry ticket/);
  await captureScreen("image");
}

export async function captureRequestsWithoutPlan(driver) {
  const { dependencies } = driver.server;
  const member = await driver.server.createMember();
  const { userId } = member;
  const createRequest = (title) =>
    requestDocument(dependencies, { userId, title, taskId: randomUUID() });
  await createRequest("2025 tax return");
  const { id: documentId } = await createRequest("Proof of address");
  const upload = { name: "Scan 4.pdf", bytes: createSamplePdf() };
  await fulfilDocumentRequest(dependencies, { userId, documentId, upload }, () => {});
  await rejectDocument(dependencies, { userId, documentId, reason: "The second page is missing." });
  await openVault(driver, member);
  await driver.waitForText("Your advisor needs");
  await driver.captureScreen("requests");
}
