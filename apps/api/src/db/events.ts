import type { TeamEvent } from '@cardhaul/domain';
import { pullPage } from './paging';
import { onlyRow, type TeamScope } from './pool';
import {
  RESTAMP,
  STAMP_COLUMNS,
  SYNCED_COLUMNS,
  stampValues,
  type Draft,
  type Stamp,
} from './syncedRows';

const COLUMNS = `${SYNCED_COLUMNS}, name, start_date, end_date, location, status`;

export const pullEvents = (scope: TeamScope, since: unknown) =>
  pullPage<TeamEvent>(scope, { table: 'events', columns: COLUMNS }, since);

export async function findEvent(
  { db, teamId }: TeamScope,
  id: string,
): Promise<TeamEvent | undefined> {
  const { rows } = await db.query<TeamEvent>(
    `SELECT ${COLUMNS} FROM events WHERE team_id = $1 AND id = $2`,
    [teamId, id],
  );
  return rows[0];
}

export async function saveEvent(stamp: Stamp, event: Draft<TeamEvent>): Promise<TeamEvent> {
  const { name, start_date, end_date, location, status } = event;
  const result = await stamp.db.query<TeamEvent>(
    `INSERT INTO events AS saved (${STAMP_COLUMNS}, name, start_date, end_date, location, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (team_id, id) DO UPDATE SET ${RESTAMP},
       name = $7, start_date = $8, end_date = $9, location = $10, status = $11
     RETURNING ${COLUMNS}`,
    [...stampValues(stamp, event), name, start_date, end_date, location, status],
  );
  stamp.changed('events');
  return onlyRow(result);
}
