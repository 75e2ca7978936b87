import { canWrite, memberName } from '@cardhaul/domain';
import { useMembership } from '../../hooks/useMembership';
import { useRecords } from '../../hooks/useRecords';
import { currentMembers } from '../../lib/members';
import { Avatar } from '../Avatar';
import { OptionField } from '../OptionField';

type Props = { value: string; onChange: (userId: string) => void };

/** Offers the user first, then each teammate who can work on a task. */
export function AssigneeField({ value, onChange }: Props) {
  const { user } = useMembership();
  const teammates = currentMembers(useRecords('members')).filter(
    ({ id, role }) => id !== user.id && canWrite(role),
  );
  const options = [user, ...teammates].map((person) => ({
    value: person.id,
    label: person === user ? `${memberName(user)} (you)` : memberName(person),
    leading: <Avatar name={memberName(person)} />,
  }));
  return (
    <OptionField
      label="Assignee"
      icon="person-outline"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
