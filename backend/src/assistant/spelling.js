import { distance } from "fastest-levenshtein";

const MIN_TYPO_LENGTH = 3;
// In a shorter word, a changed or extra letter usually makes another real word.
const MIN_SUBSTITUTION_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 9;

function sortLetters(word) {
  return [...word].sort().join("");
}

/** Returns true when typedWord is `word`, or a likely misspelling with the same first letter. */
export function isSpellingOf(typedWord, word) {
  if (typedWord === word) return true;
  if (typedWord.length < MIN_TYPO_LENGTH || typedWord[0] !== word[0]) return false;
  if (/\d/.test(typedWord)) return false;
  const editCount = distance(typedWord, word);
  if (editCount === 1) {
    return typedWord.length >= MIN_SUBSTITUTION_LENGTH || typedWord.length < word.length;
  }
  const isTransposition = sortLetters(typedWord) === sortLetters(word);
  return editCount === 2 && (isTransposition || typedWord.length >= MIN_TWO_EDIT_LENGTH);
}
