import { currencies } from "countries-list/currencies";

// In lower case, codes such as ALL, TOP and TRY are English words, so only common codes are listed.
const CURRENCY_ABBREVIATIONS =
  "aed aud cad chf eur gbp hkd sgd usd cfa cfpf cg fcfa fr kr rs zł kč";
const CURRENCY_NAMES = `baht cent dinar dirham dollar euro forint franc krona krone kroner kronor
  lira pence peso pound quid rand reais ringgit riyal rupee shekel yen yuan zloty`;
const MAGNITUDES = "thousand million billion grand lakh crore bn mn k m";

/** Returns a pattern that matches each word in lower case, capitalized or in upper case. */
function createWordPattern(words) {
  const spellings = words
    .split(/\s+/)
    .flatMap((word) => [word, word[0].toUpperCase() + word.slice(1), word.toUpperCase()]);
  return `(?:${spellings.join("|")})`;
}

const SPACE = "[ \u00a0\u202f]";
const WORD_END = "(?![A-Za-z])";
const SYMBOL = "[A-Z]{0,3}[$¢£¤¥֏؋৳฿៛\u20a0-\u20c0￥]";
const CODE = `(?:${Object.keys(currencies).join("|")}|${createWordPattern(CURRENCY_ABBREVIATIONS)})`;
const NAME = `(?:[A-Z][A-Za-z]+ ){0,2}${createWordPattern(CURRENCY_NAMES)}s?`;
const DIGITS = `\\d+(?:[.,'’]\\d+|${SPACE}\\d{3}(?!\\d))*`;
const NUMBER = `${DIGITS}(?:${SPACE}?${createWordPattern(MAGNITUDES)}${WORD_END})?`;
const RANGE = `${NUMBER}(?:[-–]${NUMBER})?`;
const PREFIX = `(?:${SYMBOL}|\\b${CODE}\\.?)${SPACE}?[-−]?`;
// In "2025 EUR 500" either number may be the amount, so a suffix takes the next number too.
const SUFFIX = `${SPACE}?(?:${SYMBOL}|(?:${NAME}|${CODE})${WORD_END})(?!\\d)(?:${SPACE}${RANGE})?`;

// Every number matches once, with or without a currency, which keeps the search linear.
const NUMBER_PATTERN = new RegExp(`(${PREFIX})?(${RANGE})(${SUFFIX})?`, "g");
const GROUPED_THOUSANDS_PATTERN = /^\d{1,3}(?:[.,'’]\d{3})+(?:[.,]\d\d)?$/;
const TWO_DECIMALS_PATTERN = /^\d[\d\s]*[.,]\d\d$/;

function isWrittenAsMoney(number) {
  return GROUPED_THOUSANDS_PATTERN.test(number) || TWO_DECIMALS_PATTERN.test(number);
}

/** Replaces with mask each number that has a currency beside it, grouped thousands or two decimals. */
export function maskAmounts(text, mask) {
  return text.replace(NUMBER_PATTERN, (match, prefix, number, suffix) =>
    prefix || suffix || number.split(/[-–]/).some(isWrittenAsMoney) ? mask : match,
  );
}
