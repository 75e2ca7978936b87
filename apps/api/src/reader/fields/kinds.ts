// What a phrase's own words say it is, before its size and neighbours are weighed.
import type { Phrase } from './phrase';
import { hasEastAsian } from './scripts';
import {
  CLOSING_LEGAL_FORMS,
  LEGAL_FORMS,
  OPENING_LEGAL_FORM,
  ORGANISATION_ENDINGS,
  ORGANISATION_WORDS,
  TRADE_WORDS,
} from './words/companies';
import { CONTACT_LABELS, IDENTIFIER_LABELS, SOCIAL_NETWORKS } from './words/labels';
import { DEGREES, HONORIFICS } from './words/people';
import { COUNTRIES, PLACES, STATE_CODES } from './words/places';
import { LINKING_WORDS, SLOGAN_WORDS, WATERMARKS, WEEKDAYS } from './words/prose';
import { DEPARTMENT_ENDINGS, DEPARTMENT_WORDS, JOB_QUALIFIERS, JOB_WORDS } from './words/titles';

export const hasLegalForm = ({ text, words }: Phrase) =>
  LEGAL_FORMS.isIn(words) ||
  OPENING_LEGAL_FORM.test(text) ||
  (CLOSING_LEGAL_FORMS.ends(words.slice(1)) && !/\d| \p{Ll}+$/u.test(text));

export const hasJobWord = ({ words }: Phrase) => JOB_WORDS.isIn(words);

export const isTitle = (phrase: Phrase) => hasJobWord(phrase) && !hasLegalForm(phrase);

export const namesOrganisation = ({ words }: Phrase) =>
  ORGANISATION_WORDS.isIn(words) || (words.length > 2 && ORGANISATION_ENDINGS.ends(words));

export const hasBusinessWord = (phrase: Phrase) =>
  namesOrganisation(phrase) || TRADE_WORDS.isIn(phrase.words);

const GENERIC_WORDS = [
  LEGAL_FORMS,
  ORGANISATION_WORDS,
  TRADE_WORDS,
  JOB_QUALIFIERS,
  CLOSING_LEGAL_FORMS,
  LINKING_WORDS,
  COUNTRIES,
];

/** "Engineering Services Ltd" says what a company is, but not which. */
export const isGeneric = ({ words }: Phrase) =>
  GENERIC_WORDS.reduce((rest, list) => list.removeFrom(rest), words).length === 0;

export const isDepartment = ({ words }: Phrase) =>
  DEPARTMENT_WORDS.isIn(words) || (words.length > 2 && DEPARTMENT_ENDINGS.ends(words));

/** Nothing but words such as "Sales and Marketing". */
export const isFieldOfWork = ({ words }: Phrase) =>
  JOB_QUALIFIERS.isIn(words) &&
  LINKING_WORDS.removeFrom(JOB_QUALIFIERS.removeFrom(words)).length === 0;

/** "Lyon", "Springfield, IL" or "Konya / Türkiye". */
export function isPlace({ text, words }: Phrase): boolean {
  const [, town = '', region = ''] = /^(\D{3,24}?) ?[,/-] ?([^,/-]+)$/.exec(text) ?? [];
  // MD is a doctor as well as a state, and SA a company.
  const isAmbiguous = DEGREES.has(region) || CLOSING_LEGAL_FORMS.has(region);
  const endsInState = STATE_CODES.has(region) && (!isAmbiguous || PLACES.has(town));
  return PLACES.covers(words) || endsInState || PLACES.has(region);
}

export const isSlogan = ({ text, words }: Phrase) =>
  (words.length > 1 && SLOGAN_WORDS.isIn(words)) ||
  (words.length > 2 && /^["“]/.test(text)) ||
  /[!?]$/.test(text);

/** Running text, where a name or title would have capitals. */
export function isSentence({ text }: Phrase): boolean {
  const lowerCaseWords = text.match(/(?<=^| )\p{Ll}{3,}/gu) ?? [];
  return lowerCaseWords.filter((word) => !LINKING_WORDS.has(word)).length >= 2;
}

export const isList = ({ text }: Phrase) => text.split(/[,•·|*、]| [-/] /).length > 2;

export const isOnlyDegrees = ({ words }: Phrase) =>
  DEGREES.covers(words) || HONORIFICS.covers(words);

/** The length in words, counting two East Asian characters as one. */
export const lengthInWords = ({ text, words }: Phrase) =>
  hasEastAsian(text) ? words.length / 2 : words.length;

/** "@acme", "/acme", "#acme" or "acme_tools", perhaps after an icon that was read as letters. */
const HANDLE = /^(?:\S{1,2} )?(?:@|\/\p{Ll}|#\p{L}{3}|[a-z]+_\w+$)/u;

/** Tax numbers, opening hours, handles, stray labels and watermarks belong in no field. */
export function isSmallPrint({ text, words }: Phrase): boolean {
  return (
    (IDENTIFIER_LABELS.begins(words) && /\d{3}/.test(text)) ||
    (WEEKDAYS.isIn(words) && /\d ?(?:[ap]\.?m|h|uhr)\b|\d[:.h]\d\d/i.test(text)) ||
    HANDLE.test(text) ||
    (SOCIAL_NETWORKS.isIn(words) && /[:/@]/.test(text)) ||
    CONTACT_LABELS.has(text) ||
    WATERMARKS.isIn(words)
  );
}

/** Whether the second line can only be the rest of the first: "Head of" above "Design". */
export const runsOn = (upper: Phrase, lower: Phrase) =>
  /[&,]$/.test(upper.text) ||
  lower.text.startsWith('&') ||
  LINKING_WORDS.has(/ (\p{L}{2,})$/u.exec(upper.text)?.[1] ?? '') ||
  LINKING_WORDS.has(/^(?:\p{Ll}+|OF|AND|FOR)(?= )/u.exec(lower.text)?.[0] ?? '');
