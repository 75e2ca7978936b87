import type { CustomField } from '@cardhaul/domain';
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

const COLUMNS = `${SYNCED_COLUMNS}, label, type, choices, status`;
const SOURCE = { table: 'custom_fields', columns: COLUMNS };

export const pullCustomFields = (scope: TeamScope, since: unknown) =>
  pullPage<CustomField>(scope, SOURCE, since);

export const findCustomField = (scope: TeamScope, id: string) =>
  findRecord<CustomField>(scope, SOURCE, id);

export async function findCustomFields(
  { db, teamId }: TeamScope,
  ids: string[],
): Promise<CustomField[]> {
  const { rows } = await db.query<CustomField>(
    `SELECT ${COLUMNS} FROM custom_fields WHERE team_id = $1 AND id = ANY($2)`,
    [teamId, ids],
  );
  return rows;
}

export async function saveCustomField(
  stamp: Stamp,
  field: Draft<CustomField>,
): Promise<CustomField> {
  const result = await stamp.db.query<CustomField>(
    `INSERT INTO custom_fields AS saved (${STAMP_COLUMNS}, label, type, choices, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (team_id, id) DO UPDATE SET ${RESTAMP}, label = $7, choices = $9, status = $10
     RETURNING ${COLUMNS}`,
    [...stampValues(stamp, field), field.label, field.type, field.choices, field.status],
  );
  stamp.changed('fields');
  return onlyRow(result);
}
