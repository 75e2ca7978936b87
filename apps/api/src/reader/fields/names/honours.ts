import { wordsOf } from '@cardhaul/domain';
import { isAllCapitals } from '../scripts';
import { LEGAL_FORMS } from '../words/companies';
import { DEGREES, HONORIFICS } from '../words/people';

/** Nicknames, pronouns and the "(Hons)" of a degree; and a class year such as '09. */
const ASIDES = /\([^)]*\)?|["“][^"”]*["”]|'\d\d\b|\b(?:she|he|they) ?\/ ?(?:her|him|them)\S*/gi;

/** "Eng./ Omar Said", as cards from Egypt print it. */
const SLASH_AFTER_HONORIFIC = /(?<=^\p{L}{2,4}\.?) ?\//u;

/** "C.A." is someone's initials, though "CA" is an honorific. */
const isHonorific = (word: string) =>
  !/^(?:\p{Lu}\.)+$/u.test(word) && HONORIFICS.covers(wordsOf(word));

/** Unlisted degrees are told by their capitals: "FRSA", "M.Ed.", "CEnv". */
const looksLikeDegree = (word: string) =>
  DEGREES.has(word) ||
  HONORIFICS.has(word) ||
  (/^\p{Lu}\p{Ll}{0,3}\.?\p{Lu}/u.test(word) && !LEGAL_FORMS.has(word));

function countHonorifics(words: string[]): number {
  const lengths = words.map((_, index) => index).reverse();
  return (
    lengths.find((length) => isHonorific(words.slice(0, length).join(' ').replace(/\. /g, '.'))) ??
    0
  );
}

/** A family name such as Ma or Ba is no degree: that would have two capitals, unlike the name. */
function isUnpunctuatedDegree(word: string, name: string): boolean {
  const isDistinct =
    word.length > 2 || /^[JS]r/.test(word) || isAllCapitals(word) !== isAllCapitals(name);
  return (
    (DEGREES.has(word) && isDistinct) || /^\p{Lu}{3,}\p{Ll}+$|^(?:\p{Lu}\p{Ll}?\.){3}/u.test(word)
  );
}

/** The words of a name without what is printed around it, and any name that follows a comma. */
export function withoutHonours(text: string) {
  const [printed = [], following = []] = text
    .replace(ASIDES, ' ')
    .replace(SLASH_AFTER_HONORIFIC, ' ')
    .split(',')
    .map((part) => part.split(' ').filter(Boolean));

  const named = printed.slice(countHonorifics(printed));
  const degreeAt = named.findIndex(
    (word, index) => index > 1 && isUnpunctuatedDegree(word, named.slice(0, index).join('')),
  );
  const words = degreeAt > 0 ? named.slice(0, degreeAt) : named;
  const [next = ''] = following;
  const endsInDegrees = words.length > 1 && looksLikeDegree(next);
  return {
    words,
    afterComma: endsInDegrees || degreeAt > 0 ? [] : following,
    hadHonours:
      words.length < printed.length ||
      (endsInDegrees && DEGREES.begins(wordsOf(following.join(' ')))),
  };
}
