import { phoneDigits, type Contact, type Tag } from '@cardhaul/domain';
import { searchable } from './searchTerms';

const UMLAUTS = /[äöü]/gi;
const EAST_ASIAN_LETTER = /[\u3040-\ud7af]/;

/** The name and company, also as "Mueller" for Müller and "山田太郎" for 山田 太郎. */
export function headingText({ first_name, last_name, company }: Contact): string {
  const heading = `${first_name} ${last_name} ${company ?? ''}`;
  const spelledOut = heading.replace(UMLAUTS, '$&e');
  const spellings = [heading];
  if (spelledOut !== heading) spellings.push(spelledOut);
  if (EAST_ASIAN_LETTER.test(last_name)) spellings.push(last_name + first_name);
  return searchable(` ${spellings.join(' ')}`);
}

export const tagNamesOf = (contact: Contact, tags: ReadonlyMap<string, Tag>) =>
  contact.tag_ids.map((id) => tags.get(id)?.name ?? '');

export const detailsText = (contact: Contact, tags: ReadonlyMap<string, Tag>) =>
  searchable([contact.job_title, ...contact.emails, ...tagNamesOf(contact, tags)].join(' '));

export const phonesText = (contact: Contact) =>
  contact.phones.map(({ number }) => phoneDigits(number)).join(' ');
