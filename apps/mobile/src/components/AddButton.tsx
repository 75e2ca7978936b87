import { StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useTheme';
import { radius, shadows, sizes, spacing, type Theme } from '../theme';
import { IconButton } from './IconButton';

type Props = { label: string; onPress: () => void };

/** The padding under a list that lets its last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + 2 * spacing.lg;

/** Floats at the bottom right of a `Screen`. */
export function AddButton({ label, onPress }: Props) {
  const styles = useStyles(stylesFor);
  const bottom = useBottomInset() + spacing.lg;
  return (
    <IconButton
      icon="add"
      label={label}
      colour="onPrimary"
      size={30}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      width: sizes.addButton,
      height: sizes.addButton,
      borderRadius: radius.lg,
      backgroundColor: colours.primary,
      boxShadow: shadows.high,
    },
  });
