import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { radius, sizes, spacing, textGrowth, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** "chevron-down" for a pill that opens a sheet. */
  trailingIcon?: IconName;
  /** What a screen reader says, when the label alone is not enough. */
  spokenLabel?: string;
};

/** A filter or a quick choice. Its target is taller than it looks, so rows need no gap between. */
export function Pill({ label, onPress, selected, icon, trailingIcon, spokenLabel }: Props) {
  const styles = useStyles(stylesFor);
  const iconColour = selected ? 'onPrimary' : 'mutedText';
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} colour={iconColour} />}
        <Text
          variant="label"
          colour={selected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={textGrowth.control}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} colour={iconColour} />}
      </View>
    </Touchable>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.target,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    pill: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colours.border,
      backgroundColor: colours.surface,
    },
    selected: { borderColor: colours.primary, backgroundColor: colours.primary },
    label: { flexShrink: 1 },
  });
