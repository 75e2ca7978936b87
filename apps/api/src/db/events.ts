import type { TeamEvent } from '@cardhaul/domain';
import { pullPage } from './paging';
import { onlyRow, type TeamScope } from './pool';
import {
  RESTAMP,
  STAMP_COLUMNS,
  SYNCED_COLUMNS,
  findRecord,
  stampValues,
  type Draft,
  type Stamp,
} from './syncedRows';

const COLUMNS = `${SYNCED_COLUMNS}, name, start_date, end_date, location, status`;
const SOURCE = { table: 'events', columns: COLUMNS };

export const pullEvents = (scope: TeamScope, since: unknown) =>
  pullPage<TeamEvent>(scope, SOURCE, since);

export const findEvent = (scope: TeamScope, id: string) => findRecord<TeamEvent>(scope, SOURCE, id);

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
