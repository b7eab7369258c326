import { readFileSync } from "node:fs";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { MAX_ATTACHMENT_BYTES } from "@bideworth/domain/vault";
import { signOut } from "@bideworth/mobile/src/sync/sessionLifecycle";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fillField, openTab, pressButton } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const STATEMENT = { name: "März 2026 (1).pdf", bytes: createSamplePdf() };
const PHOTO_PATH = require.resolve("@bideworth/backend/tests/vault/fixtures/geotagged.heic");

const app = setUpTestApp();
let member;

beforeEach(async () => {
  member = await app.backend.createMember({ plan: "advanced" });
  await app.launchAs(member);
  await openTab(/More/);
  await pressButton(/Vault/);
});

async function chooseFile(file) {
  app.fakes.files.queuePick(file);
  await pressButton("Upload a document");
  await pressButton("Choose a file");
}

async function uploadAndSelectStatement() {
  await chooseFile(STATEMENT);
  await pressButton("Uploaded");
}

test("an upload raises the count on More", async () => {
  await chooseFile(STATEMENT);
  await screen.findByText("Uploaded");
  await pressButton("Back");
  expect(await screen.findByRole("button", { name: "1 file" })).toBeOnTheScreen();
});

test("Open hands the stored file to a viewer", async () => {
  await uploadAndSelectStatement();
  await pressButton("Open");
  await waitFor(() => expect(app.fakes.files.sharedFiles).toEqual([STATEMENT]));
});

test("a new name shows in the list", async () => {
  await uploadAndSelectStatement();
  await fillField("Name", "Tax year 2025/26");
  await pressButton("Save name");
  await screen.findByText("Name saved");
  await pressButton("Back");
  expect(await screen.findByText("Tax year 2025/26")).toBeOnTheScreen();
});

test("deleting the last document shows the empty state", async () => {
  await uploadAndSelectStatement();
  await pressButton("Delete");
  await pressButton("Delete document");
  expect(await screen.findByText("No documents yet")).toBeOnTheScreen();
});

test("a photo loses its location before it leaves the phone", async () => {
  let sentBytes;
  app.fakes.files.uploadFile = async ({ file }) => {
    sentBytes = Buffer.from(await app.fakes.files.readBytes(file.uri));
    return { status: 201 };
  };
  await chooseFile({ name: "Ticket.heic", bytes: readFileSync(PHOTO_PATH) });
  await screen.findByText("Ticket.heic is in your vault");
  expect(sentBytes.includes("Rua Augusta")).toBe(false);
});

test.each([
  [/over 20 MB/, new Uint8Array(MAX_ATTACHMENT_BYTES + 1)],
  [/damaged or incomplete/, STATEMENT.bytes.subarray(0, 200)],
])("a file that is %s is refused before any upload", async (expectedText, bytes) => {
  const uploadSpy = jest.spyOn(app.fakes.files, "uploadFile");
  await chooseFile({ name: "Scan.pdf", bytes });
  await screen.findByText(expectedText);
  expect(uploadSpy).not.toHaveBeenCalled();
});

test("an upload shows its progress", async () => {
  app.fakes.files.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.4));
  await chooseFile(STATEMENT);
  expect(await screen.findByRole("progressbar", { value: { now: 40 } })).toBeOnTheScreen();
});

test("retrying an upload whose response was lost stores one document", async () => {
  const { uploadFile } = app.fakes.files;
  jest.spyOn(app.fakes.files, "uploadFile").mockImplementationOnce(async (request) => {
    await uploadFile(request);
    throw new Error("Connection reset");
  });
  await chooseFile(STATEMENT);
  await pressButton("Try again");
  await screen.findByText(/is in your vault/);
  expect((await member.client.get("/documents")).data.fileCount).toBe(1);
});

test("a file that the server refuses offers no retry", async () => {
  const bytes = new TextEncoder().encode("%PDF-1.4\nNot a document\n%%EOF\n");
  await chooseFile({ name: "Scan.pdf", bytes });
  await screen.findByRole("button", { name: "Remove this file" });
  expect(screen.queryByText("Try again")).not.toBeOnTheScreen();
});

test("a denied camera permission links to Settings", async () => {
  app.fakes.files.isCameraAllowed = false;
  await pressButton("Upload a document");
  await pressButton("Take a photo");
  await pressButton("Open Settings");
  expect(app.fakes.browser.openedUrls).toEqual(["app-settings:"]);
});

test("signing out deletes the local copies", async () => {
  await uploadAndSelectStatement();
  await pressButton("Open");
  await waitFor(() => expect(app.fakes.files.sharedFiles).toHaveLength(1));
  await act(signOut);
  expect(app.fakes.files.localFiles.size).toBe(0);
});
