import Constants from 'expo-constants';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { ScrollScreen } from '../components/ScrollScreen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { DirectoryRows } from '../components/team/DirectoryRows';
import { PhoneRows } from '../components/team/PhoneRows';
import { ProfileCard } from '../components/team/ProfileCard';
import { TeamRows } from '../components/team/TeamRows';
import { Text } from '../components/Text';
import { useRefresh } from '../hooks/useRefresh';
import type { TabProps } from '../navigation/routes';

export function TeamScreen({ navigation }: TabProps<'Team'>) {
  const refresh = useRefresh();
  const openAccount = () => navigation.navigate('Account');
  return (
    <ScrollScreen title="Team" banner={<OfflineBanner />} refresh={refresh}>
      <ProfileCard onPress={openAccount} />
      <TeamRows />
      <PhoneRows />
      <DirectoryRows />
      <RowGroup title="You">
        <Row
          icon="person-outline"
          label="Account"
          detail="Name, appearance, sign out"
          onPress={openAccount}
        />
      </RowGroup>
      <Text variant="caption" colour="mutedText" centred>
        Cardhaul {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}
