import type { Membership } from '@cardhaul/domain';
import type { Database, TeamScope } from './pool';

/** Call it while the memberships still exist. */
export async function insertRemovals({ db, teamId }: TeamScope, userIds: string[]) {
  await db.query(
    `INSERT INTO removals (user_id, team_id, role, joined_at)
     SELECT user_id, team_id, role, joined_at FROM memberships
     WHERE team_id = $1 AND user_id = ANY($2)`,
    [teamId, userIds],
  );
}

export async function findRemoval(db: Database, userId: string): Promise<Membership | undefined> {
  const { rows } = await db.query<Membership>(
    `SELECT team_id, user_id, role, 'removed' AS status, joined_at FROM removals WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}

export async function deleteRemoval(db: Database, userId: string): Promise<void> {
  await db.query('DELETE FROM removals WHERE user_id = $1', [userId]);
}
