import { wordsOf } from '@cardhaul/domain';
import { countLetters, startsWithCapital } from '../scripts';
import { isGivenName } from '../words/dictionary';
import { DEGREES } from '../words/people';
import { withoutHonours } from './honours';
import { inOrdinaryCase } from './letterCase';
import {
  CHILD_OF,
  divideAtComma,
  divideName,
  isFamilyName,
  isInEastAsianOrder,
  isInitial,
  isParticle,
} from './nameOrder';
import type { PersonName } from './personName';

const MOST_WORDS = 6;
const NAME_WORD = /^'?\p{L}[\p{L}\p{M}'.-]*$/u;
const AFTER_ABBREVIATION = /(?<=\p{L}\.)(?=\p{L}{3})|(?<=\p{L}{3}\.|^\p{L}{2}\.)(?=\p{Lu})/gu;

function isWrittenLikeAName(words: string[]): boolean {
  const hasCapitals = words.every((word) => /\p{Lu}/u.test(word) || isParticle(word));
  return (
    words.length <= MOST_WORDS &&
    !(hasCapitals && /^\p{Ll}+$/u.test(words.at(-1) ?? '')) &&
    words.every((word) => NAME_WORD.test(word) || CHILD_OF.test(word)) &&
    words.some((word) => !isInitial(word) && countLetters(word) > 1) &&
    (hasCapitals || !words.some(startsWithCapital) || isInEastAsianOrder(words))
  );
}

/** Mends the spaces of "JanSmit", "J.Smit" and "Jan- Willem", but leaves "M.Tech" whole. */
function mendSpaces(text: string): string {
  return text
    .replace(/(?<=\p{L})- (?=\p{Lu})/u, '-')
    .replace(/\S+/g, (word) => (DEGREES.has(word) ? word : word.replace(AFTER_ABBREVIATION, ' ')))
    .replace(/^\p{Lu}\p{Ll}{2,}(?=\p{Lu}(?:\p{Ll}+$|\. ))/u, (word) =>
      isGivenName(word) && !isParticle(word) ? `${word} ` : word,
    );
}

export function parseLatinName(text: string): PersonName | undefined {
  const { words, afterComma, hadHonours } = withoutHonours(mendSpaces(text));
  if (!isWrittenLikeAName([...words, ...afterComma])) return undefined;
  const division = afterComma.length > 0 ? divideAtComma(words, afterComma) : divideName(words);
  if (!division) return undefined;

  const [givenNames, family] = division;
  const [callingName = ''] = wordsOf(givenNames.find((word) => !isInitial(word)) ?? '');
  return {
    first: inOrdinaryCase(givenNames, text),
    last: inOrdinaryCase(family, text),
    words: wordsOf([...afterComma, ...words].join(' ')),
    hasKnownGivenName: isGivenName(callingName),
    hasKnownFamilyName: isFamilyName(family.join(' ')),
    isIntroduced: hadHonours,
  };
}
