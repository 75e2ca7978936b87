import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

/** A state or a role in a word or two. It takes no taps. */
export function StatusPill({ label, tone = 'neutral', icon }: Props) {
  const { colours } = useTheme();
  const { ink, surface } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colours[surface] }]}>
      {icon && <Icon name={icon} size={13} colour={ink} />}
      <Text variant="caption" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
