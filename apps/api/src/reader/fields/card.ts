import { domainOf, mailboxOf } from './details/emails';
import type { ContactDetails } from './details/contactDetails';
import { ownerOf } from './details/domains';
import { hostOf } from './details/websites';
import type { Phrase } from './phrase';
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
  addresses: Phrase[];
  /** What stands before the @ of each company address. It often spells the person. */
  mailboxes: string[];
  /** The same of each free address, which spells the business as often as the person. */
  freeMailboxes: string[];
  /** The squashed names in the card's own domains. They often spell the company. */
  brands: string[];
};

export function spellingsIn(details: ContactDetails) {
  const emails = details.emails.map(({ value }) => value);
  const freeEmails = emails.filter((email) => isFreeMail(domainOf(email)));
  const ownEmails = emails.filter((email) => !freeEmails.includes(email));
  const domains = [
    ...ownEmails.map(domainOf),
    ...details.websites.map(({ value }) => hostOf(value)),
  ];
  return {
    mailboxes: ownEmails.map(mailboxOf),
    freeMailboxes: freeEmails.map(mailboxOf),
    brands: domains
      .map((domain) => squash(ownerOf(domain)))
      .filter((brand) => brand !== '' && !SOCIAL_NETWORKS.has(brand)),
  };
}
