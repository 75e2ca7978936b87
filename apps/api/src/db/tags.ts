import { tagNameKey, type Tag } from '@cardhaul/domain';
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

const COLUMNS = `${SYNCED_COLUMNS}, name, category, colour, status, merged_into`;
const SOURCE = { table: 'tags', columns: COLUMNS };

export const pullTags = (scope: TeamScope, since: unknown) => pullPage<Tag>(scope, SOURCE, since);

export const findTag = (scope: TeamScope, id: string) => findRecord<Tag>(scope, SOURCE, id);

export async function findTagByName(
  { db, teamId }: TeamScope,
  name: string,
): Promise<Tag | undefined> {
  const { rows } = await db.query<Tag>(
    `SELECT ${COLUMNS} FROM tags WHERE team_id = $1 AND name_key = $2 AND status = 'active'`,
    [teamId, tagNameKey(name)],
  );
  return rows[0];
}

/** The ids in their order, with each merged tag's replaced by its survivor's, and only live ones. */
export async function resolveTagIds({ db, teamId }: TeamScope, ids: string[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT live.id FROM tags AS given
     JOIN tags AS live ON live.team_id = $1 AND live.id = coalesce(given.merged_into, given.id)
     WHERE given.team_id = $1 AND given.id = ANY($2) AND live.status = 'active'
     GROUP BY live.id ORDER BY min(array_position($2, given.id))`,
    [teamId, ids],
  );
  return rows.map((row) => row.id);
}

export async function saveTag(stamp: Stamp, tag: Draft<Tag>): Promise<Tag> {
  const { name, category, colour, status, merged_into } = tag;
  const result = await stamp.db.query<Tag>(
    `INSERT INTO tags AS saved (${STAMP_COLUMNS}, name, name_key, category, colour, status, merged_into)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (team_id, id) DO UPDATE SET ${RESTAMP},
       name = $7, name_key = $8, category = $9, colour = $10, status = $11
     RETURNING ${COLUMNS}`,
    [...stampValues(stamp, tag), name, tagNameKey(name), category, colour, status, merged_into],
  );
  stamp.changed('tags');
  return onlyRow(result);
}
