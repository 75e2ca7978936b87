import { canManage } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function DirectoryRows() {
  const navigation = useNavigation();
  const mayManage = canManage(useMembership().role);
  return (
    <RowGroup title="Directory">
      <Row icon="calendar-outline" label="Events" onPress={() => navigation.navigate('Events')} />
      <Row icon="pricetags-outline" label="Tags" onPress={() => navigation.navigate('Tags')} />
      <Row
        icon="options-outline"
        label="Custom fields"
        onPress={() => navigation.navigate('CustomFields')}
      />
      {mayManage && (
        <Row
          icon="git-merge-outline"
          label="Likely duplicates"
          onPress={() => navigation.navigate('Duplicates')}
        />
      )}
      {mayManage && (
        <Row
          icon="trash-outline"
          label="Deleted contacts"
          onPress={() => navigation.navigate('DeletedContacts')}
        />
      )}
    </RowGroup>
  );
}
