import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, tones, type Tone } from '../theme';
import { Text } from './Text';

type Props = { label: string; tone?: Tone };

/** A state or a role in a word or two. It takes no taps. */
export function StatusPill({ label, tone = 'neutral' }: Props) {
  const { colours } = useTheme();
  const { ink, surface } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colours[surface] }]}>
      <Text variant="caption" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
});
