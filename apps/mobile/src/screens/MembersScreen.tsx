import { canManage, type Member } from '@cardhaul/domain';
import { useState } from 'react';
import { AfterFirstLoad } from '../components/AfterFirstLoad';
import { Button } from '../components/Button';
import { RowGroup } from '../components/RowGroup';
import { ScrollScreen } from '../components/ScrollScreen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { MemberRow } from '../components/team/MemberRow';
import { MemberSheet } from '../components/team/MemberSheet';
import { useMemberActions } from '../hooks/team/useMemberActions';
import { useMembership } from '../hooks/useMembership';
import { useRecords } from '../hooks/useRecords';
import { useRefresh } from '../hooks/useRefresh';
import { useSheet } from '../hooks/useSheet';
import { currentMembers, formerMembers } from '../lib/members';
import { plural } from '../lib/plural';
import type { ScreenProps } from '../navigation/routes';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { user, role } = useMembership();
  const members = useRecords('members');
  const refresh = useRefresh();
  const actions = useMemberActions();
  const [chosenId, setChosenId] = useState<string>();
  const sheet = useSheet();

  const current = currentMembers(members);
  const chosen = members.find((member) => member.id === chosenId);
  const isBusy = Object.values(actions).some((action) => action.pending);

  function choose(member: Member) {
    if (isBusy) return;
    setChosenId(member.id);
    sheet.open();
  }

  function renderMember(member: Member) {
    const isYou = member.id === user.id;
    const mayChange = canManage(role) && !isYou && member.role !== 'owner';
    return (
      <MemberRow
        key={member.id}
        member={member}
        isYou={isYou}
        busy={isBusy && member === chosen}
        onPress={mayChange ? () => choose(member) : undefined}
      />
    );
  }

  const inviteButton = (
    <Button
      icon="person-add-outline"
      label="Invite people"
      onPress={() => navigation.navigate('Invite')}
    />
  );
  return (
    <ScrollScreen
      title="Members"
      banner={<OfflineBanner />}
      refresh={refresh}
      footer={canManage(role) && inviteButton}
    >
      <AfterFirstLoad subject="members">
        <RowGroup
          title={plural(current.length, 'person', 'people')}
          footnote={
            canManage(role) ? undefined : 'Owners and admins invite people and set their roles.'
          }
        >
          {current.map(renderMember)}
        </RowGroup>
      </AfterFirstLoad>
      {canManage(role) && (
        <RowGroup
          title="Former members"
          footnote="Someone who was removed can rejoin only after being invited again."
        >
          {formerMembers(members).map(renderMember)}
        </RowGroup>
      )}
      {chosen && <MemberSheet {...sheet.props} member={chosen} actions={actions} />}
    </ScrollScreen>
  );
}
