import { joinParagraphs } from "../answerText.js";
import { selectAccounts } from "./accountSelection.js";
import { extractCountries } from "./countryNames.js";
import { extractCurrency } from "./currencyNames.js";
import { createDecline, declineUnknownWords, UNCLEAR_DATES_TEXT } from "./declines.js";
import { extractPeriod, isToday } from "./periods.js";
import {
  BALANCE_WORDS,
  CHARGE_WORDS,
  NET_WORTH_WORDS,
  QUALIFIER_PATTERN,
  SPENDING_WORDS,
  splitWords,
} from "./vocabulary.js";
import { listBlockingWords, listUnknownWords } from "./words.js";

const CATEGORY_PATTERN =
  /^(grocer(y|ies)|food|bills|charges|eating|dining|restaurants?|takeaways?|coffees?|drinks?|alcohol|travel|transport|flights?|hotels?|holidays?|taxis?|trains?|fuel|petrol|gas|rent|utilities|electricity|energy|shopping|clothes|clothing|entertainment|subscriptions?|insurance|gym|fees|health|supermarkets?|tax|taxes)$/;
const PAYMENT_NOUN_PATTERN =
  /\b(charg\w+|payments?|transactions?|subscriptions?|my (account|card)s?)\b/;
// In "Netflix subscription", the last word is no part of the name.
const PURCHASE_NOUN_PATTERN = /(?<=\S) (subscriptions?|membership|flights|tickets|supermarket)$/;
const ACCOUNT_PATTERN = /\b(cards?|account|business)\b/;
// Ordinary words in names such as "Just Eat" and "New Look", or after "on", as in "on bills".
const NAME_PREFIXES = splitWords("go just little pull yo");
const NAME_SUFFIXES = splitWords("buy look shop");
const OBJECT_WORDS = splitWords("bills charges expenses go me purchases total");
const NAME_CONNECTORS = splitWords("a and for of the s");

function asksAboutToday({ text, period, today }) {
  return period ? isToday(period, today) : !/\b(what|much) (was|were|did i have)\b/.test(text);
}

export function planNetWorth({ text, today }) {
  const { period, remainingText: undatedText } = extractPeriod(text, { today });
  if (!asksAboutToday({ text, period, today })) {
    return createDecline(
      "I can only give today’s net worth. Tap your net worth on Home for its history.",
    );
  }
  const { currency, remainingText } = extractCurrency(undatedText);
  const unknownWords = listBlockingWords(remainingText, NET_WORTH_WORDS);
  if (unknownWords.length > 0) return declineUnknownWords(unknownWords);

  function refineResult(result) {
    if (!currency || !result.currency || currency === result.currency) return result;
    const note = `I can’t convert it to ${currency}, so this is in ${result.currency}. You can change your currency in your profile.`;
    return { text: joinParagraphs(note, result.text) };
  }
  return { arguments: {}, refineResult };
}

export function planBalances({ text, today }) {
  const { period, remainingText: undatedText } = extractPeriod(text, { today });
  if (!asksAboutToday({ text, period, today }))
    return createDecline("I can only give your latest balances.");
  const { currency, remainingText } = extractCurrency(undatedText);
  // "current" alone is filler, as in "current balance".
  const words = listUnknownWords(
    remainingText.replace(/\bcurrent account/, "checking account"),
    BALANCE_WORDS,
  );
  if (QUALIFIER_PATTERN.test(words.join(" "))) {
    return declineUnknownWords(words);
  }
  return { arguments: {}, refineResult: (result) => selectAccounts(result, { words, currency }) };
}

export function planUnexpectedCharges({ text, today }) {
  const { period, remainingText } = extractPeriod(text, { today });
  const unknownWords = listBlockingWords(remainingText, CHARGE_WORDS);
  // The answer lists every flagged charge and adds nothing up, so no word can make it wrong.
  if (unknownWords.length > 0 && !PAYMENT_NOUN_PATTERN.test(text))
    return declineUnknownWords(unknownWords);
  const note = period && "I can’t narrow these by date.";
  return { arguments: {}, refineResult: (result) => ({ text: joinParagraphs(note, result.text) }) };
}

/** Returns the unknown words of text, and the ordinary words that are part of a name. */
function listNameWords(text) {
  // When a name follows the verb, as in "spent at Tesco", the words before it are an introduction.
  const blockingWords = listBlockingWords(text, SPENDING_WORDS);
  const hasIntroducedName =
    blockingWords.length > 0 &&
    ["at", "on", "to"].some((word) => text.includes(` ${word} ${blockingWords[0]}`));
  const unknownWords = hasIntroducedName ? blockingWords : listUnknownWords(text, SPENDING_WORDS);
  return splitWords(text).filter((word, index, words) => {
    const [previousWord, nextWord] = [words[index - 1], words[index + 1]];
    return (
      unknownWords.includes(word) ||
      (["at", "on"].includes(previousWord) && OBJECT_WORDS.includes(word)) ||
      (NAME_PREFIXES.includes(word) && unknownWords.includes(nextWord)) ||
      (NAME_SUFFIXES.includes(word) && unknownWords.includes(previousWord))
    );
  });
}

/** Returns the one unbroken name that nameWords form in text, or null when they are scattered. */
function joinName(text, nameWords) {
  const words = splitWords(text);
  const span = words.slice(words.indexOf(nameWords[0]), words.lastIndexOf(nameWords.at(-1)) + 1);
  const isUnbroken = span.every(
    (word) => nameWords.includes(word) || NAME_CONNECTORS.includes(word),
  );
  return isUnbroken ? span.join(" ") : null;
}

/** "in Iceland" is a country, and "at Iceland" is a shop. */
function isCountry(text, name) {
  const followsIn = text.includes(`in ${name}`) || text.includes(`in the ${name}`);
  return followsIn && extractCountries(name).remainingText === "";
}

/** Returns `{ merchant }`, `{}` when text names none, or a decline. */
function readMerchant(text) {
  if (ACCOUNT_PATTERN.test(text)) {
    return createDecline(
      "I add up spending across all your accounts, not for one. Open the account to see its payments.",
    );
  }
  const nameWords = listNameWords(text);
  if (nameWords.length === 0) return {};

  const merchant = joinName(text, nameWords)?.replace(PURCHASE_NOUN_PATTERN, "");
  const isShopCalledNext = merchant === "next" && text.includes("at next");
  if (!merchant || (QUALIFIER_PATTERN.test(merchant) && !isShopCalledNext)) {
    return declineUnknownWords(nameWords);
  }
  if (CATEGORY_PATTERN.test(merchant)) {
    return createDecline(
      `I don’t sort payments into categories such as “${merchant}”. Name the shop or company, and I’ll add up what you paid it.`,
    );
  }
  if (extractCurrency(merchant).remainingText.trim() === "") {
    return createDecline("I give spending in the currency it was paid in. Ask again without one.");
  }
  if (isCountry(text, merchant)) {
    return createDecline(
      "I can’t tell which country a payment was made in. Ask by merchant or by dates.",
    );
  }
  return { merchant };
}

export function planSpending({ text, today, previousArguments }) {
  const { period, remainingText } = extractPeriod(text, {
    today,
    anchorDate: previousArguments.fromDate,
  });
  if (period?.kind === "invalid") return createDecline(UNCLEAR_DATES_TEXT);
  if (period?.kind === "taxYear") {
    return createDecline(
      "Tax years differ by country. Give me the dates, such as “since 6 April”.",
    );
  }
  if (period?.fromDate > today) return createDecline("I can’t forecast your spending.");

  const reading = readMerchant(remainingText);
  if (reading.declineText) return reading;
  const asksForTotal = /\b(total|overall|altogether|all)\b/.test(text) && !period;
  const merchant = reading.merchant ?? (asksForTotal ? undefined : previousArguments.merchant);
  if (!merchant && /\b(spen[dt]|pay|paid) (there|on (it|that|this|those))\b/.test(text)) {
    return createDecline("Which shop or company do you mean?");
  }
  const { fromDate, toDate } = period ?? previousArguments;
  return { arguments: { merchant, fromDate, toDate: toDate > today ? today : toDate } };
}
