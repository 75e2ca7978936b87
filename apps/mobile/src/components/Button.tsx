import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, sizes, spacing, textGrowth, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ink: 'onPrimary', surface: 'primary' },
  secondary: tones.accent,
  danger: tones.danger,
  plain: { ink: 'accent', surface: null },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner, and takes no taps. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props) {
  const { colours } = useTheme();
  const { ink, surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        surface ? { backgroundColor: colours[surface] } : styles.plain,
        busy && styles.busy,
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colours[ink]} />}
      {icon && !busy && <Icon name={icon} colour={ink} />}
      <Text
        variant="strong"
        colour={ink}
        centred
        maxFontSizeMultiplier={textGrowth.control}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  plain: { minHeight: sizes.target, paddingHorizontal: spacing.sm },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
