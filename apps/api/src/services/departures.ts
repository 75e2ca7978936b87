// The ways a membership ends: leaving, being removed, and the team being deleted.
import { foldText, type Member, type Role } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { withdrawCards } from '../db/cards';
import { insertDeletedTeam } from '../db/deletedTeams';
import { listActiveUserIds, updateMembership } from '../db/memberships';
import { insertRemovals } from '../db/removals';
import { giveOpenTasksToOwner } from '../db/tasks';
import { deleteTeamRow, getTeam } from '../db/teams';
import { ApiError } from '../lib/errors';
import { removeDeletedTeamFiles } from './orphanedFiles';
import { replaceInviteCode } from './teams';
import { writeAsMember, type Caller, type TeamWrite } from './teamWrite';

async function endMembership(
  write: TeamWrite,
  userId: string,
  { byChoice }: { byChoice: boolean },
) {
  await giveOpenTasksToOwner(write, userId);
  await withdrawCards(write.db, [userId]);
  return updateMembership(write, userId, { status: 'removed', left_by_choice: byChoice });
}

export async function resign(write: TeamWrite, userId: string, role: Role): Promise<void> {
  if (role === 'owner') {
    throw new ApiError('CONFLICT', 'You own this team. Transfer it or delete it first.');
  }
  await endMembership(write, userId, { byChoice: true });
}

export function leaveTeam(context: AppContext, caller: Caller): Promise<void> {
  return writeAsMember(context, caller, (write) => resign(write, write.userId, write.role));
}

export async function expel(write: TeamWrite, userId: string): Promise<Member> {
  await insertRemovals(write, [userId]);
  await replaceInviteCode(write);
  return endMembership(write, userId, { byChoice: false });
}

// A phone's keyboard changes case and curls quotes by itself.
const asTyped = (name: string) => foldText(name).replace(/['"‘’“”]/g, '');

export async function deleteTeam(
  context: AppContext,
  caller: Caller,
  typedName: string,
): Promise<void> {
  await writeAsMember(context, caller, async (write) => {
    const { name } = await getTeam(write);
    if (asTyped(typedName) !== asTyped(name)) {
      throw new ApiError('INVALID', "That isn't the team's name.");
    }
    const userIds = await listActiveUserIds(write);
    await insertRemovals(write, userIds);
    await withdrawCards(write.db, userIds);
    await deleteTeamRow(write);
    await insertDeletedTeam(write);
    write.changed('members', 'team');
  });
  await removeDeletedTeamFiles(context, caller.teamId);
}
