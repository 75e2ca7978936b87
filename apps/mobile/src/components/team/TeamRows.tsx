import { canManage, type Plan } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { useRecords } from '../../hooks/useRecords';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { currentMembers } from '../../lib/members';
import { PLAN_TITLES } from '../plan/productWords';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function TeamRows() {
  const navigation = useNavigation();
  const { team, role } = useMembership();
  const memberCount = currentMembers(useRecords('members')).length;
  const plan = useSavedQuery<Plan>('plan').data;
  return (
    <RowGroup title={team.name}>
      <Row
        icon="people-outline"
        label="Members"
        value={memberCount > 0 ? String(memberCount) : undefined}
        onPress={() => navigation.navigate('Members')}
      />
      {canManage(role) && (
        <Row
          icon="person-add-outline"
          label="Invite people"
          onPress={() => navigation.navigate('Invite')}
        />
      )}
      <Row
        icon="sparkles-outline"
        label="Plan"
        value={plan && PLAN_TITLES[plan.name]}
        onPress={() => navigation.navigate('Plan')}
      />
      <Row
        icon="settings-outline"
        label="Team settings"
        onPress={() => navigation.navigate('TeamSettings')}
      />
    </RowGroup>
  );
}
