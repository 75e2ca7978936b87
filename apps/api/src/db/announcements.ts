// Server processes tell each other what changed through PostgreSQL's LISTEN and NOTIFY.
import type { CollectionName } from '@cardhaul/domain';
import type { Database } from './pool';

export const CHANNEL = 'cardhaul';

export type ChangeName = CollectionName | 'team' | 'booth' | 'plan';

export type Announcement =
  { kind: 'changed'; teamId: string; names: ChangeName[] } | { kind: 'signed-out'; teamId: string };

/** Inside a transaction, listeners hear it at the commit, and never after a rollback. */
export async function announce(db: Database, announcement: Announcement): Promise<void> {
  await db.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify(announcement)]);
}
