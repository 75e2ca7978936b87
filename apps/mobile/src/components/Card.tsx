import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { radius, spacing, type Theme } from '../theme';

/** `flush` drops the padding and gaps, for rows that run from edge to edge. */
type Props = ViewProps & { flush?: boolean };

export function Card({ flush, style, ...rest }: Props) {
  const styles = useStyles(stylesFor);
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colours.border,
      backgroundColor: colours.surface,
    },
    padded: { gap: spacing.md, padding: spacing.lg },
  });
