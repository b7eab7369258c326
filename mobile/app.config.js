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
  return { ...(apiUrl ? addAppLinks(config, apiUrl) : config), extra: { apiUrl } };
};
