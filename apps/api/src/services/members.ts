import { canWrite, type Member, type MemberEdit, type Team } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { findMember, updateMembership } from '../db/memberships';
import { handOverOpenTasks } from '../db/tasks';
import { getTeam, updateTeam } from '../db/teams';
import { ApiError, notFound, staleVersion } from '../lib/errors';
import { writeAsMember, type Caller, type TeamWrite } from './teamWrite';

export async function getMember({ db, teamId }: TeamWrite, userId: string): Promise<Member> {
  const member = await findMember(db, teamId, userId);
  if (!member) throw notFound('member');
  return member;
}

export async function giveOpenTasksToOwner(write: TeamWrite, userId: string): Promise<void> {
  const { owner_id } = await getTeam(write.db, write.teamId);
  await handOverOpenTasks(write, userId, owner_id);
}

function checkEdit(member: Member, { role, status }: MemberEdit): void {
  if (member.role === 'owner') {
    throw new ApiError('FORBIDDEN', "The owner's role changes only when they transfer the team.");
  }
  if (member.email === '') throw new ApiError('CONFLICT', 'That account has been deleted.');
  const isActive = member.status === 'active';
  if (role && !isActive) throw new ApiError('CONFLICT', 'That person is no longer in the team.');
  if (status && isActive) throw new ApiError('CONFLICT', 'That person is already in the team.');
}

export function editMember(
  context: AppContext,
  caller: Caller,
  userId: string,
  edit: MemberEdit,
): Promise<Member> {
  return writeAsMember(context, caller, async (write) => {
    const member = await getMember(write, userId);
    if (write.isRepeat) return member;
    checkEdit(member, edit);
    if (edit.version !== member.version) throw staleVersion(member);

    if (edit.role && !canWrite(edit.role)) await giveOpenTasksToOwner(write, userId);
    write.changed('members');
    return updateMembership(write, userId, { role: edit.role, status: edit.status });
  });
}

/** The former owner stays on as an admin. */
export function transferOwnership(
  context: AppContext,
  caller: Caller,
  newOwnerId: string,
): Promise<Team> {
  return writeAsMember(context, caller, async (write) => {
    const newOwner = await getMember(write, newOwnerId);
    if (newOwner.status !== 'active' || newOwner.role === 'owner') {
      throw new ApiError('CONFLICT', 'Choose someone else who is in the team.');
    }
    await updateMembership(write, write.userId, { role: 'admin' });
    await updateMembership(write, newOwnerId, { role: 'owner' });
    write.changed('members', 'team');
    return updateTeam(write.db, write.teamId, { owner_id: newOwnerId });
  });
}
