import type { Database, TeamScope } from './pool';

export type MediaKind = 'image' | 'audio' | 'pdf';

type MediaFacts = { content_type: string; size_bytes: number } & (
  | { kind: 'image'; width: number; height: number }
  | { kind: 'audio' | 'pdf'; width: null; height: null }
);

/** What it takes to find a file in the media folder. */
export type MediaKey = { id: string; team_id: string };

export type Media = MediaKey & MediaFacts & { uploader_id: string; created_at: string };

const COLUMNS =
  'id, team_id, uploader_id, kind, content_type, size_bytes, width, height, created_at';

/** False when the id is taken. */
export async function insertMedia(db: Database, media: Media): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO media (${COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING`,
    [
      media.id,
      media.team_id,
      media.uploader_id,
      media.kind,
      media.content_type,
      media.size_bytes,
      media.width,
      media.height,
      media.created_at,
    ],
  );
  return rowCount === 1;
}

export async function findMedia({ db, teamId }: TeamScope, id: string): Promise<Media | undefined> {
  const { rows } = await db.query<Media>(
    `SELECT ${COLUMNS} FROM media WHERE team_id = $1 AND id = $2`,
    [teamId, id],
  );
  return rows[0];
}

/** Only for an id that a published page names. */
export async function findMediaOfAnyTeam(db: Database, id: string): Promise<Media | undefined> {
  const { rows } = await db.query<Media>(`SELECT ${COLUMNS} FROM media WHERE id = $1`, [id]);
  return rows[0];
}

/** The ids of the team's files: all of them, or those stored before a time. */
export async function listMediaIds({ db, teamId }: TeamScope, before?: Date): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'SELECT id FROM media WHERE team_id = $1 AND created_at < $2',
    [teamId, before ?? 'infinity'],
  );
  return rows.map((row) => row.id);
}
