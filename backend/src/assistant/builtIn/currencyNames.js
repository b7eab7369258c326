const NAMES_BY_CURRENCY = {
  AED: "aed|dirhams?",
  AUD: "aud|australian dollars?",
  CAD: "cad|canadian dollars?",
  CHF: "chf|(swiss )?francs?",
  EUR: "eur|euros?|€",
  GBP: "gbp|pounds?( sterling)?|sterling|£",
  HKD: "hkd|hong kong dollars?",
  INR: "inr|rupees?|₹",
  JPY: "jpy|yen",
  SGD: "sgd|singapore dollars?",
  USD: "usd|(usa )?dollars?|\\$",
};

/** Returns one currency that normalized text names, if any, and the text without it. */
export function extractCurrency(text) {
  for (const [currency, names] of Object.entries(NAMES_BY_CURRENCY)) {
    const pattern = new RegExp(`(?<!\\S)(${names})(?!\\S)`);
    if (pattern.test(text)) return { currency, remainingText: text.replace(pattern, " ") };
  }
  return { remainingText: text };
}
