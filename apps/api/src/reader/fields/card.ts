import { unique } from '@cardhaul/domain';
import { addressCandidates } from './address';
import { findEventPrint, looksLikeBadge } from './badge';
import type { ContactDetails } from './details/contactDetails';
import { ownerOf } from './details/domains';
import { domainOf, mailboxOf } from './details/emails';
import { hostOf } from './details/websites';
import { isConvincing, type Candidate } from './evidence';
import { isSmallPrint } from './kinds';
import { splitMixedLine } from './mixedLines';
import { without, type Phrase } from './phrase';
import { brandSpells } from './spelling';
import { squash } from './wordList';
import { isFreeMail } from './words/dictionary';
import { SOCIAL_NETWORKS } from './words/labels';

/** What the name, title and company are chosen from, and checked against. */
export type Card = {
  /** The print that no field has taken yet. */
  phrases: Phrase[];
  isBadge: boolean;
  /** What a badge says about its event. */
  eventPrint: Phrase[];
  phoneLines: Phrase[];
  addresses: Candidate[];
  /** What stands before the @ of each company address. It often spells the person. */
  mailboxes: string[];
  /** The same of each free address, which spells the business as often as the person. */
  freeMailboxes: string[];
  /** The squashed names in the card's own domains. They often spell the company. */
  brands: string[];
};

function spellingsIn(details: ContactDetails) {
  const emails = details.emails.map(({ value }) => value);
  const freeEmails = emails.filter((email) => isFreeMail(domainOf(email)));
  const ownEmails = emails.filter((email) => !freeEmails.includes(email));
  const hosts = details.websites.map(({ value }) => hostOf(value));
  return {
    mailboxes: ownEmails.map(mailboxOf),
    freeMailboxes: freeEmails.map(mailboxOf),
    brands: unique(
      [...ownEmails.map(domainOf), ...hosts].map((domain) => squash(ownerOf(domain))),
    ).filter((brand) => brand !== '' && !SOCIAL_NETWORKS.has(brand)),
  };
}

/** Sets apart a badge's event, the small print and the addresses from the rest of the print. */
export function sortPrint(print: Phrase[], details: ContactDetails, phoneLines: Phrase[]): Card {
  const spellings = spellingsIn(details);
  const isBadge = looksLikeBadge(print, details);
  const eventPrint = isBadge ? findEventPrint(print) : [];
  const phrases = eventPrint
    .reduce(without, print)
    .flatMap(splitMixedLine)
    .filter((phrase) => !isSmallPrint(phrase));

  // A company can be named like an address, and the town on a badge is none.
  const isBrand = ({ words }: Phrase) =>
    spellings.brands.some((brand) => brandSpells(brand, words));
  const addresses = isBadge ? [] : addressCandidates(phrases.filter((phrase) => !isBrand(phrase)));
  const addressed = addresses.filter(isConvincing).map(({ phrase }) => phrase);
  return {
    phrases: addressed.reduce(without, phrases),
    isBadge,
    eventPrint,
    phoneLines,
    addresses,
    ...spellings,
  };
}
