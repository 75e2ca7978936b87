import type { Note } from '@cardhaul/domain';
import { pullPage } from './paging';
import { onlyRow, type TeamScope } from './pool';
import {
  RESTAMP,
  STAMP_COLUMNS,
  SYNCED_COLUMNS,
  findRecord,
  stampValues,
  type Draft,
  type Stamp,
} from './syncedRows';

const OWN_COLUMNS = 'contact_id, text, audio_url, duration_s, status, author_id, kind, automatic';
const COLUMNS = `${SYNCED_COLUMNS}, ${OWN_COLUMNS}`;
const SOURCE = { table: 'notes', columns: COLUMNS };

export const pullNotes = (scope: TeamScope, since: unknown) => pullPage<Note>(scope, SOURCE, since);

export const findNote = (scope: TeamScope, id: string) => findRecord<Note>(scope, SOURCE, id);

export async function findNotesOfContact(
  { db, teamId }: TeamScope,
  contactId: string,
): Promise<Note[]> {
  const { rows } = await db.query<Note>(
    `SELECT ${COLUMNS} FROM notes WHERE team_id = $1 AND contact_id = $2 AND status = 'active'`,
    [teamId, contactId],
  );
  return rows;
}

export async function saveNote(stamp: Stamp, note: Draft<Note>): Promise<Note> {
  const result = await stamp.db.query<Note>(
    `INSERT INTO notes AS saved (${STAMP_COLUMNS}, ${OWN_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (team_id, id) DO UPDATE SET ${RESTAMP},
       contact_id = $7, text = $8, audio_url = $9, duration_s = $10, status = $11
     RETURNING ${COLUMNS}`,
    [
      ...stampValues(stamp, note),
      note.contact_id,
      note.text,
      note.audio_url,
      note.duration_s,
      note.status,
      note.author_id,
      note.kind,
      note.automatic,
    ],
  );
  stamp.changed('notes');
  return onlyRow(result);
}
