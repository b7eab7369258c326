import { execFileSync } from "node:child_process";

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: __dirname,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        PUBLIC_URL: "https://app.example.com",
      },
    },
  ),
)._internal.modResults;

const [androidApplication] = android.manifest.manifest.application;
const androidPermissions = android.manifest.manifest["uses-permission"]
  .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
  .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

test.each([
  ["NSLocationWhenInUseUsageDescription", /only the country and the date/],
  ["NSLocationAlwaysAndWhenInUseUsageDescription", /even when the app is closed/],
  ["NSPhotoLibraryUsageDescription", /past trips/],
  ["NSCameraUsageDescription", /photograph a document/],
  ["NSMicrophoneUsageDescription", /voice note/],
  ["NSFaceIDUsageDescription", /unlock/],
  // The share sheet's Save Image action needs this key.
  ["NSPhotoLibraryAddUsageDescription", /Save Image/],
  // expo-location links Core Motion, so App Store Connect rejects a binary without this key.
  ["NSMotionUsageDescription", /doesn’t read/],
])("Info.plist gives the purpose of %s", (key, expectedText) => {
  expect(ios.infoPlist[key]).toMatch(expectedText);
});

test("Info.plist has no plugin's default purpose string", () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(keys.filter((key) => ios.infoPlist[key].includes("$(PRODUCT_NAME)"))).toEqual([]);
});

test.each(["location", "processing"])("iOS has the background mode %s", (mode) => {
  expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
});

test.each([
  "ACCESS_COARSE_LOCATION",
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_MEDIA_LOCATION",
  "READ_MEDIA_IMAGES",
])("Android declares %s", (permission) => {
  expect(androidPermissions).toContain(permission);
});

test.each([
  "READ_MEDIA_VIDEO",
  "READ_MEDIA_AUDIO",
  "FOREGROUND_SERVICE_LOCATION",
  "SYSTEM_ALERT_WINDOW",
])("Android does not declare %s", (permission) => {
  expect(androidPermissions).not.toContain(permission);
});

test("iOS refuses unencrypted connections", () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("iOS declares only exempt encryption", () => {
  expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test("iOS associates the host of PUBLIC_URL", () => {
  expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
    "applinks:app.example.com",
  ]);
});

test("Android opens the /open/ addresses of PUBLIC_URL", () => {
  const intentFilter = androidApplication.activity[0]["intent-filter"].at(-1);
  expect(intentFilter.data[0].$).toEqual({
    "android:scheme": "https",
    "android:host": "app.example.com",
    "android:pathPrefix": "/open/",
  });
});

test("Android does not back up the app's data", () => {
  expect(androidApplication.$["android:allowBackup"]).toBe("false");
});
