/** The prices that the Plans screen shows. The checkout website must charge the same. */
export const PLAN_PRICES = {
  starter: { currency: "GBP", monthly: "7.99", yearly: "79" },
  advanced: { currency: "GBP", monthly: "14.99", yearly: "149" },
  expert: { currency: "GBP", monthly: "29.99", yearly: "299" },
};
