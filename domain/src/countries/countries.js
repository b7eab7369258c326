import { countries, getEmojiFlag } from "countries-list";
import { z } from "zod";
import { normalizeSearchText, searchByName } from "../text/index.js";

// Ascension and Tristan da Cunha have reserved codes; ISO 3166-1 assigns both to SH.
const RESERVED_CODES = ["AC", "TA"];

const COUNTRY_CODES = Object.keys(countries)
  .filter((code) => !RESERVED_CODES.includes(code))
  .map((code) => ({ code, sortKey: normalizeSearchText(countries[code].name) }))
  .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
  .map(({ code }) => code);
const COUNTRY_CODE_SET = new Set(COUNTRY_CODES);

const EXTRA_SEARCH_NAMES = {
  AE: ["Dubai"],
  ES: ["Canary Islands", "Mallorca", "Ibiza"],
  GB: ["England", "Scotland", "Wales", "Northern Ireland"],
  ID: ["Bali"],
  PT: ["Madeira", "Azores"],
};

export function isCountryCode(text) {
  return COUNTRY_CODE_SET.has(text);
}

export const countryCodeSchema = z.string().refine(isCountryCode, "Unknown ISO 3166-1 code");

export function getCountryName(countryCode) {
  return countries[countryCode].name;
}

export function getCountryFlag(countryCode) {
  return getEmojiFlag(countryCode);
}

function getSearchNames(countryCode) {
  const { name, native, capital, alias = [] } = countries[countryCode];
  return [countryCode, name, native, capital, ...alias, ...(EXTRA_SEARCH_NAMES[countryCode] ?? [])];
}

/** Returns the codes of the countries that match query, best match first. */
export function searchCountries(query) {
  return searchByName(COUNTRY_CODES, query, getSearchNames);
}
