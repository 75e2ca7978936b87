import { COLLECTIONS } from '@cardhaul/domain';
import type { QueryClient } from '@tanstack/react-query';
import { fetchAfresh, SAVED_QUERIES } from './queries';
import type { PulledCollections } from './records/pulledCollection';
import { RetryLoop } from './retryLoop';

const EVERYTHING = ['team', ...COLLECTIONS, ...SAVED_QUERIES];

type Parts = {
  pulled: PulledCollections;
  queryClient: QueryClient;
  refreshAccount: () => Promise<void>;
};

/** Fetches what the server says has changed, by name, and keeps at it until each has come. */
export function createPulls({ pulled, queryClient, refreshAccount }: Parts) {
  const stale = new Set<string>();

  // A name that only a newer app knows is passed over.
  async function fetchByName(name: string) {
    const collection = COLLECTIONS.find((known) => known === name);
    if (collection) await pulled[collection].pull();
    else if (name === 'team') await refreshAccount();
    else if (SAVED_QUERIES.includes(name)) await fetchAfresh(queryClient, [name]);
  }

  const loop = new RetryLoop(async () => {
    const names = [...stale];
    stale.clear();
    const fetches = names.map((name) =>
      fetchByName(name).catch((error: unknown) => {
        stale.add(name);
        throw error;
      }),
    );
    await Promise.allSettled(fetches);
    await Promise.all(fetches);
    return false;
  });

  return {
    /** Resolves after one try, whether or not it worked. */
    pull: (names: readonly string[] = EVERYTHING) => {
      for (const name of names) stale.add(name);
      // The change may be to this person's own role.
      if (names.includes('members')) stale.add('team');
      return loop.run();
    },
    stop: () => loop.stop(),
  };
}
