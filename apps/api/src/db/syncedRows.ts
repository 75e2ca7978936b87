// What the tables that phones pull have in common.
import type { CollectionName, SyncedRecord } from '@cardhaul/domain';
import { onlyRow, type TeamScope } from './pool';

/** The part of a team write that stamps a changed row, and has the team's phones told of it. */
export type Stamp = TeamScope & {
  revision: number;
  now: Date;
  changed: (name: CollectionName) => void;
};

/** A record to be stored, new or changed. Saving it sets its team, version and times. */
export type Draft<Row extends SyncedRecord> = Omit<Row, keyof SyncedRecord> &
  Partial<SyncedRecord> & { id: string };

/** Where a collection is stored, and the columns that make up its record. */
export type Source = { table: string; columns: string };

export const SYNCED_COLUMNS = 'id, team_id, version, field_edited_at, created_at, updated_at';

/** The first six columns of each save, which `stampValues` fills as $1 to $6. */
export const STAMP_COLUMNS = 'team_id, id, revision, field_edited_at, created_at, updated_at';

export const stampValues = ({ teamId, revision, now }: Stamp, draft: Draft<SyncedRecord>) => [
  teamId,
  draft.id,
  revision,
  draft.field_edited_at ?? {},
  draft.created_at ?? now,
  now,
];

/** What a save changes in the stamp of a row that exists, which it must call `saved`. */
export const RESTAMP = `version = saved.version + 1, revision = excluded.revision,
  field_edited_at = excluded.field_edited_at, updated_at = excluded.updated_at`;

/** Finds tombstones and former members too: check `status`. */
export async function findRecord<Row extends SyncedRecord>(
  { db, teamId }: TeamScope,
  { table, columns }: Source,
  id: string,
): Promise<Row | undefined> {
  const { rows } = await db.query<Row>(
    `SELECT ${columns} FROM ${table} WHERE team_id = $1 AND id = $2`,
    [teamId, id],
  );
  return rows[0];
}

export async function countActive(
  { db, teamId }: TeamScope,
  table: 'tags' | 'events' | 'custom_fields' | 'memberships',
): Promise<number> {
  const result = await db.query<{ count: number }>(
    `SELECT count(*) FROM ${table} WHERE team_id = $1 AND status = 'active'`,
    [teamId],
  );
  return onlyRow(result).count;
}
