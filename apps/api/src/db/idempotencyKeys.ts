import type { Database, TeamScope } from './pool';

/** False when an earlier write has already recorded this key. */
export async function claimIdempotencyKey(
  { db, teamId }: TeamScope,
  keyHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO idempotency_keys (team_id, key_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [teamId, keyHash, now],
  );
  return rowCount === 1;
}

export async function deleteIdempotencyKeysBefore(db: Database, time: Date): Promise<void> {
  await db.query('DELETE FROM idempotency_keys WHERE created_at < $1', [time]);
}
