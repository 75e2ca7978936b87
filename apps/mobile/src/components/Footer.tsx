import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useTheme';
import { spacing, type Theme } from '../theme';

type Props = { children: ReactNode };

/** The bar that holds a screen's main buttons, clear of the home bar. */
export function Footer({ children }: Props) {
  const styles = useStyles(stylesFor);
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.border,
      backgroundColor: colours.background,
    },
  });
