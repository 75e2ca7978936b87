import type { MediaKey } from './media';
import type { Database } from './pool';

/** Deletes the rows of those uploads that no contact, note or page uses, and gives them. */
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
