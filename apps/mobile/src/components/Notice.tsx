import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { fonts, radius, sizes, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  amber: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
};

/** A tinted box that explains a state of the screen. */
export function Notice({ message, title, tone = 'neutral', icon = ICONS[tone], action }: Props) {
  const { colours } = useTheme();
  const { ink, surface } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colours[surface] }]}>
      <Icon name={icon} colour={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" style={styles.emphasis}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text
              variant="label"
              colour={tone === 'neutral' ? 'accent' : ink}
              style={styles.emphasis}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  words: { flex: 1 },
  emphasis: { fontFamily: fonts.semibold },
  action: {
    minHeight: sizes.target,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
