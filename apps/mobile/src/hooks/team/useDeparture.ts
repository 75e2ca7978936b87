import { useAction } from '../useAction';
import { useMembership } from '../useMembership';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useTeamChanges } from './useTeamChanges';

/** Asks before a step that wipes this phone, naming any work that only this phone has. */
function useWipeConfirmation() {
  const { unsentWork } = useSession();
  const { dialogs } = useServices();
  return (question: { title: string; message: string; confirmLabel: string }) => {
    const unsent = unsentWork();
    const warning = unsent ? `You will lose ${unsent} that your team doesn't have yet.\n\n` : '';
    return dialogs.confirm({ ...question, message: warning + question.message, destructive: true });
  };
}

export function useLeaveTeam() {
  const { team } = useMembership();
  const { leaveTeam } = useTeamChanges();
  const confirm = useWipeConfirmation();
  return useAction("Couldn't leave the team", async () => {
    const confirmed = await confirm({
      title: `Leave ${team.name}?`,
      message:
        'The contacts and notes you added stay with the team, and your open tasks go to its owner.',
      confirmLabel: 'Leave',
    });
    if (confirmed) await leaveTeam();
  });
}

/** Works with or without a team. */
export function useDeleteAccount() {
  const { deleteAccount } = useSession();
  const confirm = useWipeConfirmation();
  return useAction("Couldn't delete your account", async () => {
    const confirmed = await confirm({
      title: 'Delete your account?',
      message:
        'Your name, email and digital card are erased for good. Contacts and notes that you added stay with their team.',
      confirmLabel: 'Delete account',
    });
    if (confirmed) await deleteAccount();
  });
}
