import { getUtcDate, SECOND_MS } from "@bideworth/domain/calendar";
import { XMLParser } from "fast-xml-parser";
import Papa from "papaparse";
import { z } from "zod";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  isArray: (tagName) => tagName === "Cube",
});

const rateSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  ratePerEuro: z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .regex(/[1-9]/),
  rateDate: z.iso.date(),
});

/** The XML nests three levels of Cube: the list, each date, and each currency. */
function parseXmlFeed(text) {
  const dateCubes = xmlParser.parse(text).Envelope?.Cube[0].Cube ?? [];
  return dateCubes.flatMap(({ time, Cube }) =>
    Cube.map(({ currency, rate }) => ({ currency, ratePerEuro: rate, rateDate: time })),
  );
}

/** The daily CSV has one row: a date such as "31 December 2026", then a column per currency. */
function parseCsvFeed(text) {
  const [[, ...currencies], [dateText, ...rates]] = Papa.parse(text, {
    transform: (cell) => cell.trim(),
  }).data;
  const rateDate = getUtcDate(new Date(`${dateText} UTC`));
  return currencies
    .filter(Boolean)
    .map((currency, index) => ({ currency, ratePerEuro: rates[index], rateDate }));
}

export function createEcbRateSource({ exchangeRatesUrl }) {
  return {
    /** Returns `[{ currency, ratePerEuro, rateDate }]` for the newest date in the feed. */
    async fetchLatestRates() {
      const response = await fetch(exchangeRatesUrl, {
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`EXCHANGE_RATES_URL returned status ${response.status}`);

      const parseFeed = response.headers.get("Content-Type")?.includes("csv")
        ? parseCsvFeed
        : parseXmlFeed;
      const rates = rateSchema
        .array()
        .min(1)
        .parse(parseFeed(await response.text()));
      const newestDate = rates
        .map((rate) => rate.rateDate)
        .sort()
        .at(-1);
      return rates.filter((rate) => rate.rateDate === newestDate);
    },
  };
}
