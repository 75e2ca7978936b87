import type { ContactDetails } from './details/contactDetails';
import { likelihoodOf } from './evidence';
import { hasJobWord, hasLegalForm } from './kinds';
import { above, after, below } from './layout';
import type { Phrase } from './phrase';
import { hasDigit } from './scripts';
import { BADGE_ROLES, EVENT_WORDS, SPONSOR_LABELS, VENUE_WORDS } from './words/badges';
import { LINKING_WORDS, MONTHS } from './words/prose';

const YEAR = /(?<!\d)20[1-4]\d(?!\d)/;
const NUMERIC_DATES =
  /\d ?[月월] ?\d+ ?[日일]|\d\.? ?[-~] ?\d\d?[./]\d\d?[./]20\d\d|20\d\d[./]\d\d?[./]\d/;

const isRole = ({ words }: Phrase) => BADGE_ROLES.covers(words);
const isDate = ({ text, words }: Phrase) =>
  (MONTHS.isIn(words) && hasDigit(text)) || NUMERIC_DATES.test(text);
const isVenue = ({ text, words }: Phrase) => VENUE_WORDS.begins(words) && hasDigit(text);
const isSponsorLabel = ({ words }: Phrase) => SPONSOR_LABELS.isIn(words);

const isEventName = (phrase: Phrase) =>
  YEAR.test(phrase.text) ||
  (EVENT_WORDS.isIn(phrase.words) && !hasLegalForm(phrase) && !hasJobWord(phrase));

export function looksLikeBadge(phrases: Phrase[], { emails, phones }: ContactDetails): boolean {
  const likelihood = likelihoodOf(-2, {
    role: [phrases.some(isRole), 3],
    eventWord: [phrases.some(({ words }) => EVENT_WORDS.isIn(words)), 1.5],
    year: [phrases.some(({ text }) => YEAR.test(text)), 2.1],
    dates: [phrases.some(isDate), 1.5],
    sponsor: [phrases.some(isSponsorLabel), 1.5],
    email: [emails.length > 0, -3],
    phone: [phones.length > 0, -3],
  });
  return likelihood > 0.5;
}

/** The sponsor's name follows a label that stands alone. */
function sponsorAfter(label: Phrase, phrases: Phrase[]): Phrase | undefined {
  const standsAlone = LINKING_WORDS.removeFrom(SPONSOR_LABELS.removeFrom(label.words)).length <= 1;
  return standsAlone && label.size < 1.1
    ? (after(label, phrases) ?? below(label, phrases))
    : undefined;
}

/** An event's name heads its dates, even when no word in it says so. */
function eventAbove(dates: Phrase, phrases: Phrase[]): Phrase | undefined {
  return EVENT_WORDS.ends(dates.words) ? undefined : above(dates, phrases, 1.6);
}

/** A badge's print without the event, its dates, the wearer's role and the sponsors. */
export function aboutTheWearer(phrases: Phrase[]): Phrase[] {
  const neighbours = [
    ...phrases.filter(isSponsorLabel).map((label) => sponsorAfter(label, phrases)),
    ...phrases.filter(isDate).map((dates) => eventAbove(dates, phrases)),
  ];
  const kinds = [isRole, isDate, isVenue, isSponsorLabel, isEventName];
  return phrases.filter(
    (phrase) => !neighbours.includes(phrase) && !kinds.some((is) => is(phrase)),
  );
}
