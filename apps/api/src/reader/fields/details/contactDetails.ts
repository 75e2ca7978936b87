import type { ReadFields } from '@cardhaul/domain';
import { piecesAround, slicePhrase, type Phrase, type Stretch } from '../phrase';
import { splitWords } from '../wordList';
import { CONTACT_LABELS } from '../words/labels';
import { domainOf, findEmails, joinWrappedEmail } from './emails';
import { findPhones, toReadPhones } from './phones';
import { likelyRegions } from './regions';
import { findWebsites, hostOf } from './websites';

export type ContactDetails = Pick<ReadFields, 'emails' | 'phones' | 'websites'>;

/** Collects what `find` finds in each phrase, and what is left of the phrases around it. */
function takeOut<Found extends Stretch>(phrases: Phrase[], find: (phrase: Phrase) => Found[]) {
  const searched = phrases.map((phrase) => ({ phrase, found: find(phrase) }));
  return {
    found: searched.flatMap(({ found }) => found),
    foundIn: searched.filter(({ found }) => found.length > 0).map(({ phrase }) => phrase),
    rest: searched.flatMap(({ phrase, found }) =>
      found.length > 0 ? piecesAround({ ...phrase, isRemnant: true }, found) : [phrase],
    ),
  };
}

/** "12 High Street, Tel:" has lost its number, and now loses the label. */
function withoutClosingLabel(phrase: Phrase): Phrase {
  if (!phrase.isRemnant) return phrase;
  const label = [...phrase.text.matchAll(/\p{L}+/gu)].find(({ index }) =>
    CONTACT_LABELS.covers(splitWords(phrase.text.slice(index))),
  );
  return label ? slicePhrase(phrase, 0, label.index) : phrase;
}

/** Emails, websites and phones are told by their shape, so they are read first. */
export function readContactDetails(phrases: Phrase[], deviceRegion?: string) {
  const emails = takeOut(joinWrappedEmail(phrases), (phrase) => findEmails(phrase, phrases));
  const emailDomains = emails.found.map(({ value }) => domainOf(value));
  const websites = takeOut(emails.rest, (phrase) => findWebsites(phrase, phrases));
  const domains = [...emailDomains, ...websites.found.map(({ value }) => hostOf(value))];
  const regions = likelyRegions(phrases, domains, deviceRegion);
  const phones = takeOut(websites.rest, (phrase) => findPhones(phrase, websites.rest, regions));

  const details: ContactDetails = {
    emails: emails.found,
    phones: toReadPhones(phones.found, regions),
    websites: websites.found,
  };
  return {
    details,
    regions,
    phoneLines: phones.foundIn,
    rest: phones.rest.map(withoutClosingLabel),
  };
}
