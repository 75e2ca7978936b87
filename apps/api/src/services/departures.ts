// The ways a membership ends: leaving, being removed, and the team being deleted.
import { foldText, type Member } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { withdrawCards } from '../db/cards';
import { listActiveUserIds, updateMembership } from '../db/memberships';
import { insertRemovals } from '../db/removals';
import { deleteTeamRow, getTeam } from '../db/teams';
import { ApiError } from '../lib/errors';
import { removeTeamFiles } from './mediaFiles';
import { getMember, giveOpenTasksToOwner } from './members';
import { replaceInviteCode } from './teams';
import { writeAsMember, type Caller, type TeamWrite } from './teamWrite';

async function endMembership(
  write: TeamWrite,
  userId: string,
  { byChoice }: { byChoice: boolean },
) {
  await giveOpenTasksToOwner(write, userId);
  await withdrawCards(write.db, [userId]);
  write.changed('members');
  return updateMembership(write, userId, { status: 'removed', left_by_choice: byChoice });
}

export async function resign(write: TeamWrite, userId: string): Promise<void> {
  const { role } = await getMember(write, userId);
  if (role === 'owner') {
    throw new ApiError('CONFLICT', 'You own this team. Transfer it or delete it first.');
  }
  await endMembership(write, userId, { byChoice: true });
}

export function leaveTeam(context: AppContext, caller: Caller): Promise<void> {
  return writeAsMember(context, caller, (write) => resign(write, write.userId));
}

export function removeMember(context: AppContext, caller: Caller, userId: string): Promise<Member> {
  return writeAsMember(context, caller, async (write) => {
    const member = await getMember(write, userId);
    if (write.isRepeat || member.status === 'removed') return member;
    if (member.role === 'owner') throw new ApiError('FORBIDDEN', "The owner can't be removed.");

    if (member.status === 'invited') {
      write.changed('members');
      return updateMembership(write, userId, { status: 'removed', left_by_choice: false });
    }
    await insertRemovals(write.db, write.teamId, [userId]);
    await replaceInviteCode(write);
    return endMembership(write, userId, { byChoice: false });
  });
}

// A phone's keyboard changes case and curls quotes by itself.
const asTyped = (name: string) => foldText(name).replace(/['"‘’“”]/g, '');

export async function deleteTeam(
  context: AppContext,
  caller: Caller,
  typedName: string,
): Promise<void> {
  await writeAsMember(context, caller, async ({ db, teamId, changed }) => {
    const { name } = await getTeam(db, teamId);
    if (asTyped(typedName) !== asTyped(name)) {
      throw new ApiError('INVALID', "That isn't the team's name.");
    }
    const userIds = await listActiveUserIds(db, teamId);
    await insertRemovals(db, teamId, userIds);
    await withdrawCards(db, userIds);
    await deleteTeamRow(db, teamId);
    changed('members', 'team');
  });
  await removeTeamFiles(context.config, caller.teamId);
}
