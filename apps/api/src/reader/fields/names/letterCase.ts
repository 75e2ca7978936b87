import { isAllCapitals } from '../scripts';

/** Particles that stay small in ordinary case. Others, such as Al and Di, take a capital. */
const SMALL_PARTICLE = /^(?:van|von|der|den|ter|de|del|da|das|do|dos|du|bin|binti|y)$/;

/** Where a name has Turkish dotted and dotless i, a plain capital I is the dotless one. */
const localeOf = (text: string) => (/[İı]/.test(text) ? 'tr' : 'en');

function capitalise(word: string, locale: string): string {
  return word
    .toLocaleLowerCase(locale)
    .replace(/(?<=^|[.-]|^\p{L}'|^mc)\p{L}/gu, (letter) => letter.toLocaleUpperCase(locale));
}

/** "JOHN McKAY-O'NEIL" becomes "John McKay-O'Neil". Words in mixed case are left as printed. */
export function inOrdinaryCase(words: string[], isLowerCase: boolean): string {
  const locale = localeOf(words.join(''));
  return words
    .map((word, index) => {
      const areInitials =
        /^[^AEIOUY\P{ASCII}]{2,3}$/u.test(word) && !['NG', 'ST', 'MD'].includes(word);
      const isShouted = isAllCapitals(word.replace(/^Ma?c/, '')) && !areInitials;
      if (!isShouted && !isLowerCase) return word;
      const small = word.toLowerCase();
      return index < words.length - 1 && SMALL_PARTICLE.test(small)
        ? small
        : capitalise(word, locale);
    })
    .join(' ');
}
