// What the server stores about a member, as Apple's NSPrivacyCollectedDataType suffixes.
const COLLECTED_DATA_TYPES = [
  "AudioData",
  "CoarseLocation",
  "DeviceID",
  "EmailAddress",
  "EmailsOrTextMessages",
  "Name",
  "OtherDataTypes",
  "OtherFinancialInfo",
  "OtherUserContent",
  "PhotosorVideos",
  "PurchaseHistory",
  "UserID",
];

/** `pod install` adds the required-reason APIs from each native module's own manifest. */
function addPrivacyManifest(config) {
  const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
    })),
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
}

/** Declares the server's /open/ addresses as iOS universal links and Android app links. */
function addAppLinks(config, publicUrl) {
  const { hostname } = new URL(publicUrl);
  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: hostname, pathPrefix: "/open/" }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

module.exports = ({ config }) => {
  const apiUrl = process.env.PUBLIC_URL;
  const appConfig = { ...addPrivacyManifest(config), extra: { apiUrl } };
  return apiUrl?.startsWith("https:") ? addAppLinks(appConfig, apiUrl) : appConfig;
};
