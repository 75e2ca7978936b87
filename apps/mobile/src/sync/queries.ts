import { QueryClient } from '@tanstack/react-query';
import type { Shelf } from './teamStorage';

export const SAVED_QUERIES = ['card', 'booth', 'plan'] as const;

/** A single record that is changed online but must open offline. Its name is its key and its path. */
export type SavedQueryName = (typeof SAVED_QUERIES)[number];

/** Offline, a call fails and says so instead of pausing. The workspace decides when to ask again. */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Restores the saved queries and stores each new answer. Returns the way to stop. */
export async function keepSavedQueries(queryClient: QueryClient, shelf: Shelf<unknown>) {
  for (const [name, data] of await shelf.readAll()) queryClient.setQueryData([name], data);
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [key] = event.query.queryKey as unknown[];
    const name = SAVED_QUERIES.find((saved) => saved === key);
    // The server has the same, so a copy that cannot be stored is no loss.
    if (name) void Promise.allSettled([shelf.write(name, event.query.state.data)]);
  });
}
