import { likelyDuplicates } from '@cardhaul/domain';
import { useMemo } from 'react';
import { useRecords } from '../useRecords';

/** The pairs of contacts that may be one person. */
export function useLikelyDuplicates() {
  const contacts = useRecords('contacts');
  return useMemo(() => likelyDuplicates(contacts), [contacts]);
}
