import type { Page } from '@cardhaul/domain';
import { ApiError } from '../lib/errors';
import type { TeamScope } from './pool';
import type { Source } from './syncedRows';

export const PAGE_SIZE = 1000;

// A cursor is "revision.id": one write stamps many rows with its revision, and a page may end
// among them.
const CURSOR_PATTERN = /^(\d{1,15})\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const FIRST_CURSOR = '0.00000000-0000-0000-0000-000000000000';

function parseCursor(since: unknown = '') {
  const match = typeof since === 'string' && CURSOR_PATTERN.exec(since || FIRST_CURSOR);
  if (!match) throw new ApiError('INVALID', 'That cursor did not come from this server.');
  const [cursor, revision, id] = match;
  return { cursor, revision, id };
}

/**
 * A team's records that changed after the cursor, in commit order. The table needs an index on
 * (team_id, revision, id).
 */
export async function pullPage<Item extends { id: string }>(
  { db, teamId }: TeamScope,
  { table, columns }: Source,
  since: unknown,
): Promise<Page<Item>> {
  const after = parseCursor(since);
  const { rows } = await db.query<Item & { cursor_revision?: number }>({
    name: `pull ${table}`,
    text: `SELECT ${columns}, revision AS cursor_revision FROM ${table}
     WHERE team_id = $1 AND (revision, id) > ($2, $3)
     ORDER BY revision, id LIMIT ${PAGE_SIZE + 1}`,
    values: [teamId, after.revision, after.id],
  });
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  const cursor = last ? `${last.cursor_revision}.${last.id}` : after.cursor;
  for (const item of items) delete item.cursor_revision;
  return { items, cursor, has_more: rows.length > PAGE_SIZE };
}
