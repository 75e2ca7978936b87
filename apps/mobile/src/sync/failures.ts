import { z } from 'zod';
import type { Api } from '../lib/api';
import { ApiError, hasCode } from '../lib/apiError';

/** After this many faults, a change or a scan steps aside so that the rest can go. */
export const MOST_FAULTS = 5;

/**
 * - `passing`: nothing is wrong with the request, so it waits for as long as it takes.
 * - `fault`: this request went wrong although the server is well.
 * - `refusal`: the server understood it and said no.
 */
type Failure = 'passing' | 'fault' | 'refusal';

const healthShape = z.object({ status: z.literal('ok') });

export const checkHealth = (api: Api) => api.request('GET', '/health', { shape: healthShape });

export async function judgeFailure(error: unknown, api: Api): Promise<Failure> {
  if (!(error instanceof ApiError)) return 'fault';
  const { code, status } = error;
  if (status === undefined) return 'passing';
  // The session deals with the last two, and decides whether the work is kept.
  if (hasCode(error, 'BUSY', 'RATE_LIMITED', 'UNAUTHENTICATED', 'REMOVED')) return 'passing';
  if (code !== 'OFFLINE' && status < 500) return 'refusal';
  return checkHealth(api).then(
    () => 'fault',
    () => 'passing',
  );
}
