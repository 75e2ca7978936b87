import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { SavedQueryName } from '../sync/queries';

/** The card, the booth or the plan: opens from the phone, and is fetched again when it changes. */
export function useSavedQuery<Data>(name: SavedQueryName) {
  const queryClient = useQueryClient();
  const query = useQuery<Data>({ queryKey: [name] });

  const setData = useCallback(
    (data: Data) => {
      // A fetch that set off before the write would bring the old record back.
      void queryClient.cancelQueries({ queryKey: [name] });
      queryClient.setQueryData([name], data);
    },
    [name, queryClient],
  );

  return { ...query, setData };
}
