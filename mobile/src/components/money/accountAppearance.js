export const ACCOUNT_TILES = {
  current: { icon: "wallet", tone: "secondary" },
  savings: { icon: "cash", tone: "info" },
  investment: { icon: "trending-up", tone: "success" },
  property: { icon: "home", tone: "success" },
  card: { icon: "card", tone: "primary" },
  loan: { icon: "document-text", tone: "warning" },
};

/** Returns "Thames Bank · 4821", or the type of an account that has no bank. */
export function describeAccountSource(t, { institutionName, type, lastFour }) {
  return [institutionName ?? t(`money.types.${type}`), lastFour].filter(Boolean).join(" · ");
}
