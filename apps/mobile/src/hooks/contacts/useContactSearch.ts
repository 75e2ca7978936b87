import type { Contact } from '@cardhaul/domain';
import { useEffect, useMemo, useState } from 'react';
import { NO_FILTER, filterContacts, type ContactFilter } from '../../lib/search/contactFilter';
import { ContactIndex } from '../../lib/search/ContactIndex';
import { createContactSorter, type ContactOrder } from '../../lib/search/contactOrder';
import { createSearch } from '../../lib/search/contactSearch';
import { matchHint } from '../../lib/search/matchHint';
import { useRecords } from '../useRecords';

type Options = { filter?: ContactFilter; order?: ContactOrder };

/** While `isIndexing`, just after a large directory opens, a search may not have every match yet. */
export function useContactSearch(
  query: string,
  { filter = NO_FILTER, order = 'recent' }: Options = {},
) {
  const everyone = useRecords('contacts');
  const progress = useIndexProgress();

  const sort = useMemo(() => createContactSorter(order), [order]);
  const sorted = useMemo(() => sort(everyone), [sort, everyone]);
  const listed = useMemo(() => filterContacts(sorted, filter), [sorted, filter]);
  const search = useMemo(() => createSearch(progress.index.lookUp(listed)), [progress, listed]);
  const contacts = useMemo(() => (query.trim() ? search(query) : listed), [search, listed, query]);
  const hintFor = (contact: Contact) =>
    matchHint(contact, progress.index.tagsAndNotesOf(contact), query);

  return { contacts, hintFor, isIndexing: !progress.isComplete };
}

/** Indexes between frames, so that neither the list nor the keyboard waits for it. */
function useIndexProgress() {
  const contacts = useRecords('contacts');
  const notes = useRecords('notes');
  const tags = useRecords('tags');
  const [progress, setProgress] = useState(() => ({
    index: new ContactIndex(),
    isComplete: false,
  }));
  const { index } = progress;

  useEffect(() => {
    index.update({ contacts, notes, tags });
    let timer = setTimeout(function work() {
      index.step();
      if (index.isComplete) setProgress({ index, isComplete: true });
      else timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [index, contacts, notes, tags]);

  return progress;
}
