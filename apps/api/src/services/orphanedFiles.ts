// Files are removed only after their rows' deletion has committed. What a process that is killed
// in between leaves behind, the next purge finds.
import type { AppContext } from '../context';
import { forgetDeletedTeam } from '../db/deletedTeams';
import { listMediaIds } from '../db/media';
import { removeTeamFilesExcept, removeTeamFolder } from './mediaFiles';
import { writeTeam } from './teamWrite';

/** Uploads hold the same lock, so no file here is still waiting for its row. */
export function removeOrphanedFiles(context: AppContext, teamId: string): Promise<void> {
  return writeTeam(context, teamId, async (write) => {
    await removeTeamFilesExcept(context.config, teamId, await listMediaIds(write));
  });
}

/** Only for a team known to be deleted: an unknown one's folder may be another database's. */
export async function removeDeletedTeamFiles(context: AppContext, teamId: string): Promise<void> {
  await removeTeamFolder(context.config, teamId);
  await forgetDeletedTeam({ db: context.pool, teamId });
}
