import { createApi } from '../lib/api';
import { hasCode, type ApiError } from '../lib/apiError';
import type { SyncServices } from './syncServices';

type Options = { token: string; onChange: () => void; onError: (error: ApiError) => void };

/**
 * The API as syncing uses it. "Offline" is how its last call went, since a phone can be on a
 * network that leads nowhere.
 */
export function openConnection(services: SyncServices, { token, onChange, onError }: Options) {
  const calls = new AbortController();
  let isOffline = false;

  function onOutcome(error: ApiError | null) {
    if (calls.signal.aborted) return;
    if (error) onError(error);
    if (isOffline === hasCode(error, 'OFFLINE')) return;
    isOffline = !isOffline;
    onChange();
  }

  return {
    api: createApi(services, { token, signal: calls.signal, onOutcome }),
    isOffline: () => isOffline,
    close: () => calls.abort(),
  };
}
