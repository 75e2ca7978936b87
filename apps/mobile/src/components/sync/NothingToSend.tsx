import { useNavigation } from '@react-navigation/native';
import { useScans } from '../../hooks/scan/useScans';
import { plural } from '../../lib/plural';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** A scan that has been read is not the team's until it is saved, so this must not say "all done". */
export function NothingToSend() {
  const navigation = useNavigation();
  const unsaved = useScans().length;
  if (unsaved === 0) {
    return (
      <EmptyState
        icon="cloud-done-outline"
        title="Everything is sent"
        message="Your team has all your changes."
      />
    );
  }
  return (
    <EmptyState
      icon="albums-outline"
      title={`${plural(unsaved, 'scan')} left to save`}
      message="Your team gets a card once you save it. Everything else is sent."
    >
      <Button label="Review scans" onPress={() => navigation.navigate('Pile')} />
    </EmptyState>
  );
}
