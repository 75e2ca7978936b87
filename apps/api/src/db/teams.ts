import type { Team } from '@cardhaul/domain';
import { onlyRow, type Database, type TeamScope } from './pool';

const COLUMNS = 'id, name, invite_code, owner_id, created_at';
const SELECT_TEAM = `SELECT ${COLUMNS} FROM teams WHERE id = $1`;

export async function insertTeam(db: Database, team: Team): Promise<void> {
  await db.query(`INSERT INTO teams (${COLUMNS}) VALUES ($1, $2, $3, $4, $5)`, [
    team.id,
    team.name,
    team.invite_code,
    team.owner_id,
    team.created_at,
  ]);
}

export async function findTeam({ db, teamId }: TeamScope): Promise<Team | undefined> {
  const { rows } = await db.query<Team>(SELECT_TEAM, [teamId]);
  return rows[0];
}

/** For use under the team's lock, where it cannot have been deleted. */
export async function getTeam({ db, teamId }: TeamScope): Promise<Team> {
  return onlyRow(await db.query<Team>(SELECT_TEAM, [teamId]));
}

/** Locks the row, so that the code cannot be renewed before the transaction ends. */
export async function lockTeamByInviteCode(db: Database, code: string): Promise<Team | undefined> {
  const { rows } = await db.query<Team>(
    `SELECT ${COLUMNS} FROM teams WHERE invite_code = $1 FOR NO KEY UPDATE`,
    [code],
  );
  return rows[0];
}

/** Every team that lists this user, as a member or a former one. Gives their ids. */
export async function lockTeamsOfUser(db: Database, userId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT id FROM teams WHERE id IN (SELECT team_id FROM memberships WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  return rows.map((row) => row.id);
}

/** Takes the team's lock until the transaction ends. Undefined when the team is gone. */
export async function raiseRevision({ db, teamId }: TeamScope): Promise<number | undefined> {
  const { rows } = await db.query<{ revision: number }>(
    'UPDATE teams SET revision = revision + 1 WHERE id = $1 RETURNING revision',
    [teamId],
  );
  return rows[0]?.revision;
}

export async function updateTeam(
  { db, teamId }: TeamScope,
  changes: Partial<Pick<Team, 'name' | 'invite_code' | 'owner_id'>>,
): Promise<Team> {
  return onlyRow(
    await db.query<Team>(
      `UPDATE teams
       SET name = coalesce($2, name), invite_code = coalesce($3, invite_code),
           owner_id = coalesce($4, owner_id)
       WHERE id = $1 RETURNING ${COLUMNS}`,
      [teamId, changes.name, changes.invite_code, changes.owner_id],
    ),
  );
}

export async function listTeamIds(db: Database): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM teams');
  return rows.map((row) => row.id);
}

/** All the team's rows go with it. */
export async function deleteTeamRow({ db, teamId }: TeamScope): Promise<void> {
  await db.query('DELETE FROM teams WHERE id = $1', [teamId]);
}
