import { wordsOf } from '@cardhaul/domain';
import { isAllCapitals } from '../scripts';
import { STREET_WORDS } from '../words/addresses';
import { LEGAL_FORMS } from '../words/companies';
import { isGivenName } from '../words/dictionary';
import { DEGREES, HONORIFICS } from '../words/people';
import { JOB_WORDS } from '../words/titles';

/** Nicknames, pronouns and the "(Hons)" of a degree; and a class year such as '09. */
const ASIDES = /\([^)]*\)?|["“][^"”]*["”]|'\d\d\b|\b(?:she|he|they) ?\/ ?(?:her|him|them)\S*/gi;

/** "Eng./ Omar Said", as cards from Egypt print it. */
const SLASH_AFTER_HONORIFIC = /(?<=^\p{L}{2,4}\.?) ?\//u;

/** "C.A." is someone's initials, though "CA" is an honorific. */
function isHonorific(words: string[]): boolean {
  const text = words.join(' ');
  if (isAllCapitals(text) && wordsOf(text).every((word) => word.length === 1)) return false;
  return words.length === 1 ? HONORIFICS.covers(wordsOf(text)) : HONORIFICS.has(text);
}

/** "Insp." before a whole name is a rank or calling. "Wm. Lee" and "Biju. K. Nair" have none. */
function opensWithAbbreviation([first = '', second = '', third]: string[]): boolean {
  const isOtherWord =
    isGivenName(first.slice(0, -1)) || STREET_WORDS.has(first) || JOB_WORDS.has(first);
  return (
    /^\p{L}{3,5}\.$/u.test(first) &&
    !isOtherWord &&
    !/^\p{Lu}(?:\.|$)/u.test(second) &&
    Boolean(third)
  );
}

/** Unlisted degrees are told by their capitals and dots: "FRSA", "M.Ed.", "CEnv". */
const looksLikeDegree = (word: string) =>
  DEGREES.has(word) ||
  HONORIFICS.has(word) ||
  (/^\p{Lu}\p{Ll}{0,3}[.\p{Lu}]/u.test(word) && !LEGAL_FORMS.has(word));

/** How many words the opening honorific has. It leaves at least one for the name. */
function honorificLength(words: string[]): number {
  const lengths = [3, 2, 1].filter((length) => length < words.length);
  return lengths.find((length) => isHonorific(words.slice(0, length))) ?? 0;
}

function withoutHonorifics(words: string[]): string[] {
  const length = honorificLength(words);
  if (length > 0) return withoutHonorifics(words.slice(length));
  return opensWithAbbreviation(words) ? withoutHonorifics(words.slice(1)) : words;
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

  const named = withoutHonorifics(printed);
  const degreeAt = named.findIndex(
    (word, index) => index > 1 && isUnpunctuatedDegree(word, named.slice(0, index).join('')),
  );
  const words = degreeAt > 0 ? named.slice(0, degreeAt) : named;
  const [next = ''] = following;
  // A single word needs a plainer degree than "SMIT, JAN" and "Salem, MA" seem to have.
  const isPlainDegree = next.length > 2 && DEGREES.has(next);
  const endsInDegrees = words.length > 1 ? looksLikeDegree(next) : isPlainDegree;
  return {
    words,
    afterComma: endsInDegrees || degreeAt > 0 ? [] : following,
    hadHonours:
      honorificLength(printed) > 0 ||
      degreeAt > 0 ||
      (endsInDegrees && DEGREES.begins(wordsOf(following.join(' ')))),
  };
}
