import { useMemo } from 'react';
import { useRecords } from '../useRecords';

/** Gives a function that says how many contacts use the tag, event or custom field with an id. */
export function useContactCount(): (id: string) => number {
  const contacts = useRecords('contacts');
  return useMemo(() => {
    const counts = new Map<string | null, number>();
    const countOf = (id: string | null) => counts.get(id) ?? 0;
    for (const { event_id, tag_ids, custom_values } of contacts) {
      const ids = [event_id, ...tag_ids, ...custom_values.map((value) => value.field_id)];
      for (const id of ids) counts.set(id, countOf(id) + 1);
    }
    return countOf;
  }, [contacts]);
}
