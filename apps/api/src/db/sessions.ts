import type { Role } from '@cardhaul/domain';
import type { Database, TeamScope } from './pool';

export type Session = {
  tokenHash: Buffer;
  userId: string;
  lastUsedAt: string;
  /** The user's active membership, read afresh for every request. */
  membership: { teamId: string; role: Role } | null;
  hasHadTeam: boolean;
};

export async function insertSession(db: Database, tokenHash: Buffer, userId: string, now: Date) {
  await db.query('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    now,
  ]);
}

export async function findSession(
  db: Database,
  tokenHash: Buffer,
  usedAfter: Date,
): Promise<Session | undefined> {
  const { rows } = await db.query<Session>({
    // A named statement is planned once a connection, rather than on every request.
    name: 'find session',
    text: `SELECT token_hash AS "tokenHash", user_id AS "userId", last_used_at AS "lastUsedAt",
       (SELECT json_build_object('teamId', team_id, 'role', role) FROM memberships
        WHERE user_id = sessions.user_id AND status = 'active') AS membership,
       EXISTS (SELECT FROM removals WHERE user_id = sessions.user_id)
         OR EXISTS (SELECT FROM memberships WHERE user_id = sessions.user_id) AS "hasHadTeam"
     FROM sessions WHERE token_hash = $1 AND last_used_at > $2`,
    values: [tokenHash, usedAfter],
  });
  return rows[0];
}

/** The token hashes of every session that may still hear about this team. */
export async function listTeamTokenHashes({ db, teamId }: TeamScope): Promise<Buffer[]> {
  const { rows } = await db.query<{ token_hash: Buffer }>(
    `SELECT token_hash FROM sessions JOIN memberships USING (user_id)
     WHERE team_id = $1 AND status = 'active'`,
    [teamId],
  );
  return rows.map((row) => row.token_hash);
}

export async function touchSession(db: Database, tokenHash: Buffer, now: Date): Promise<void> {
  await db.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [tokenHash, now]);
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteSessionsOfUser(db: Database, userId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteSessionsUnusedSince(db: Database, time: Date): Promise<void> {
  await db.query('DELETE FROM sessions WHERE last_used_at <= $1', [time]);
}
