import { canWrite, type Member, type MemberEdit, type Team } from '@cardhaul/domain';
import type { AppContext } from '../context';
import { findMember, updateMembership } from '../db/memberships';
import { giveOpenTasksToOwner } from '../db/tasks';
import { updateTeam } from '../db/teams';
import { ApiError, notFound, staleVersion } from '../lib/errors';
import { expel } from './departures';
import { writeAsMember, type Caller, type MemberWrite } from './teamWrite';

async function requireTeammate(write: MemberWrite, userId: string): Promise<Member> {
  const member = await findMember(write, userId);
  if (!member) throw notFound('member');
  return member;
}

/** For someone who was invited again, this takes the invitation back. */
export async function removeMember(write: MemberWrite, userId: string): Promise<Member> {
  const member = await requireTeammate(write, userId);
  if (write.isRepeat || member.status === 'removed') return member;
  if (member.role === 'owner') throw new ApiError('FORBIDDEN', "The owner can't be removed.");
  if (member.status === 'active') return expel(write, userId);
  return updateMembership(write, userId, { status: 'removed', left_by_choice: false });
}

function checkEdit(member: Member, { role, status }: MemberEdit): void {
  if (member.role === 'owner') {
    throw new ApiError('FORBIDDEN', "The owner's role changes only when they transfer the team.");
  }
  if (member.email === '') throw new ApiError('CONFLICT', 'That account has been deleted.');
  const isActive = member.status === 'active';
  if (isActive && status === 'invited') {
    throw new ApiError('CONFLICT', 'That person is already in the team.');
  }
  const changesRole = role !== undefined && role !== member.role;
  if (!isActive && (changesRole || status === 'active')) {
    throw new ApiError(
      'CONFLICT',
      'That person is no longer in the team. Invite them to join again.',
    );
  }
}

export async function editMember(
  write: MemberWrite,
  userId: string,
  edit: MemberEdit,
): Promise<Member> {
  const member = await requireTeammate(write, userId);
  if (write.isRepeat) return member;
  checkEdit(member, edit);
  if (edit.version !== member.version) throw staleVersion(member);
  if (edit.status === 'removed') return removeMember(write, userId);

  if (edit.role && !canWrite(edit.role)) await giveOpenTasksToOwner(write, userId);
  return updateMembership(write, userId, { role: edit.role, status: edit.status });
}

/** The former owner stays on as an admin. */
export function transferOwnership(
  context: AppContext,
  caller: Caller,
  newOwnerId: string,
): Promise<Team> {
  return writeAsMember(context, caller, async (write) => {
    const newOwner = await requireTeammate(write, newOwnerId);
    if (newOwner.status !== 'active' || newOwner.role === 'owner') {
      throw new ApiError('CONFLICT', 'Choose someone else who is in the team.');
    }
    await updateMembership(write, write.userId, { role: 'admin' });
    await updateMembership(write, newOwnerId, { role: 'owner' });
    write.changed('team');
    return updateTeam(write, { owner_id: newOwnerId });
  });
}
