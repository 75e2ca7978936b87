import { createApi } from '../lib/api';
import { hasCode, offlineError, type ApiError } from '../lib/apiError';
import type { SyncServices } from './syncServices';

type Options = { token: string; onChange: () => void; onError: (error: ApiError) => void };

/**
 * The API as syncing uses it. "Offline" is how its last call went, since a phone can be on a
 * network that leads nowhere.
 */
export function openConnection(services: SyncServices, { token, onChange, onError }: Options) {
  let isOffline = false;
  let isClosed = false;

  function onOutcome(error: ApiError | null) {
    if (isClosed) return;
    if (error) onError(error);
    if (isOffline === hasCode(error, 'OFFLINE')) return;
    isOffline = !isOffline;
    onChange();
  }

  const fetch: SyncServices['fetch'] = (url, init) =>
    isClosed ? Promise.reject(offlineError()) : services.fetch(url, init);
  const api = createApi({ apiUrl: services.apiUrl, fetch }, { token, onOutcome });

  return {
    api,
    isOffline: () => isOffline,
    /** Calls that went into a dead network would otherwise hold up a working one until they time out. */
    abandonStuckCalls: () => {
      if (isOffline) api.abortCalls();
    },
    close: () => {
      isClosed = true;
      api.abortCalls();
    },
  };
}

export type Connection = ReturnType<typeof openConnection>;
