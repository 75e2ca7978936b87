import { hasHangul } from '../scripts';
import { EAST_ASIAN_SURNAMES, JAPANESE_SURNAME_ENDINGS } from '../words/eastAsianSurnames';
import type { PersonName } from './personName';

const COURTESY =
  / ?(?:(?:[工理医農]学)?博士|硕士|碩士|先生|女士|小姐|様|(?:(?:공|이|의|법|문|경영)학)?박사|님)$/;
/** A given name for use abroad, printed beside the real one. */
const WESTERN_NAME = / ?\(?[A-Z][a-z]{2,}\)?$|^[A-Z][a-z]{2,} ?/;
const NAME_SHAPES = [
  /^\p{sc=Hangul}{2,4}$/u,
  /^\p{sc=Han}{2,6}$/u,
  /^\p{sc=Han}{1,3}[\p{sc=Hiragana}\p{sc=Katakana}]{2,4}\p{sc=Han}?$/u,
];

const isSurname = (text: string) =>
  EAST_ASIAN_SURNAMES.has(text) ||
  (text.length === 2 && JAPANESE_SURNAME_ENDINGS.has(text.charAt(1)));

/** One printed space decides. Widely spaced characters, or none spaced, leave it to the lists. */
function surnameLength(groups: string[]): number {
  const [firstGroup = ''] = groups;
  if (groups.length === 2 && firstGroup.length <= 3) return firstGroup.length;
  const name = groups.join('');
  const known = [3, 2, 1].find(
    (length) => length < name.length && isSurname(name.slice(0, length)),
  );
  if (name.length >= 4 && !hasHangul(name)) return Math.max(known ?? 2, 2);
  return known ?? 1;
}

/** Chinese, Japanese and Korean names: the family name comes first. */
export function parseEastAsianName(text: string): PersonName | undefined {
  const groups = text.replace(WESTERN_NAME, '').replace(COURTESY, '').split(' ');
  const name = groups.join('');
  if (!NAME_SHAPES.some((shape) => shape.test(name))) return undefined;

  const last = name.slice(0, surnameLength(groups));
  return {
    first: name.slice(last.length),
    last,
    words: [...name],
    hasKnownGivenName: false,
    hasKnownFamilyName: isSurname(last),
    isIntroduced: COURTESY.test(text),
  };
}
