import { distance } from 'fastest-levenshtein';
import { fullName, type ContactFields } from '../records/contact';
import { wordsOf } from '../text';

const LEGAL_FORMS = new Set(
  'ab ag as bv co company corp corporation gmbh inc kg limited llc llp ltd ltda nv oy plc pte pty pvt sa sarl sas spa srl the'.split(
    ' ',
  ),
);

/** "Müller" and "Mueller" are one name. */
const plainWords = (text: string) => wordsOf(text).map((word) => word.replace(/([aou])e/g, '$1'));

export const nameWords = (contact: ContactFields) => plainWords(fullName(contact));

/** Equal for one full name in either order; empty for a lone given name, which proves nothing. */
export function fullNameKey(words: string[]): string {
  const together = words.join('');
  if (/^[\u3005\u3040-\u9fff\uac00-\ud7af]+$/.test(together)) {
    return words.length > 1 || together.length > 2 ? together : '';
  }
  return words.length > 1 ? [...words].sort().join(' ') : '';
}

/** Equal for "Acme" and "ACME Ltd.". */
export const companyKey = (company: string | null) =>
  plainWords((company ?? '').replaceAll('.', ''))
    .filter((word) => !LEGAL_FORMS.has(word))
    .join('');

/** An initial, a short form or one misread letter. A changed ending is another name: Mario, Maria. */
function couldBeSameWord(first: string, second: string): boolean {
  const [short, long] = first.length <= second.length ? [first, second] : [second, first];
  if (long.startsWith(short)) return short.length === 1 || long.length !== short.length + 1;
  return short.length >= 5 && short.at(-1) === long.at(-1) && distance(short, long) === 1;
}

export function areClearlyDifferentNames(first: string[], second: string[]): boolean {
  if (first.join('') === second.join('')) return false;
  const [short, long] = first.length <= second.length ? [first, second] : [second, first];
  const unmatched = [...long];
  // Whole words choose first, so that the S of "S. Smith" does not claim "Smith".
  for (const word of [...short].sort((a, b) => b.length - a.length)) {
    const index = unmatched.findIndex((other) => couldBeSameWord(word, other));
    if (index === -1) return true;
    unmatched.splice(unmatched.includes(word) ? unmatched.indexOf(word) : index, 1);
  }
  return false;
}
