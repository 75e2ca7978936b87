import { RESTORE_DAYS, mediaIdOf, type Contact } from '@cardhaul/domain';
import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../context';
import { findContactsDeletedBefore, saveContact } from '../db/contacts';
import { listDeletedTeamIds } from '../db/deletedTeams';
import { listMediaIds } from '../db/media';
import { findNotesOfContact } from '../db/notes';
import { purgeTasksOfContact } from '../db/tasks';
import { listTeamIds } from '../db/teams';
import { deleteUnattachedMedia } from '../db/unattachedMedia';
import { withoutDetails } from '../services/merging';
import { eraseNote } from '../services/notes';
import { removeDeletedTeamFiles, removeOrphanedFiles } from '../services/orphanedFiles';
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

/**
 * Erases contacts that can no longer be restored, and uploads as old that nothing uses. What the
 * reader found in a photo goes with it. The team's lock keeps a save from attaching one meanwhile.
 */
async function purgeTeam(context: AppContext, teamId: string): Promise<void> {
  await writeTeam(context, teamId, async (write) => {
    const cutOff = subDays(write.now, RESTORE_DAYS);
    const mediaIds = await listMediaIds(write, cutOff);
    for (const contact of await findContactsDeletedBefore(write, cutOff)) {
      mediaIds.push(...(await purgeContact(write, contact)));
    }
    await deleteUnattachedMedia(write.db, mediaIds);
  });
  await removeOrphanedFiles(context, teamId);
}

/** A team that fails waits for the next run, and holds up no other. */
export async function purge(context: AppContext): Promise<void> {
  const logFailure = (teamId: string) => (err: unknown) =>
    context.logger.error({ err, teamId }, 'Could not purge a team');

  for (const teamId of await listTeamIds(context.pool)) {
    await purgeTeam(context, teamId).catch(logFailure(teamId));
  }
  for (const teamId of await listDeletedTeamIds(context.pool)) {
    await removeDeletedTeamFiles(context, teamId).catch(logFailure(teamId));
  }
}
