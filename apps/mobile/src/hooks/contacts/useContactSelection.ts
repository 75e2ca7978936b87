import type { Contact } from '@cardhaul/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';
import { useRecords } from '../useRecords';

/** Ticked contacts stay ticked through other searches. "All" means all of `listed`. */
export function useContactSelection(listed: Contact[]) {
  const everyone = useRecords('contacts');
  /** Null outside selecting. */
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = ids !== null;
  const contacts = useMemo(
    () => (ids ? everyone.filter(({ id }) => ids.has(id)) : []),
    [everyone, ids],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => backButton.remove();
    }, [isActive]),
  );

  function toggle({ id }: Contact) {
    const next = new Set(ids);
    if (!next.delete(id)) next.add(id);
    setIds(next);
  }

  return {
    isActive,
    ids,
    contacts,
    hasAll: isActive && listed.every(({ id }) => ids.has(id)),
    toggle,
    selectAll: () => setIds(new Set([...contacts, ...listed].map(({ id }) => id))),
    selectNone: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}

export type ContactSelection = ReturnType<typeof useContactSelection>;
