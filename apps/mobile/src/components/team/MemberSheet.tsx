import { memberName, type Member } from '@cardhaul/domain';
import { View } from 'react-native';
import { useAfterSheet } from '../../hooks/useAfterSheet';
import type { MemberActions } from '../../hooks/team/useMemberActions';
import { ROLE_NAMES } from '../../lib/members';
import { Sheet, type SheetProps } from '../Sheet';
import { SheetRow } from '../SheetRow';

type Props = Omit<SheetProps, 'title'> & { member: Member; actions: MemberActions };

const ROLE_CHOICES = [
  {
    role: 'admin',
    icon: 'shield-checkmark-outline',
    detail: 'Edits, and manages the team',
  },
  { role: 'member', icon: 'scan-outline', detail: 'Scans cards and edits contacts' },
  { role: 'viewer', icon: 'eye-outline', detail: 'Only searches and reads' },
] as const;

export function MemberSheet({ member, actions, ...sheet }: Props) {
  const { closeThen, onClosed } = useAfterSheet(sheet.onClose);
  return (
    <Sheet {...sheet} title={memberName(member)} onClosed={onClosed}>
      {member.status === 'active' && (
        <>
          <View role="radiogroup" aria-label="Role">
            {ROLE_CHOICES.map(({ role, ...choice }) => (
              <SheetRow
                key={role}
                {...choice}
                role="radio"
                label={ROLE_NAMES[role]}
                checked={role === member.role}
                onPress={() => closeThen(() => actions.changeRole.run(member, role))}
              />
            ))}
          </View>
          <SheetRow
            icon="person-remove-outline"
            label="Remove from team"
            destructive
            onPress={() => closeThen(() => actions.remove.run(member))}
          />
        </>
      )}
      {member.status === 'removed' && (
        <SheetRow
          icon="person-add-outline"
          label="Invite again"
          detail="Lets them join with the invite code"
          onPress={() => closeThen(() => actions.readmit.run(member))}
        />
      )}
      {member.status === 'invited' && (
        <SheetRow
          icon="close-circle-outline"
          label="Withdraw invitation"
          detail="The invite code stops working for them"
          destructive
          onPress={() => closeThen(() => actions.withdrawInvitation.run(member))}
        />
      )}
    </Sheet>
  );
}
