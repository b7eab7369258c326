import { normalizeSearchText } from "@bideworth/domain/text";
import { stemmer } from "stemmer";

const STOP_WORDS = new Set(
  `a about actually after all also am an and any anything are as at be because been before being but by can
  could d did do does doing don define exactly explain for from get give go going had happen happens has have he
  her here hi his how i if im in into is it its just know ll m many me mean meaning means mine much must my
  need not now of on or our out over please re really s she should show so some still t tell than
  thanks that the their them then there these they this those to under up ve want was we were what
  whats when where which while who why will with would you your`.split(/\s+/),
);

export function listWords(text) {
  return normalizeSearchText(text).match(/[\p{L}\d]+/gu) ?? [];
}

export function listSearchWords(text) {
  return listWords(text).filter((word) => !STOP_WORDS.has(word));
}

export function stemWord(word) {
  return stemmer(word);
}

/** Returns the edit distance to allow. One edit turns a short word or a number into another. */
export function getFuzziness(term) {
  if (term.length < 5 || /\d/.test(term)) return 0;
  return term.length < 8 ? 1 : 2;
}

/** Lists word with each pair of neighbouring letters swapped, which an edit distance counts as 2. */
export function listTranspositions(word) {
  if (!/^\p{L}{4,20}$/u.test(word)) return [];
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
