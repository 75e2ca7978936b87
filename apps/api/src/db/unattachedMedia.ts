import type { MediaKey } from './media';
import type { Database } from './pool';
import type { TeamScope } from './syncedRows';

/** The teams with an upload or a deleted contact from before this time. */
export async function listTeamIdsToPurge(db: Database, time: Date): Promise<string[]> {
  const { rows } = await db.query<{ team_id: string }>(
    `SELECT team_id FROM media WHERE created_at < $1
     UNION SELECT team_id FROM contacts WHERE deleted_at < $1`,
    [time],
  );
  return rows.map((row) => row.team_id);
}

export async function listMediaIdsBefore({ db, teamId }: TeamScope, time: Date): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'SELECT id FROM media WHERE team_id = $1 AND created_at < $2',
    [teamId, time],
  );
  return rows.map((row) => row.id);
}

/**
 * Deletes those of the uploads that no contact, note or page uses. Gives what it deleted, for
 * `removeMediaFiles` once the transaction has committed.
 */
export async function deleteUnattachedMedia(db: Database, ids: string[]): Promise<MediaKey[]> {
  const { rows } = await db.query<MediaKey>(
    `WITH their_teams AS (SELECT DISTINCT team_id FROM media WHERE id = ANY($1))
     DELETE FROM media WHERE id IN (
       SELECT unnest($1::uuid[])
       EXCEPT SELECT (image->>'id')::uuid
         FROM contacts JOIN their_teams USING (team_id), jsonb_array_elements(images) AS image
       EXCEPT SELECT split_part(audio_url, '/', 3)::uuid FROM notes JOIN their_teams USING (team_id)
       EXCEPT SELECT media_id FROM page_media
     )
     RETURNING id, team_id`,
    [ids],
  );
  return rows;
}

export async function deleteUnattachedUploadsOf(db: Database, userId: string): Promise<MediaKey[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM media WHERE uploader_id = $1', [
    userId,
  ]);
  return deleteUnattachedMedia(
    db,
    rows.map((row) => row.id),
  );
}
