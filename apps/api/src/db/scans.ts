import type { Extraction } from '@cardhaul/domain';
import { onlyRow, type TeamScope } from './pool';

type ScanKey = { scanId: string; additionsHash: Buffer };

export async function countExtractions({ db, teamId }: TeamScope, scanId: string): Promise<number> {
  const result = await db.query<{ count: number }>(
    'SELECT count(*) FROM scans WHERE team_id = $1 AND id = $2',
    [teamId, scanId],
  );
  return onlyRow(result).count;
}

export async function findExtraction(
  { db, teamId }: TeamScope,
  { scanId, additionsHash }: ScanKey,
): Promise<Extraction | undefined> {
  const { rows } = await db.query<{ result: Extraction }>(
    'SELECT result FROM scans WHERE team_id = $1 AND id = $2 AND additions_hash = $3',
    [teamId, scanId, additionsHash],
  );
  return rows[0]?.result;
}

export async function insertExtraction(
  { db, teamId }: TeamScope,
  { scanId, additionsHash }: ScanKey,
  extraction: Extraction,
  now: Date,
): Promise<void> {
  const front = extraction.images.find((image) => image.side === 'front');
  await db.query(
    `INSERT INTO scans (team_id, id, additions_hash, front_media_id, result, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [teamId, scanId, additionsHash, front?.id, extraction, now],
  );
}

export async function countScansSince({ db, teamId }: TeamScope, time: Date): Promise<number> {
  const result = await db.query<{ count: number }>(
    'SELECT count(DISTINCT id) FROM scans WHERE team_id = $1 AND created_at >= $2',
    [teamId, time],
  );
  return onlyRow(result).count;
}
