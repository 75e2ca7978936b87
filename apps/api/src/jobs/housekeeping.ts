import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../context';
import { deleteIdempotencyKeysBefore } from '../db/idempotencyKeys';
import { deleteSessionsUnusedSince } from '../db/sessions';
import { deleteCodesIdleSince } from '../db/signInCodes';
import { removeUnfinishedFiles } from '../services/mediaFiles';
import { SESSION_IDLE_DAYS } from '../services/sessions';

// A phone may lie in a drawer, its outbox unconfirmed, from one year's show to the next.
const IDEMPOTENCY_KEY_DAYS = 400;

export async function clearExpired({ pool, config, now }: AppContext): Promise<void> {
  await deleteSessionsUnusedSince(pool, subDays(now(), SESSION_IDLE_DAYS));
  await deleteCodesIdleSince(pool, subDays(now(), 1));
  await deleteIdempotencyKeysBefore(pool, subDays(now(), IDEMPOTENCY_KEY_DAYS));
  await removeUnfinishedFiles(config, subDays(now(), 1));
}
