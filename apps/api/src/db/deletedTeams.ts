import type { Database, TeamScope } from './pool';

export async function insertDeletedTeam({ db, teamId }: TeamScope): Promise<void> {
  await db.query('INSERT INTO deleted_teams (id) VALUES ($1)', [teamId]);
}

export async function listDeletedTeamIds(db: Database): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM deleted_teams');
  return rows.map((row) => row.id);
}

export async function forgetDeletedTeam({ db, teamId }: TeamScope): Promise<void> {
  await db.query('DELETE FROM deleted_teams WHERE id = $1', [teamId]);
}
