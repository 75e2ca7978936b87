import { contactLabel, foldText, type Contact } from '@cardhaul/domain';
import { formatNearbyDay } from '../dates';
import { listChanges } from './listChanges';

export type ContactOrder = 'recent' | 'name';

type Keyed = { contact: Contact; key: string };
type Compare = (a: Keyed, b: Keyed) => number;

// Plain keys, as Hermes takes each `localeCompare` to the platform. The id settles ties.
const ORDERS: Record<ContactOrder, { keyOf: (contact: Contact) => string; compare: Compare }> = {
  recent: {
    keyOf: (contact) => contact.created_at + contact.id,
    compare: (a, b) => (a.key > b.key ? -1 : 1),
  },
  name: {
    keyOf: (contact) => `${foldText(contactLabel(contact))}\n${contact.id}`,
    compare: (a, b) => (a.key < b.key ? -1 : 1),
  },
};

/** The heading that a contact is listed under: its day, or its first letter. */
export function sectionOf(contact: Contact, order: ContactOrder, now: Date): string {
  if (order === 'recent') return formatNearbyDay(contact.created_at, now);
  const letter = foldText(contactLabel(contact)).charAt(0);
  const hasCapital = letter.toUpperCase() !== letter;
  return hasCapital ? letter.toUpperCase() : '#';
}

/** A sorter that remembers its last list, and sorts only the contacts that have changed since. */
export function createContactSorter(order: ContactOrder) {
  const { keyOf, compare } = ORDERS[order];
  let known: readonly Contact[] = [];
  let sorted: Keyed[] = [];

  return (contacts: readonly Contact[]): Contact[] => {
    const { added, removed } = listChanges(known, contacts);
    const gone = new Set(removed);
    const kept = sorted.filter(({ contact }) => !gone.has(contact));
    const fresh = added.map((contact) => ({ contact, key: keyOf(contact) })).sort(compare);
    known = contacts;
    sorted = mergeSorted(kept, fresh, compare);
    return sorted.map(({ contact }) => contact);
  };
}

function mergeSorted(first: Keyed[], second: Keyed[], compare: Compare): Keyed[] {
  const merged: Keyed[] = [];
  let taken = 0;
  for (const item of first) {
    for (let next = second[taken]; next && compare(next, item) < 0; next = second[taken]) {
      merged.push(next);
      taken += 1;
    }
    merged.push(item);
  }
  return merged.concat(second.slice(taken));
}
