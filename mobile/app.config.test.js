import { execFileSync } from "node:child_process";

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  ),
)._internal.modResults;

const androidPermissions = android.manifest.manifest["uses-permission"]
  .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
  .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

test.each([
  ["NSLocationWhenInUseUsageDescription", /only the country and the date/],
  ["NSLocationAlwaysAndWhenInUseUsageDescription", /even when the app is closed/],
  ["NSPhotoLibraryUsageDescription", /past trips/],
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

test.each(["READ_MEDIA_VIDEO", "READ_MEDIA_AUDIO", "FOREGROUND_SERVICE_LOCATION"])(
  "Android does not declare %s",
  (permission) => {
    expect(androidPermissions).not.toContain(permission);
  },
);
