import { wordsOf } from '@cardhaul/domain';
import { countLetters, isAllCapitals, startsWithCapital } from '../scripts';
import { isGivenName } from '../words/dictionary';
import { LEADING_SURNAMES } from '../words/eastAsianSurnames';
import { FAMILY_NAMES } from '../words/familyNames';
import { NAME_PARTICLES } from '../words/people';
import { withoutHonours } from './honours';
import { inOrdinaryCase } from './letterCase';
import type { PersonName } from './personName';

const MOST_WORDS = 6;
const NAME_WORD = /^'?\p{L}[\p{L}\p{M}'.-]*$/u;

/** "J.", "J.-P.", and a shortened name such as "Md." or "Mª". */
const isInitial = (word: string) => /^(?:\p{Lu}\.-?)*\p{Lu}(?:\p{L}?\.|ª)?$/u.test(word);

const isParticle = (word: string) => !/^\p{Lu}(?:\.|$)/u.test(word) && NAME_PARTICLES.has(word);
const isFamilyName = (word: string) => FAMILY_NAMES.isIn(wordsOf(word));
const isShouted = (word: string) => isAllCapitals(word) && !isInitial(word);

/** Wang Xiaoming and Kim Min-jun, but not Kim Wilson or Lee Harris. */
function leadsWithSurname([surname = '', ...given]: string[]): boolean {
  const syllables =
    /^(?:(?:[zcsktpn]h|ng|tr|[b-df-hj-np-tv-z])?[yw]?[aeiouy]{1,3}(?:ng|nh|[nmkct])?){1,2}$/;
  return (
    LEADING_SURNAMES.has(surname) &&
    !(given.length === 1 && LEADING_SURNAMES.has(given.join())) &&
    wordsOf(given.join(' ')).every((word) => syllables.test(word))
  );
}

function surnameStart(words: string[]): number {
  const particleAt = words.findIndex((word, index) => index > 0 && isParticle(word));
  if (particleAt > 0) return particleAt;
  // A middle word that is no given name is the first of two family names.
  const middle = words.at(-2) ?? '';
  const hasTwoSurnames =
    words.length > 2 &&
    !isInitial(middle) &&
    (!isGivenName(middle) || (isFamilyName(middle) && words.length > 3));
  return words.length - (hasTwoSurnames && !isInitial(words.at(-3) ?? '') ? 2 : 1);
}

function divideName(words: string[]): [given: string[], family: string[]] {
  if (words.length === 1) return [words, []];
  const [first = '', second = ''] = words;
  // Capitals mark the family name, except on a badge that shouts the given name.
  const shoutsGivenName =
    isShouted(first) &&
    isGivenName(first) &&
    !isGivenName(second) &&
    !isFamilyName(first) &&
    !LEADING_SURNAMES.has(first);
  const marksSurname = words.some(isShouted) && !isAllCapitals(words.join('')) && !shoutsGivenName;
  const isReversed =
    words.length === 2 && isFamilyName(first) && !isGivenName(first) && isGivenName(second);
  const shoutedAt = marksSurname ? words.findIndex(isShouted) : Infinity;
  if (shoutedAt === 0) return [words.filter((word) => !isShouted(word)), words.filter(isShouted)];
  if (!marksSurname && (isReversed || leadsWithSurname(words)))
    return [words.slice(1), words.slice(0, 1)];
  const start = Math.min(shoutedAt, surnameStart(words));
  return [words.slice(0, start), words.slice(start)];
}

function isWrittenLikeAName(words: string[]): boolean {
  const fullWords = words.filter((word) => !isParticle(word));
  const isEvenlyCased =
    fullWords.every((word) => /\p{Lu}/u.test(word)) || !words.some(startsWithCapital);
  return (
    words.length <= MOST_WORDS &&
    words.every((word) => NAME_WORD.test(word)) &&
    words.some((word) => !isInitial(word) && countLetters(word) > 1) &&
    (isEvenlyCased || leadsWithSurname(words))
  );
}

/** Mends the spaces of "JanSmit", "J.Smit" and "Jan- Willem". */
function repairSpelling(text: string): string {
  return text
    .replace(/(?<=\p{L})- (?=\p{Lu})/u, '-')
    .replace(/(?<=\p{L}\.)(?=\p{L}{3})|(?<=\p{Ll}{2}\.|^\p{L}{2}\.)(?=\p{Lu})/gu, ' ')
    .replace(/^\p{Lu}\p{Ll}{2,}(?=\p{Lu}(?:\p{Ll}+$|\. ))/u, (word) =>
      isGivenName(word) && !isParticle(word) ? `${word} ` : word,
    );
}

export function parseLatinName(text: string): PersonName | undefined {
  const { words, afterComma, hadHonours } = withoutHonours(repairSpelling(text));
  if (!isWrittenLikeAName([...words, ...afterComma]) || afterComma.length > 2) return undefined;
  if (afterComma.length > 0 && !isGivenName(afterComma[0] ?? '')) return undefined;

  // "Smit, Jan" is inverted; in "Lim Mei Ling, Grace" the comma adds a second given name.
  const [given, family] =
    afterComma.length > 0 && words.length === 1 ? [[], words] : divideName(words);
  const firstNames = [...afterComma, ...given];
  const [callingName = ''] = wordsOf(firstNames.find((word) => !isInitial(word)) ?? '');
  const isLowerCase = !/\p{Lu}/u.test(text);
  return {
    first: inOrdinaryCase(firstNames, isLowerCase),
    last: inOrdinaryCase(family, isLowerCase),
    words: wordsOf([...afterComma, ...words].join(' ')),
    hasKnownGivenName: isGivenName(callingName),
    hasKnownFamilyName:
      FAMILY_NAMES.ends(wordsOf(family.join(' '))) || LEADING_SURNAMES.has(family.join('')),
    isIntroduced: hadHonours,
  };
}
