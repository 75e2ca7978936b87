import { formatPhone, phoneDigits, tidyLine, type Contact } from '@cardhaul/domain';
import { headingText } from './contactText';
import { parseQuery, searchable, type SearchTerm } from './searchTerms';

const LETTERS_BEFORE_MATCH = 16;

/**
 * Why a contact matches, when its row would not show it: the phone number, or the email address
 * or one of `otherTexts` (its tags and notes) from just before the word.
 */
export function matchHint(contact: Contact, otherTexts: string[], query: string): string | null {
  const shown = headingText(contact) + searchable(` ${contact.job_title ?? ''}`);
  const term = parseQuery(query).find(({ words }) => !words.every((word) => shown.includes(word)));
  if (!term) return null;
  return matchingPhone(contact, term) ?? matchingExcerpt([...contact.emails, ...otherTexts], term);
}

function matchingPhone(contact: Contact, { digits }: SearchTerm): string | null {
  const phone = digits && contact.phones.find(({ number }) => phoneDigits(number).includes(digits));
  return phone ? formatPhone(phone.number) : null;
}

function matchingExcerpt(texts: string[], { words: [word = ''] }: SearchTerm): string | null {
  const text = texts.map(tidyLine).find((line) => searchable(line).includes(word));
  if (!text) return null;
  const start = searchable(text).indexOf(word) - LETTERS_BEFORE_MATCH;
  return start > 0 ? `…${text.slice(start).replace(/^\S{0,12} /, '')}` : text;
}
