import { getUtcDate } from "@bideworth/domain/calendar";

const RATES_PER_EURO = {
  USD: "1.10",
  GBP: "0.80",
  CHF: "0.92",
  JPY: "160",
  AUD: "1.63",
  CAD: "1.53",
  SGD: "1.38",
  SEK: "11.2",
  PLN: "4.45",
  INR: "99",
};

export function createFakeRateSource(clock) {
  return {
    async fetchLatestRates() {
      const rateDate = getUtcDate(clock.getNow());
      return Object.entries(RATES_PER_EURO).map(([currency, ratePerEuro]) => ({
        currency,
        ratePerEuro,
        rateDate,
      }));
    },
  };
}
