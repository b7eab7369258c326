import { getCountryName, searchCountries } from "@bideworth/domain/countries";
import { normalizeSearchText } from "@bideworth/domain/text";
import { isSpellingOf } from "../spelling.js";
import { KNOWN_WORDS, splitWords } from "./vocabulary.js";

const MIN_CORRECTED_NAME_LENGTH = 5;
// After any other word, a near miss is more likely an ordinary word: "create" is not Crete.
const NAME_INTRODUCERS = splitWords("about and days does for in is many my of the to visit");

const ALIASES = {
  AE: "uae, emirates, emirati, dubai, abu dhabi, sharjah",
  AR: "buenos aires",
  AT: "austrian, vienna, salzburg",
  AU: "australian, oz, sydney, melbourne, brisbane",
  BE: "belgian, brussels, antwerp",
  BG: "bulgarian, sofia",
  BR: "brazilian, brasil, rio, rio de janeiro, sao paulo",
  CA: "canadian, toronto, vancouver, montreal, ottawa",
  CH: "swiss, zurich, geneva, basel, bern, lausanne, zug, verbier",
  CN: "chinese, beijing, shanghai",
  CO: "bogota, medellin",
  CY: "cypriot, limassol, nicosia, paphos, larnaca",
  CZ: "czech, czechia, czech republic, prague",
  DE: "german, deutschland, berlin, munich, frankfurt, hamburg, cologne",
  DK: "danish, copenhagen",
  EE: "estonian, tallinn",
  EG: "cairo",
  ES: "spanish, espana, madrid, barcelona, valencia, seville, malaga, marbella, alicante, bilbao, mallorca, majorca, menorca, ibiza, tenerife, lanzarote, gran canaria, canaries, canary islands",
  FI: "finnish, helsinki",
  FR: "french, paris, lyon, marseille, bordeaux, cannes, corsica, provence, in nice, to nice",
  GB: "uk, gb, british, britain, great britain, england, scotland, wales, northern ireland, london, manchester, edinburgh, glasgow, cardiff, belfast",
  GE: "georgian, tbilisi, batumi",
  GR: "greek, athens, crete, corfu, mykonos, santorini",
  HK: "hk",
  HR: "croatian, zagreb, dubrovnik",
  HU: "hungarian, budapest",
  ID: "indonesian, bali, jakarta",
  IE: "irish, eire, republic of ireland, dublin, cork",
  IL: "tel aviv",
  IN: "indian, delhi, new delhi, mumbai, bangalore, goa",
  IS: "reykjavik",
  IT: "italian, italia, rome, milan, florence, venice, naples, sicily, sardinia, tuscany",
  JP: "japanese, tokyo, osaka, kyoto",
  KR: "seoul",
  MA: "marrakech",
  MC: "monte carlo",
  MT: "maltese, valletta",
  MX: "mexican, mexico city, cancun",
  MY: "malaysian, kuala lumpur",
  NL: "netherlands, dutch, holland, amsterdam, rotterdam, hague",
  NO: "norwegian, oslo",
  NZ: "nz, auckland, wellington",
  PL: "polish, warsaw, krakow",
  PT: "portuguese, lisbon, lisboa, porto, algarve, madeira, azores",
  QA: "doha",
  RO: "romanian, bucharest",
  SA: "saudi, riyadh",
  SE: "swedish, stockholm",
  SG: "singaporean",
  TH: "thai, bangkok, phuket, chiang mai",
  TR: "turkey, turkiye, turkish, istanbul",
  US: "usa, the states, america, american, united states of america, new york, nyc, new jersey, new mexico, georgia usa, atlanta georgia, atlanta, california, florida, texas, miami, los angeles, san francisco, boston, chicago, hawaii",
  VN: "hanoi, saigon",
  ZA: "south african, cape town, johannesburg",
};

const CODES_BY_NAME = new Map([
  ...searchCountries("").map((code) => [
    normalizeSearchText(getCountryName(code).replace(/[^\p{L}]+/gu, " ")),
    code,
  ]),
  ...Object.entries(ALIASES).flatMap(([code, names]) =>
    names.split(", ").map((name) => [name, code]),
  ),
]);
// Longest first, so that "northern ireland" is not read as "ireland".
const NAMES = [...CODES_BY_NAME.keys()].sort((first, second) => second.length - first.length);
const NAME_PATTERN = new RegExp(`\\b(${NAMES.join("|")})s?\\b`, "g");
const CORRECTABLE_NAMES = NAMES.filter((name) => name.length >= MIN_CORRECTED_NAME_LENGTH);

/** Returns the one country that `word` misspells. "austrlia" could be two, so it gives none. */
function findMisspelledCountry(word, previousWord) {
  const isNamePosition = !previousWord || NAME_INTRODUCERS.includes(previousWord);
  if (KNOWN_WORDS.has(word) || !isNamePosition) return undefined;
  const names = CORRECTABLE_NAMES.filter((name) => isSpellingOf(word, name));
  const codes = new Set(names.map((name) => CODES_BY_NAME.get(name)));
  return codes.size === 1 ? [...codes][0] : undefined;
}

/** Returns the distinct countryCodes that normalized text names, and the text without them. */
export function extractCountries(text) {
  const codes = [...text.matchAll(NAME_PATTERN)].map(([, name]) => CODES_BY_NAME.get(name));
  const remainingWords = [];
  const words = splitWords(text.replace(NAME_PATTERN, " "));
  for (const [index, word] of words.entries()) {
    const code = findMisspelledCountry(word, words[index - 1]);
    if (code) codes.push(code);
    else remainingWords.push(word);
  }
  return { countryCodes: [...new Set(codes)], remainingText: remainingWords.join(" ") };
}
