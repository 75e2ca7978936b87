import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { Api } from '../lib/api';
import type { Shelf } from './teamStorage';

const publicPageShape = z.object({ link: z.string() });

/** Single records that change only online, but must open offline. A name is both key and path. */
const SAVED_QUERY_SHAPES = {
  card: publicPageShape,
  booth: publicPageShape,
  plan: z.object({ card_reads: z.object({}) }),
};

export type SavedQueryName = keyof typeof SAVED_QUERY_SHAPES;

export const SAVED_QUERIES = Object.keys(SAVED_QUERY_SHAPES);

/** Offline, a call fails and says so instead of pausing. The workspace decides when to ask again. */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Asking during a fetch only joins it, and that one may have set off before the latest change. */
export async function fetchAfresh(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  if (queryClient.isFetching({ queryKey })) await queryClient.query({ queryKey });
  await queryClient.query({ queryKey });
}

/** Calls back with the first part of a query's key whenever it gets data. Returns the way to stop. */
export function onQueryData(queryClient: QueryClient, listener: (name: string) => void) {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    listener(String((event.query.queryKey as QueryKey)[0]));
  });
}

/** Restores the saved queries and stores each new answer. Returns the way to stop. */
export async function keepSavedQueries(queryClient: QueryClient, api: Api, shelf: Shelf<unknown>) {
  const saved = await shelf.readAll();
  for (const [name, shape] of Object.entries(SAVED_QUERY_SHAPES)) {
    queryClient.setQueryDefaults([name], {
      queryFn: () => api.request('GET', `/${name}`, { shape }),
    });
    queryClient.setQueryData([name], saved.get(name));
  }
  return onQueryData(queryClient, (name) => {
    if (!SAVED_QUERIES.includes(name)) return;
    // The server has the same, so a copy that cannot be stored is no loss.
    void Promise.allSettled([shelf.write(name, queryClient.getQueryData([name]))]);
  });
}
