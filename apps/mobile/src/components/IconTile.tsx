import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'accent', size = 34 }: Props) {
  const { colours } = useTheme();
  const { ink, surface } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colours[surface] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} colour={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
