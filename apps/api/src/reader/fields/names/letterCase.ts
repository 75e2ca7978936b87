import { isAllCapitals } from '../scripts';

/** Particles that stay small in ordinary case. Others, such as Al and Di, take a capital. */
const SMALL_PARTICLE = /^(?:van|von|der|den|ter|de|del|da|das|do|dos|du|bin|binti|y)$/;

/** "JR" and "DK" have no vowel, so they are initials. "NG" and "ST" are not. */
export const UNDOTTED_INITIALS = /^(?!NG|ST|MD)[B-DF-HJ-NP-TV-XZ]{2,3}$/;

export const isInCapitals = (text: string) => isAllCapitals(text.replace(/Ma?c(?=\p{Lu})/gu, ''));

function capitalise(word: string, locale: string): string {
  return word
    .toLocaleLowerCase(locale)
    .replace(/(?<=(?:^|[.-])(?:\p{L}'|mc)?)\p{L}/gu, (letter) => letter.toLocaleUpperCase(locale));
}

/** "JOHN McKAY-O'NEIL" becomes "John McKay-O'Neil". Words in mixed case are left as printed. */
export function inOrdinaryCase(words: string[], wholeName: string): string {
  // Where a name has the Turkish dotted İ, a plain capital I is the dotless one.
  const locale = /[İı]/.test(wholeName) ? 'tr' : 'en';
  const isAllSmall = !/\p{Lu}/u.test(wholeName);
  return words
    .map((word, index) => {
      if (!isAllSmall && (!isInCapitals(word) || UNDOTTED_INITIALS.test(word))) return word;
      const staysSmall = index < words.length - 1 && SMALL_PARTICLE.test(word.toLowerCase());
      return staysSmall ? word.toLowerCase() : capitalise(word, locale);
    })
    .join(' ');
}
