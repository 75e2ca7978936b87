import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { radius, spacing, textGrowth, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

/** An icon over its label. Those in one `SquareButtonRow` share its width equally. */
export function SquareButton({ icon, label, ...press }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <Touchable aria-label={label} style={styles.button} {...press}>
      <Icon name={icon} size={22} colour="accent" />
      <Text variant="caption" colour="accent" centred maxFontSizeMultiplier={textGrowth.bar}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SquareButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles(stylesFor).row}>{children}</View>;
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    button: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: 10,
      borderRadius: radius.lg,
      backgroundColor: colours.accentSurface,
    },
  });
