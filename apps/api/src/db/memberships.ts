import type { Member, Membership, Role } from '@cardhaul/domain';
import { pullPage } from './paging';
import { onlyRow, type Database, type TeamScope } from './pool';
import { findRecord, type Stamp } from './syncedRows';

type MembershipChanges = Partial<Pick<Member, 'role' | 'status'>> & {
  left_by_choice?: boolean;
};

// Memberships are only changed online, so no phone has to compare the times of two edits.
const COLUMNS = `id, team_id, user_id, display_name, email, role, status, joined_at,
  version, created_at, updated_at, '{}'::json AS field_edited_at`;
const SOURCE = { table: 'members', columns: COLUMNS };

export const pullMembers = (scope: TeamScope, since: unknown) =>
  pullPage<Member>(scope, SOURCE, since);

/** Finds former members too: check `status`. */
export const findMember = (scope: TeamScope, id: string) => findRecord<Member>(scope, SOURCE, id);

export async function findActiveMembership(db: Database, userId: string) {
  const { rows } = await db.query<Membership>(
    `SELECT team_id, user_id, role, status, joined_at FROM memberships
     WHERE user_id = $1 AND status = 'active'`,
    [userId],
  );
  return rows[0];
}

export async function listActiveUserIds({ db, teamId }: TeamScope): Promise<string[]> {
  const { rows } = await db.query<{ user_id: string }>(
    `SELECT user_id FROM memberships WHERE team_id = $1 AND status = 'active'`,
    [teamId],
  );
  return rows.map((row) => row.user_id);
}

export async function needsReadmission({ db, teamId }: TeamScope, userId: string) {
  const { rowCount } = await db.query(
    `SELECT FROM memberships
     WHERE team_id = $1 AND user_id = $2 AND status = 'removed' AND NOT left_by_choice`,
    [teamId, userId],
  );
  return rowCount === 1;
}

export async function activateMembership(
  { db, teamId, revision, now, changed }: Stamp,
  userId: string,
  role: Role,
): Promise<void> {
  await db.query(
    `INSERT INTO memberships
       (team_id, user_id, role, status, revision, joined_at, created_at, updated_at)
     VALUES ($1, $2, $3, 'active', $4, $5, $5, $5)
     ON CONFLICT (team_id, user_id) DO UPDATE
     SET role = $3, status = 'active', left_by_choice = false, revision = $4, joined_at = $5,
         updated_at = $5, version = memberships.version + 1`,
    [teamId, userId, role, revision, now],
  );
  changed('members');
}

/** With no changes, this still makes teammates pull the member again, as after a new name. */
export async function updateMembership(
  { db, teamId, revision, now, changed }: Stamp,
  userId: string,
  changes: MembershipChanges = {},
): Promise<Member> {
  await db.query(
    `UPDATE memberships
     SET role = coalesce($3, role), status = coalesce($4, status),
         left_by_choice = coalesce($5, left_by_choice),
         revision = $6, updated_at = $7, version = version + 1
     WHERE team_id = $1 AND user_id = $2`,
    [teamId, userId, changes.role, changes.status, changes.left_by_choice, revision, now],
  );
  changed('members');
  return onlyRow(
    await db.query<Member>(`SELECT ${COLUMNS} FROM members WHERE team_id = $1 AND id = $2`, [
      teamId,
      userId,
    ]),
  );
}
