import type { ContactDetails } from './details/contactDetails';
import { likelihoodOf } from './evidence';
import { hasJobWord, hasLegalForm } from './kinds';
import { above } from './layout';
import type { Phrase } from './phrase';
import { hasDigit, isAllCapitals } from './scripts';
import { BADGE_ROLES, EVENT_WORDS, SPONSOR_LABELS, VENUE_WORDS } from './words/badges';
import { TRADE_WORDS } from './words/companies';
import { MONTHS } from './words/prose';

const YEAR = /(?<!\d)20[1-4]\d(?!\d)/;
const NUMERIC_DATES =
  /\d ?[月월] ?\d+ ?[日일]|\d\.? ?[-~] ?\d\d?[./]\d\d?[./]20\d\d|20\d\d[./]\d\d?[./]\d/;

/** "BUYER" across a band is a role, but "Buyer" in ordinary print is a job. */
const isRole = (phrase: Phrase) =>
  BADGE_ROLES.covers(phrase.words) && (isAllCapitals(phrase.text) || !hasJobWord(phrase));

const isDate = ({ text, words }: Phrase) =>
  (MONTHS.isIn(words) && hasDigit(text)) || NUMERIC_DATES.test(text);
const isVenue = ({ text, words }: Phrase) => VENUE_WORDS.begins(words) && hasDigit(text);
const isSponsorLabel = ({ words }: Phrase) => SPONSOR_LABELS.isIn(words);

function isEventName(phrase: Phrase): boolean {
  if (hasLegalForm(phrase)) return false;
  const { text, words } = phrase;
  return (
    YEAR.test(text) || (EVENT_WORDS.isIn(words) && !hasJobWord(phrase) && !TRADE_WORDS.ends(words))
  );
}

export function looksLikeBadge(phrases: Phrase[], { emails, phones }: ContactDetails): boolean {
  const likelihood = likelihoodOf(-1.4, {
    role: [phrases.some(isRole), 3],
    eventName: [phrases.some(isEventName), 1.5],
    dates: [phrases.some(isDate), 1.5],
    sponsor: [phrases.some(isSponsorLabel), 1],
    email: [emails.length > 0, -3.2],
    phone: [phones.length > 0, -3.2],
  });
  return likelihood > 0.5;
}

/** What a badge prints about the event rather than its wearer. */
export function findEventPrint(phrases: Phrase[]): Phrase[] {
  // An event's name heads its dates, even when no word in it says so.
  const headings = phrases.filter(isDate).map((dates) => above(dates, phrases, 1.6));
  const kinds = [isRole, isDate, isVenue, isSponsorLabel, isEventName];
  return phrases.filter(
    (phrase) => headings.includes(phrase) || kinds.some((isKind) => isKind(phrase)),
  );
}

/** The wearer's details stand together: beyond the event's print lie ribbons and sponsors. */
export function aroundTheName(phrases: Phrase[], name: Phrase, ofEvent: Phrase[]): Phrase[] {
  const liesBetween = (phrase: Phrase) => (other: Phrase) =>
    other.side === name.side &&
    other.vertical === name.vertical &&
    other.top > Math.min(phrase.bottom, name.bottom) - other.height / 2 &&
    other.bottom < Math.max(phrase.top, name.top) + other.height / 2;
  return phrases.filter((phrase) => !ofEvent.some(liesBetween(phrase)));
}
