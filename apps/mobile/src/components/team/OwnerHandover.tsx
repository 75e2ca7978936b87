import { memberName } from '@cardhaul/domain';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTeamChanges } from '../../hooks/team/useTeamChanges';
import { useToast } from '../../hooks/useToast';
import { currentMembers } from '../../lib/members';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { Avatar } from '../Avatar';
import { OptionSheet } from '../OptionSheet';
import { DeleteTeamSheet } from './DeleteTeamSheet';

/** The sheet that is open, if any. */
export type HandoverStep = 'choose' | 'transfer' | 'delete' | null;

type Props = {
  step: HandoverStep;
  onStep: (step: HandoverStep) => void;
  onTransferred?: () => void;
  onDeleted?: () => void;
};

/** The sheets through which an owner gives up the team, by transferring it or by deleting it. */
export function OwnerHandover({ step, onStep, onTransferred, onDeleted }: Props) {
  const { dialogs } = useServices();
  const { transferTeam } = useTeamChanges();
  const toast = useToast();
  const teammates = currentMembers(useRecords('members')).filter(({ role }) => role !== 'owner');
  const close = () => onStep(null);

  const transfer = useAction("Couldn't transfer the team", async (userId: string) => {
    const newOwner = memberName(teammates.find(({ id }) => id === userId));
    const confirmed = await dialogs.confirm({
      title: `Make ${newOwner} the owner?`,
      message: 'You become an admin. Only the new owner can give the team back, or delete it.',
      confirmLabel: 'Transfer',
    });
    if (!confirmed) return;
    await transferTeam(userId);
    toast(`${newOwner} now owns the team`);
    onTransferred?.();
  });

  const ways: SheetAction[] = [
    {
      icon: 'swap-horizontal',
      label: 'Transfer ownership',
      detail:
        teammates.length > 0 ? 'The team carries on without you' : 'No one else is in the team',
      disabled: teammates.length === 0,
      onPress: () => onStep('transfer'),
    },
    {
      icon: 'trash-outline',
      label: 'Delete team',
      detail: 'Everyone loses its contacts',
      destructive: true,
      onPress: () => onStep('delete'),
    },
  ];

  const newOwners = teammates.map((member) => ({
    value: member.id,
    label: memberName(member),
    detail: member.email,
    leading: <Avatar name={memberName(member)} />,
  }));

  return (
    <>
      <ActionSheet
        visible={step === 'choose'}
        onClose={close}
        title="First, transfer or delete your team"
        actions={ways}
      />
      <OptionSheet
        visible={step === 'transfer'}
        onClose={close}
        title="Choose the new owner"
        options={newOwners}
        value={undefined}
        onChange={transfer.run}
      />
      <DeleteTeamSheet visible={step === 'delete'} onClose={close} onDeleted={onDeleted} />
    </>
  );
}
