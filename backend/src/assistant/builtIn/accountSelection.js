import { getOwnedBalance } from "@bideworth/domain/money";
import { formatBullets, joinParagraphs } from "../answerText.js";
import { isSpellingOf } from "../spelling.js";
import { describeAccount, formatTotals, sumByCurrency } from "../tools/moneyText.js";
import { splitWords } from "./vocabulary.js";
import { normalizeQuestion } from "./words.js";

const WORDS_BY_TYPE = {
  current: "checking cash bank",
  savings: "savings saved cash bank",
  investment: "investment invested",
  card: "credit card debt owe liabilities",
  loan: "loan debt owe liabilities",
  property: "property properties house home flat apartment",
};

function listAccountWords({ name, institutionName, type, owner }) {
  return splitWords(
    `${normalizeQuestion(`${name} ${institutionName ?? ""}`)} ${WORDS_BY_TYPE[type]} ${owner}`,
  );
}

function filterAccounts(accounts, words, isMatch) {
  return accounts.filter((account) => {
    const accountWords = listAccountWords(account);
    return words.every((word) => accountWords.some((accountWord) => isMatch(word, accountWord)));
  });
}

/** Narrows a getAccountBalances result to the accounts in `currency` that match all of `words`. */
export function selectAccounts(result, { words, currency }) {
  if (result.accounts.length === 0 || (words.length === 0 && !currency)) return result;

  const candidates = result.accounts.filter(
    (account) => !currency || account.currency === currency,
  );
  const exactMatches = filterAccounts(candidates, words, (word, accountWord) =>
    [accountWord, `${accountWord}s`].includes(word),
  );
  const accounts =
    exactMatches.length > 0 ? exactMatches : filterAccounts(candidates, words, isSpellingOf);

  if (accounts.length === 0) {
    const text = "I can’t find an account like that. Ask by its name, bank, type or currency.";
    return { text, isDeclined: true };
  }
  if (accounts.length === 1) {
    const [account] = accounts;
    return {
      text: joinParagraphs(
        `${describeAccount(account)}.`,
        account.needsReconnect && result.warning,
      ),
    };
  }
  return {
    text: joinParagraphs(
      formatBullets(
        currency ? `Matching accounts held in ${currency}:` : "Matching accounts:",
        accounts.map(describeAccount),
      ),
      `Together: ${formatTotals(sumByCurrency(accounts, getOwnedBalance))}.`,
      result.warning,
    ),
  };
}
