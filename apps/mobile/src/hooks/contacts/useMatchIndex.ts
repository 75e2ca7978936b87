import { buildMatchIndex, type Contact, type MatchIndex } from '@cardhaul/domain';
import { useRecords } from '../useRecords';

// The pile and Review are open together, so they share one index for each state of the directory.
const indexes = new WeakMap<readonly Contact[], MatchIndex<Contact>>();

function indexOf(contacts: readonly Contact[]) {
  const index = indexes.get(contacts) ?? buildMatchIndex(contacts);
  indexes.set(contacts, index);
  return index;
}

/** The directory, ready to be searched for duplicates with no connection. */
export const useMatchIndex = () => indexOf(useRecords('contacts'));
