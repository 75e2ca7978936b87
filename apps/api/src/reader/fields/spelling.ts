// How names turn into email addresses and domains.
import { foldText, wordsOf } from '@cardhaul/domain';
import { distance } from 'fastest-levenshtein';
import { LINKING_WORDS } from './words/prose';

/** Letters only, and "mueller" the same as "muller". */
export const plainLetters = (text: string) =>
  text.replace(/[^a-z]/g, '').replace(/(?<=[aou])e/g, '');

const initialsOf = (words: string[]) => words.map((word) => word.charAt(0)).join('');

/** The same but for a slip or two of the recogniser. */
export function areNearlyEqual(first: string, second: string): boolean {
  const slipsAllowed = Math.min(2, Math.floor(Math.min(first.length, second.length) / 5));
  return distance(first, second) <= slipsAllowed;
}

/** "ann.lee", "alee", "annl" and "lee" all spell Ann Lee, and "rob" spells Robert. */
export function mailboxSpells(mailbox: string, nameWords: string[]): boolean {
  const letters = plainLetters(mailbox);
  const words = nameWords.map(plainLetters).filter(Boolean);
  const explains = (word: string) => {
    if (word.length < 2 || !letters.includes(word)) return false;
    const rest = letters.replace(word, '');
    const restIsName = words.some((other) => other !== word && rest.startsWith(other.charAt(0)));
    return word.length >= 5 || rest === '' || (restIsName && (word.length > 2 || rest.length < 3));
  };
  return (
    words.some(explains) ||
    (letters.length >= 3 && words.some((word) => word.startsWith(letters))) ||
    mailboxSpellsInFull(mailbox, nameWords)
  );
}

export function mailboxHasInitials(mailbox: string, nameWords: string[]): boolean {
  const initials = initialsOf(nameWords);
  const letters = mailbox.replace(/[^a-z]/g, '');
  const isShort = letters.length >= 2 && letters.length <= 3;
  return (
    isShort &&
    initials.length > 1 &&
    letters[0] === initials[0] &&
    letters.at(-1) === initials.at(-1)
  );
}

/** In one of the ways that companies most often make a mailbox of a whole name. */
export function mailboxSpellsInFull(mailbox: string, nameWords: string[]): boolean {
  const [first = '', last = ''] = [nameWords[0], nameWords.at(-1)];
  const usual = [nameWords.join(''), first + last, last + first, first.charAt(0) + last];
  return (
    nameWords.length > 1 &&
    usual.some((spelling) => areNearlyEqual(plainLetters(spelling), plainLetters(mailbox)))
  );
}

/** Whether the brand is all of the words, as "acmetools" is of Acme Tools. */
export const brandSpells = (brand: string, words: string[]) =>
  plainLetters(brand) !== '' && areNearlyEqual(plainLetters(brand), plainLetters(words.join('')));

/** Whether the brand is made from the words: "acme", "acme-group" or "ats" for Acme Tool Supply. */
export function brandEchoes(brand: string, words: string[]): boolean {
  const letters = plainLetters(brand);
  const mainWords = LINKING_WORDS.removeFrom(words).map(plainLetters).filter(Boolean);
  const [first = ''] = mainWords;
  const joined = plainLetters(words.join(''));
  if (letters.length < 2 || joined.length < 2) return false;
  return (
    mainWords.includes(letters) ||
    (letters.length >= 4 && joined.includes(letters)) ||
    letters.startsWith(joined) ||
    (first.length >= 3 && letters.startsWith(first)) ||
    (first.length >= 5 && letters.includes(first)) ||
    (mainWords.length >= 3 && letters.startsWith(initialsOf(mainWords).slice(0, 3)))
  );
}

/** "ANNLEE" has lost its space, and "ann.lee" shows where. */
export function spacedLikeMailbox(text: string, mailboxes: string[]): string {
  const pieces = mailboxes.map(wordsOf).find((words) => words.join('') === foldText(text));
  const spaceAt = pieces?.length === 2 ? pieces[0]?.length : undefined;
  return spaceAt ? `${text.slice(0, spaceAt)} ${text.slice(spaceAt)}` : text;
}
