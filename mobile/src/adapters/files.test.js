// expo-file-system runs on the in-memory native mock that it ships for jest-expo.
import { fetch } from "expo/fetch";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths, UploadType } from "expo-file-system";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { files } from "./files";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const REQUEST = { url: "https://api.example/documents", headers: { Authorization: "Bearer 1" } };

let file;

beforeEach(async () => {
  file = await files.writeTemporaryFile({
    name: "März #1 (100%).pdf",
    mimeType: "application/pdf",
    bytes: BYTES,
  });
});

afterEach(() => jest.restoreAllMocks());

test("writeTemporaryFile keeps the file's name", () => {
  expect(new File(file.uri).name).toBe("März #1 (100%).pdf");
});

test("pickDocument reads the size from the file", async () => {
  const { sizeBytes, ...asset } = file;
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await files.pickDocument()).toEqual({ ...asset, sizeBytes });
});

test("pickPhoto resolves with null when the user cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickPhoto()).toBeNull();
});

test("takePhoto rejects when the camera permission is denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });
  await expect(files.takePhoto()).rejects.toMatchObject({ code: "camera_denied" });
});

test("a kept file outlives deleteTemporaryFiles", async () => {
  const { uri } = await files.keepFile(file);
  await files.deleteTemporaryFiles();
  expect([await files.hasFile(file.uri), await files.hasFile(uri)]).toEqual([false, true]);
});

test("a kept file is found after the app's container has moved", async () => {
  const { uri } = await files.keepFile(file);
  expect(await files.readBytes(uri.replace(Paths.document.uri, "file:///previous/"))).toEqual(
    BYTES,
  );
});

test("deleteAllFiles deletes kept files", async () => {
  const { uri } = await files.keepFile(file);
  await files.deleteAllFiles();
  expect(await files.hasFile(uri)).toBe(false);
});

test("deleteFile accepts a file that is already deleted", async () => {
  await files.deleteFile(file.uri);
  await expect(files.deleteFile(file.uri)).resolves.toBeUndefined();
});

test("uploadFile sends a multipart request with the headers and fields", async () => {
  const uploadSpy = jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValue({ status: 201, body: "{}" });
  const fields = { fileName: file.name };
  await files.uploadFile({ ...REQUEST, file, fields });
  expect(uploadSpy).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      headers: REQUEST.headers,
      parameters: fields,
    }),
  );
});

test("uploadFile with timeoutMs posts the fields and the file through fetch", async () => {
  fetch.mockResolvedValue({ status: 201, text: async () => "{}" });
  await files.uploadFile({ ...REQUEST, file, fields: { text: "Hello" }, timeoutMs: 1 });
  const [, { body }] = fetch.mock.lastCall;
  expect([...body.keys()]).toEqual(["text", "file"]);
});

test("downloadFile streams the response into a file", async () => {
  fetch.mockResolvedValue({ ok: true, status: 200, body: ReadableStream.from([BYTES]) });
  const { uri } = await files.downloadFile({ ...REQUEST, name: "Report.pdf" });
  expect(await files.readBytes(uri)).toEqual(BYTES);
});

test("downloadFile resolves with the body of an error response", async () => {
  fetch.mockResolvedValue({ ok: false, status: 404, text: async () => "{}" });
  expect(await files.downloadFile({ ...REQUEST, name: "Report.pdf" })).toEqual({
    status: 404,
    bodyText: "{}",
  });
});

test("openFile shows the share sheet on iOS", async () => {
  await files.openFile(file.uri);
  expect(shareAsync).toHaveBeenCalledWith(file.uri);
});

test("openFile reports a missing viewer on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  startActivityAsync.mockRejectedValue(new Error("No Activity found"));
  await expect(files.openFile(file.uri)).rejects.toMatchObject({ code: "viewer_missing" });
});
