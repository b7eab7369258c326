import { Asset, Query, requestPermissionsAsync } from "expo-media-library";
import { getAssetInfoAsync } from "expo-media-library/legacy";
import { Platform } from "react-native";
import { photoLibrary } from "./photoLibrary";

jest.mock("expo-media-library", () => ({
  Asset: jest.fn(),
  AssetField: { CREATION_TIME: "creationTime", MEDIA_TYPE: "mediaType" },
  MediaType: { IMAGE: "image" },
  Query: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-media-library/legacy", () => ({ getAssetInfoAsync: jest.fn() }));

const POSITION = { latitude: 41.9, longitude: 12.5 };
const PAGE = { startTimeMs: 1000, offset: 40, limit: 20 };

function mockQuery(assets) {
  const query = { exeForMetadata: async () => assets };
  for (const method of ["eq", "gte", "orderBy", "limit", "offset"]) {
    query[method] = jest.fn(() => query);
  }
  Query.mockImplementation(() => query);
  return query;
}

test.each([
  [{ granted: true, accessPrivileges: "all" }, "all"],
  [{ granted: true, accessPrivileges: "limited" }, "limited"],
  [{ granted: false, accessPrivileges: "none" }, "denied"],
])("requestAccess maps %j to %s", async (response, expectedAccess) => {
  requestPermissionsAsync.mockResolvedValue(response);
  expect(await photoLibrary.requestAccess()).toBe(expectedAccess);
});

test("listPhotos returns each photo's id and creation time", async () => {
  mockQuery([{ id: "ph://1", creationTime: 2000, filename: "IMG_1.HEIC" }]);
  expect(await photoLibrary.listPhotos(PAGE)).toEqual([{ id: "ph://1", timestampMs: 2000 }]);
});

test("listPhotos asks for the oldest photo first", async () => {
  const query = mockQuery([]);
  await photoLibrary.listPhotos(PAGE);
  expect(query.orderBy).toHaveBeenCalledWith({ key: "creationTime", ascending: true });
});

test("readPosition reads the asset's location on iOS", async () => {
  Asset.mockImplementation(() => ({ getLocation: async () => POSITION }));
  expect(await photoLibrary.readPosition("ph://1")).toEqual(POSITION);
});

test("readPosition resolves with null for a photo deleted during the scan", async () => {
  Asset.mockImplementation(() => ({ getLocation: () => Promise.reject(new Error("Not found")) }));
  expect(await photoLibrary.readPosition("ph://1")).toBeNull();
});

test("readPosition reads the original file by its MediaStore id on Android", async () => {
  const platformProperty = jest.replaceProperty(Platform, "OS", "android");
  getAssetInfoAsync.mockImplementation(async (id) => (id === "42" ? { location: POSITION } : null));
  const position = await photoLibrary.readPosition("content://media/external/images/media/42");
  platformProperty.restore();
  expect(position).toEqual(POSITION);
});
