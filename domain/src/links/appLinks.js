/** The screens that an e-mail link or an alert can open. */
export const LINK_TARGETS = [
  "code",
  "residency",
  "accounts",
  "transactions",
  "checkup",
  "sharing",
  "advisor",
  "vault",
  "plans",
];

export function getLinkPath(target) {
  return `/open/${target}`;
}

/** Returns the address that opens target through the app's own scheme. */
export function getSchemeUrl(target) {
  return `bideworth://open/${target}`;
}

/** Returns the target of an HTTP(S) or custom-scheme app link, or null for any other url. */
export function parseLinkTarget(url) {
  const [address] = url.split(/[?#]/);
  const normalizedAddress = address.toLowerCase().replace(/\/$/, "");
  return LINK_TARGETS.find((target) => normalizedAddress.endsWith(getLinkPath(target))) ?? null;
}
