// Which words of a name in Latin letters are given names, and which the family name.
import { wordsOf } from '@cardhaul/domain';
import { isGivenName } from '../words/dictionary';
import { LEADING_SURNAMES } from '../words/eastAsianSurnames';
import { FAMILY_NAMES } from '../words/familyNames';
import { NAME_PARTICLES } from '../words/people';
import { UNDOTTED_INITIALS, isInCapitals } from './letterCase';

type Division = [given: string[], family: string[]];

/** One or two syllables as Chinese, Korean and Vietnamese are written in Latin letters. */
const EAST_ASIAN_SYLLABLES =
  /^(?:(?:[zcsktpn]h|ng|tr|[b-df-hj-np-tv-z])?[yw]?[aeiouy]{1,3}(?:ng|nh|[nmkctl])?){1,2}$/;

/** "J.", "J.-P.", and a shortened name such as "Md." or "Mª". */
export const isInitial = (word: string) => /^(?:\p{Lu}\.-?)*\p{Lu}(?:\p{L}?\.|ª)?$/u.test(word);

/** "Son of" and "daughter of" in Malaysia and Singapore. */
export const CHILD_OF = /^(?:a\/[lp]|[sd]\/o)$/i;

export const isParticle = (word: string) =>
  CHILD_OF.test(word) || (!/^\p{Lu}(?:\.|$)/u.test(word) && NAME_PARTICLES.has(word));

export const isFamilyName = (text: string) =>
  FAMILY_NAMES.ends(wordsOf(text)) || LEADING_SURNAMES.has(text);

const isShouted = (word: string) =>
  isInCapitals(word) && !isInitial(word) && !UNDOTTED_INITIALS.test(word);

/** Wang Xiaoming and Kim Min-jun, but not Kim Roberts or Li Wang. */
export function isInEastAsianOrder([surname = '', ...given]: string[]): boolean {
  return (
    LEADING_SURNAMES.has(surname) &&
    !(given.length === 1 && isFamilyName(given.join())) &&
    wordsOf(given.join(' ')).every((word) => EAST_ASIAN_SYLLABLES.test(word))
  );
}

/** "Rossi Marco": Italian, French and Hungarian cards often lead with the family name. */
const isReversed = ([first = '', second = '', third]: string[]) =>
  !third && isFamilyName(first) && !isGivenName(first) && isGivenName(second);

function familyNameStart(words: string[]): number {
  const particleAt = words.findIndex((word, index) => index > 0 && isParticle(word));
  if (particleAt > 0) return particleAt;
  const [beforeMiddle = '', middle = ''] = words.slice(-3);
  const isMiddleAFamilyName = !isGivenName(middle) || (isFamilyName(middle) && words.length > 3);
  const hasTwo = words.length > 2 && isMiddleAFamilyName && ![beforeMiddle, middle].some(isInitial);
  return words.length - (hasTwo ? 2 : 1);
}

/** Capitals among ordinary words mark the family name, unless a badge shouts the given name. */
function divideAtCapitals(words: string[]): Division | undefined {
  const shoutedAt = words.findIndex(isShouted);
  if (shoutedAt < 0 || isInCapitals(words.join(' '))) return undefined;
  if (shoutedAt > 0) return divideAt(words, Math.min(shoutedAt, familyNameStart(words)));

  const [first = ''] = words;
  if (isGivenName(first) && !isFamilyName(first)) return undefined;
  return [words.filter((word) => !isShouted(word)), words.filter(isShouted)];
}

const divideAt = (words: string[], start: number): Division => [
  words.slice(0, start),
  words.slice(start),
];

/** "Smit, Jan", "Seo, Ji-ho" and "Ji Ho, Seo"; in "Lim Mei Ling, Grace" it adds a given name. */
export function divideAtComma(opening: string[], closing: string[]): Division | undefined {
  const [next = ''] = closing;
  if (closing.length > 2) return undefined;
  if (opening.length === 1) {
    const isInverted = isGivenName(next) || isInEastAsianOrder([...opening, ...closing]);
    return isInverted ? [closing, opening] : undefined;
  }
  if (isInEastAsianOrder([...closing, ...opening])) return [opening, closing];
  const [given, family] = divideName(opening);
  return isGivenName(next) ? [[...closing, ...given], family] : undefined;
}

export function divideName(words: string[]): Division {
  if (words.length === 1) return [words, []];
  const byCapitals = divideAtCapitals(words);
  if (byCapitals) return byCapitals;
  const leadsWithFamily = isInEastAsianOrder(words) || isReversed(words);
  return leadsWithFamily
    ? [words.slice(1), words.slice(0, 1)]
    : divideAt(words, familyNameStart(words));
}
