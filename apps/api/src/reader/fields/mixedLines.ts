// Divides a line that holds several fields, such as "Ann Lee | Buyer" or "CEO, Acme Ltd".
import {
  hasBusinessWord,
  hasJobWord,
  hasLegalForm,
  isDepartment,
  isFieldOfWork,
  isOnlyDegrees,
  isPlace,
  isTitle,
} from './kinds';
import { isInitial } from './names/nameOrder';
import { parseName } from './names/parseName';
import { slicePhrase, stretchOf, trimPhrase, type Phrase } from './phrase';
import { EAST_ASIAN_CHARACTER, hasDigit, hasEastAsian } from './scripts';
import { LEGAL_FORMS, ORGANISATION_WORDS } from './words/companies';
import { isEnglishWord, isGivenName } from './words/dictionary';
import { FAMILY_NAMES } from './words/familyNames';
import { IDENTIFIER_LABELS } from './words/labels';
import { HONORIFICS } from './words/people';
import { LINKING_WORDS } from './words/prose';
import { JOB_QUALIFIERS, JOB_WORDS } from './words/titles';

type Divider = { gap: RegExp; divides: (first: Phrase, second: Phrase) => boolean };

const isAboutWork = (phrase: Phrase) => isTitle(phrase) || isFieldOfWork(phrase);

const isCompany = (phrase: Phrase) =>
  (hasLegalForm(phrase) || ORGANISATION_WORDS.isIn(phrase.words)) &&
  !hasJobWord(phrase) &&
  !LEGAL_FORMS.covers(phrase.words) &&
  JOB_QUALIFIERS.removeFrom(ORGANISATION_WORDS.removeFrom(phrase.words)).length > 0;

function isPerson(phrase: Phrase): boolean {
  const name = parseName(phrase.text);
  if (!name || hasJobWord(phrase) || hasBusinessWord(phrase) || isDepartment(phrase)) return false;
  if (hasEastAsian(phrase.text)) return name.hasKnownFamilyName;
  const isOrdinaryWord = (word: string) => isEnglishWord(word) && !isGivenName(word);
  return name.last !== '' && !JOB_QUALIFIERS.isIn(name.words) && !name.words.every(isOrdinaryWord);
}

function isKnownPerson(phrase: Phrase): boolean {
  const name = parseName(phrase.text);
  if (!name || !isPerson(phrase)) return false;
  const known = [name.hasKnownGivenName || isInitial(name.first), name.hasKnownFamilyName];
  return isEnglishWord(name.last) ? known.every(Boolean) : known.some(Boolean);
}

/**
 * With only a space between them, both must be unmistakable. A name before "Professor" is left
 * alone: it is the name of an endowed chair.
 */
function areNameAndTitle(first: Phrase, second: Phrase): boolean {
  if (JOB_WORDS.covers(first.words)) {
    return (
      !HONORIFICS.covers(first.words) &&
      !isGivenName(first.text) &&
      !LINKING_WORDS.begins(second.words) &&
      isKnownPerson(second) &&
      !isPlace(second)
    );
  }
  const beginsTitle = JOB_WORDS.begins(second.words) || JOB_QUALIFIERS.begins(second.words);
  return (
    beginsTitle &&
    isTitle(second) &&
    !HONORIFICS.isIn(second.words) &&
    !FAMILY_NAMES.covers(second.words) &&
    isKnownPerson(first)
  );
}

function holdDifferentFields(first: Phrase, second: Phrase): boolean {
  return (
    (isTitle(second) && isPerson(first)) ||
    (isFieldOfWork(second) && !hasLegalForm(second) && isKnownPerson(first)) ||
    (isTitle(first) && (isKnownPerson(second) || isCompany(second))) ||
    (hasLegalForm(first) && !hasDigit(first.text) && hasDigit(second.text)) ||
    (hasDigit(first.text) && IDENTIFIER_LABELS.begins(second.words))
  );
}

/** East Asian cards put department, title and name on one line with only spaces between. */
function holdDifferentEastAsianFields(first: Phrase, second: Phrase): boolean {
  const endsCompany = isCompany(first) && !hasLegalForm(second);
  return (
    (JOB_WORDS.ends(first.words) &&
      [isPerson, isOnlyDegrees, isCompany].some((isKind) => isKind(second))) ||
    (isPerson(first) && (isTitle(second) || isDepartment(second))) ||
    (isDepartment(first) && !isTitle(first) && isTitle(second)) ||
    (endsCompany && (isTitle(second) || isDepartment(second)))
  );
}

/** The same name, title or company in two scripts. */
function areTranslations(first: Phrase, second: Phrase): boolean {
  return (
    hasEastAsian(first.text) !== hasEastAsian(second.text) &&
    [isPerson, isTitle, isCompany].some((isKind) => isKind(first) && isKind(second))
  );
}

const EAST_ASIAN = EAST_ASIAN_CHARACTER.source;

const DIVIDERS: Divider[] = [
  {
    gap: / [|•·] ?|[|•·] /g,
    divides: (first, second) =>
      isAboutWork(first) !== isAboutWork(second) || hasDigit(first.text + second.text),
  },
  { gap: / (?:trading as|t\/a|d\/?b\/?a) /gi, divides: hasLegalForm },
  { gap: / (?:at|@) (?!law|large)/gi, divides: isAboutWork },
  { gap: /[,:|/•·–—]| -|- | ?(?=\([^)]+\)$)| (?=\d)/g, divides: holdDifferentFields },
  {
    gap: new RegExp(`(?<=${EAST_ASIAN})[ /|]+(?=${EAST_ASIAN})`, 'gu'),
    divides: holdDifferentEastAsianFields,
  },
  {
    gap: new RegExp(
      `(?<=${EAST_ASIAN})[ /|]*(?=[A-Z(])|(?<=[A-Za-z.])[ /|]*(?=${EAST_ASIAN})`,
      'gu',
    ),
    divides: (first, second) =>
      areTranslations(first, second) || holdDifferentFields(first, second),
  },
  { gap: /(?<=[\p{sc=Latin}.]) (?=\p{Lu})/gu, divides: areNameAndTitle },
  {
    gap: new RegExp(`(?<=^${EAST_ASIAN}{2,6})(?=${EAST_ASIAN}{2})`, 'gu'),
    divides: areNameAndTitle,
  },
];

export function splitMixedLine(phrase: Phrase): Phrase[] {
  for (const { gap, divides } of DIVIDERS) {
    for (const { start, end } of [...phrase.text.matchAll(gap)].map(stretchOf)) {
      const first = trimPhrase(slicePhrase(phrase, 0, start));
      const second = trimPhrase(slicePhrase(phrase, end));
      if (divides(first, second)) return [first, second].flatMap(splitMixedLine);
    }
  }
  return phrase.words.length > 0 ? [trimPhrase(phrase)] : [];
}
