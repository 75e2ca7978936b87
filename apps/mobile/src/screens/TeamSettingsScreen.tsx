import { canManage, memberName, teamFieldsSchema } from '@cardhaul/domain';
import { useState } from 'react';
import { FormScreen } from '../components/FormScreen';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { NameForm } from '../components/team/NameForm';
import { OwnerHandover, type HandoverStep } from '../components/team/OwnerHandover';
import { useLeaveTeam } from '../hooks/team/useDeparture';
import { useMembership } from '../hooks/useMembership';
import { useRecords } from '../hooks/useRecords';
import { useTeamChanges } from '../hooks/team/useTeamChanges';
import { formatDay } from '../lib/dates';
import { currentMembers } from '../lib/members';

export function TeamSettingsScreen() {
  const { team, role } = useMembership();
  const members = currentMembers(useRecords('members'));
  const { renameTeam } = useTeamChanges();
  const leave = useLeaveTeam();
  const [step, setStep] = useState<HandoverStep>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const owner = members.find((member) => member.id === team.owner_id);
  const isOwner = role === 'owner';

  function beginHandover(firstStep: HandoverStep, { thenLeave = false } = {}) {
    setIsLeaving(thenLeave);
    setStep(firstStep);
  }

  return (
    <FormScreen title="Team settings" banner={<OfflineBanner />}>
      {canManage(role) && (
        <NameForm
          label="Team name"
          savedName={team.name}
          schema={teamFieldsSchema.shape.name}
          onSave={renameTeam}
        />
      )}
      <RowGroup title="About">
        {!canManage(role) && <Row icon="people-outline" label="Team name" detail={team.name} />}
        <Row icon="key-outline" label="Owner" detail={owner && memberName(owner)} />
        <Row icon="calendar-outline" label="Created" detail={formatDay(team.created_at)} />
      </RowGroup>
      <RowGroup
        title="Your place in the team"
        footnote="Contacts and notes that you added stay with the team if you leave."
      >
        {isOwner && members.length > 1 && (
          <Row
            icon="swap-horizontal"
            label="Transfer ownership"
            onPress={() => beginHandover('transfer')}
          />
        )}
        <Row
          icon="exit-outline"
          label="Leave team"
          destructive
          disabled={leave.pending}
          onPress={isOwner ? () => beginHandover('choose', { thenLeave: true }) : leave.run}
        />
      </RowGroup>
      {isOwner && (
        <RowGroup footnote="Erases the team's contacts, notes, tasks and files, for everyone.">
          <Row
            icon="trash-outline"
            label="Delete team"
            destructive
            onPress={() => beginHandover('delete')}
          />
        </RowGroup>
      )}
      <OwnerHandover
        step={step}
        onStep={setStep}
        onTransferred={isLeaving ? leave.run : undefined}
      />
    </FormScreen>
  );
}
