import {
  findMatches,
  isDuplicate,
  matchKeys,
  type Match,
  type MatchCandidate,
  type MatchKind,
} from './duplicates';
import { unique } from './lists';

/** Contacts by their match keys, so that a look-up compares a handful rather than the directory. */
export type MatchIndex<Saved> = Map<string, Saved[]>;

// Records are never changed in place, so a new index pays only for the contacts that are new.
const keysByContact = new WeakMap<MatchCandidate, string[]>();

function keysOf(contact: MatchCandidate): string[] {
  const keys = keysByContact.get(contact) ?? matchKeys(contact);
  keysByContact.set(contact, keys);
  return keys;
}

export function addToMatchIndex<Saved extends MatchCandidate>(
  index: MatchIndex<Saved>,
  contact: Saved,
): void {
  for (const key of keysOf(contact)) {
    const sharing = index.get(key);
    if (sharing) sharing.push(contact);
    else index.set(key, [contact]);
  }
}

export function buildMatchIndex<Saved extends MatchCandidate>(
  contacts: readonly Saved[],
): MatchIndex<Saved> {
  const index: MatchIndex<Saved> = new Map();
  for (const contact of contacts) addToMatchIndex(index, contact);
  return index;
}

export function findIndexedMatches<Saved extends MatchCandidate>(
  candidate: MatchCandidate,
  index: MatchIndex<Saved>,
): Match<Saved>[] {
  return findMatches(candidate, unique(keysOf(candidate).flatMap((key) => index.get(key) ?? [])));
}

export type DuplicatePair<Saved> = { first: Saved; second: Saved; kind: MatchKind };

/** Each pair that may be one person, once; `first` is the earlier in `contacts`. */
export function likelyDuplicates<Saved extends MatchCandidate>(
  contacts: readonly Saved[],
): DuplicatePair<Saved>[] {
  const earlier: MatchIndex<Saved> = new Map();
  const pairs: DuplicatePair<Saved>[] = [];
  for (const second of contacts) {
    for (const { contact, kind } of findIndexedMatches(second, earlier).filter(isDuplicate)) {
      pairs.push({ first: contact, second, kind });
    }
    addToMatchIndex(earlier, second);
  }
  return pairs;
}
