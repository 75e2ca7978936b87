import { canWrite, memberName, type Member, type Role } from '@cardhaul/domain';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useTeamChanges } from './useTeamChanges';
import { useToast } from '../useToast';

/** What an owner or admin can do about a teammate. */
export function useMemberActions() {
  const { dialogs } = useServices();
  const { editMember, removeMember } = useTeamChanges();
  const toast = useToast();

  const changeRole = useAction(
    "Couldn't change the role",
    async (member: Member, role: Exclude<Role, 'owner'>) => {
      if (role === member.role) return;
      const question = {
        title: `Make ${memberName(member)} a viewer?`,
        message: "They won't be able to scan or edit, and their open tasks go to the team's owner.",
        confirmLabel: 'Make viewer',
      };
      if (canWrite(role) || (await dialogs.confirm(question))) await editMember(member, { role });
    },
  );

  const remove = useAction("Couldn't remove them", async (member: Member) => {
    const confirmed = await dialogs.confirm({
      title: `Remove ${memberName(member)}?`,
      message:
        "Their phone loses the team's contacts, and anything it has not sent yet. What they added stays, their open tasks go to the owner, and the invite code changes.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) await removeMember(member);
  });

  const readmit = useAction("Couldn't invite them", async (member: Member) => {
    await editMember(member, { status: 'invited' });
    toast('They can now join with the invite code');
  });

  const withdrawInvitation = useAction("Couldn't withdraw the invitation", removeMember);

  return { changeRole, remove, readmit, withdrawInvitation };
}

export type MemberActions = ReturnType<typeof useMemberActions>;
