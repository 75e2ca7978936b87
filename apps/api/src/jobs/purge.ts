import { RESTORE_DAYS, mediaIdOf, type Contact } from '@cardhaul/domain';
import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../context';
import { findContactsDeletedBefore, saveContact } from '../db/contacts';
import type { MediaKey } from '../db/media';
import { findNotesOfContact } from '../db/notes';
import { purgeTasksOfContact } from '../db/tasks';
import {
  deleteUnattachedMedia,
  listMediaIdsBefore,
  listTeamIdsToPurge,
} from '../db/unattachedMedia';
import { removeMediaFiles } from '../services/mediaFiles';
import { withoutDetails } from '../services/merging';
import { eraseNote } from '../services/notes';
import { writeTeam, type TeamWrite } from '../services/teamWrite';

/** Blanks a contact with its notes and tasks, and gives the ids of its photos and recordings. */
async function purgeContact(write: TeamWrite, contact: Contact): Promise<string[]> {
  const notes = await findNotesOfContact(write, contact.id);
  await Promise.all([
    ...notes.map((note) => eraseNote(write, note)),
    purgeTasksOfContact(write, contact.id),
    saveContact(write, { ...withoutDetails(contact), deleted_at: null }),
  ]);
  const recordings = notes.flatMap(({ audio_url }) => (audio_url ? mediaIdOf(audio_url) : []));
  return [...contact.images.map((image) => image.id), ...recordings];
}

async function purgeTeam(write: TeamWrite, cutOff: Date): Promise<MediaKey[]> {
  const mediaIds = await listMediaIdsBefore(write, cutOff);
  for (const contact of await findContactsDeletedBefore(write, cutOff)) {
    mediaIds.push(...(await purgeContact(write, contact)));
  }
  return deleteUnattachedMedia(write.db, mediaIds);
}

/**
 * Erases contacts that can no longer be restored, and uploads as old that nothing uses. What the
 * reader found in a photo goes with it. The team's lock keeps a save from attaching one meanwhile.
 */
export async function purge(context: AppContext): Promise<void> {
  const cutOff = subDays(context.now(), RESTORE_DAYS);
  for (const teamId of await listTeamIdsToPurge(context.pool, cutOff)) {
    try {
      const deleted = await writeTeam(context, teamId, (write) => purgeTeam(write, cutOff));
      await removeMediaFiles(context.config, deleted);
    } catch (err) {
      context.logger.error({ err, teamId }, 'Could not purge a team');
    }
  }
}
