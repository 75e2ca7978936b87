import { useMemo } from 'react';
import { useRecords } from '../useRecords';

/** A contact's notes, newest first, and its open tasks. */
export function useContactActivity(contactId: string) {
  const allNotes = useRecords('notes');
  const allTasks = useRecords('tasks');
  return useMemo(
    () => ({
      notes: allNotes
        .filter((note) => note.contact_id === contactId)
        .sort((a, b) => b.created_at.localeCompare(a.created_at)),
      openTasks: allTasks.filter((task) => task.contact_id === contactId && task.status === 'open'),
    }),
    [allNotes, allTasks, contactId],
  );
}
