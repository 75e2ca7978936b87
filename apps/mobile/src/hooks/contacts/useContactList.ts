import { useMemo, useState } from 'react';
import { NO_FILTER, isFiltering } from '../../lib/search/contactFilter';
import type { ContactOrder } from '../../lib/search/contactOrder';
import { useContactSearch } from './useContactSearch';
import { useRecord } from '../useRecord';
import { useRecords } from '../useRecords';
import { useTeamSetting } from '../useTeamSetting';

/** The Contacts tab's search, filter and order, and the contacts that they leave. */
export function useContactList() {
  const [query, setQuery] = useState('');
  const [chosen, setFilter] = useState(NO_FILTER);
  const [storedOrder, setOrder] = useTeamSetting('contactOrder');
  const order: ContactOrder = storedOrder === 'name' ? 'name' : 'recent';

  // A tag or event that is deleted meanwhile stops filtering; a merged tag gives way to its survivor.
  const tagId = useRecord('tags', chosen.tagId)?.id ?? null;
  const eventId = useRecord('events', chosen.eventId)?.id ?? null;
  const { ownerId } = chosen;
  const filter = useMemo(() => ({ tagId, eventId, ownerId }), [tagId, eventId, ownerId]);

  return {
    ...useContactSearch(query, { filter, order }),
    total: useRecords('contacts').length,
    isSearching: query.trim() !== '',
    isFiltering: isFiltering(filter),
    query,
    setQuery,
    filter,
    setFilter,
    order,
    setOrder,
    showAll: () => {
      setQuery('');
      setFilter(NO_FILTER);
    },
  };
}

export type ContactListState = ReturnType<typeof useContactList>;
