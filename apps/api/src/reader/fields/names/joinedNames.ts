// A name is not always found as one line.
import { hasBusinessWord, hasJobWord, isPlace } from '../kinds';
import { above, after, areAligned, areOneSize, below } from '../layout';
import { joinPhrases, type Phrase } from '../phrase';
import { hasEastAsian, shareScript } from '../scripts';
import { isGivenName } from '../words/dictionary';
import { FAMILY_NAMES } from '../words/familyNames';
import { NAME_PARTICLES } from '../words/people';
import { parseName } from './parseName';

/** In heights of the print. The characters of an East Asian name can stand far apart. */
const WORD_REACH = 2;
const CHARACTER_REACH = 5;
const MOST_PIECES = 5;

/** The words of a name that were found one by one along a row. */
export function acrossRow(phrase: Phrase, phrases: Phrase[]): Phrase[] {
  const next = after(phrase, phrases, hasEastAsian(phrase.text) ? CHARACTER_REACH : WORD_REACH);
  if (!next || !areOneSize(phrase, next)) return [];
  const joined = joinPhrases(phrase, next);
  return joined.words.length > MOST_PIECES ? [] : [joined, ...acrossRow(joined, phrases)];
}

/** Under a badge's large nickname stands the whole name, not only the rest of it. */
export function isNicknameOf(nickname: Phrase, { text }: Phrase): boolean {
  const name = parseName(text);
  if (!name?.last || nickname.words.length > 1) return false;
  const [first = ''] = name.words;
  const startsAfresh =
    isGivenName(first) && !FAMILY_NAMES.isIn([first]) && !NAME_PARTICLES.has(first);
  return startsAfresh || nickname.words.includes(first);
}

/** A given name set above the family name: both large, or on a badge the given name larger. */
export function overTwoLines(upper: Phrase, phrases: Phrase[], isBadge: boolean): Phrase[] {
  const lower = below(upper, phrases);
  if (!lower || !areAligned(upper, lower) || upper.words.length > 2) return [];
  if (hasEastAsian(upper.text) || isPlace(lower) || isNicknameOf(upper, lower)) return [];
  const areGivenNames =
    upper.words.length === 1 || (upper.words.every(isGivenName) && !FAMILY_NAMES.ends(upper.words));
  const fits = areOneSize(upper, lower) ? lower.size > 1.1 : isBadge && upper.size > lower.size;
  return areGivenNames && fits ? [joinPhrases(upper, lower)] : [];
}

/** The same name in the card's other script, directly above or below it. */
export function transcriptionOf(name: Phrase, phrases: Phrase[]): Phrase | undefined {
  const isName = (other: Phrase) =>
    !hasJobWord(other) && !hasBusinessWord(other) && Boolean(parseName(other.text)?.last);
  return [below(name, phrases), above(name, phrases)].find(
    (other) => other && !shareScript(other.text, name.text) && isName(other),
  );
}
