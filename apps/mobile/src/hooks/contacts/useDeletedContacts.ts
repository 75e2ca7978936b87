import type { Contact } from '@cardhaul/domain';
import { compareDesc } from 'date-fns/compareDesc';
import { useMemo } from 'react';
import { useWorkspaceValue } from '../useWorkspace';

export type DeletedContact = Contact & { deleted_at: string };

const isRestorable = (contact: Contact): contact is DeletedContact =>
  contact.status === 'deleted' && contact.deleted_at !== null;

/** The contacts that can still be restored, the last deleted first. */
export function useDeletedContacts(): DeletedContact[] {
  const gone = useWorkspaceValue(({ records }) => records.tombstones('contacts'));
  return useMemo(
    () =>
      gone
        .filter(isRestorable)
        .sort((first, second) => compareDesc(first.deleted_at, second.deleted_at)),
    [gone],
  );
}
