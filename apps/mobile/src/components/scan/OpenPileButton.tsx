import { useNavigation } from '@react-navigation/native';
import { useScans } from '../../hooks/scan/useScans';
import { plural } from '../../lib/plural';
import { Button } from '../Button';

/** The way to the pile when there is no camera to show it beside. */
export function OpenPileButton() {
  const navigation = useNavigation();
  const count = useScans().length;
  if (count === 0) return null;
  return (
    <Button
      variant="plain"
      label={`Open the pile, ${plural(count, 'scan')}`}
      onPress={() => navigation.navigate('Pile')}
    />
  );
}
