import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { radius, spacing, textGrowth, type Theme } from '../../theme';
import { Text } from '../Text';

type Props = { hint: string; highlighted: boolean };

const CARD_SHAPE = 85 / 55;
// Wide enough to reach the edges of any phone's screen.
const SHADE_WIDTH = 700;

/** Where to hold the card. The shade around it is one wide border, so it follows the outline. */
export function CardOutline({ hint, highlighted }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.stage}>
      <View style={styles.card}>
        <View style={styles.shade} />
        <View style={[styles.outline, highlighted && styles.highlighted]} />
      </View>
      <Text
        aria-live="polite"
        variant="label"
        colour="white"
        centred
        maxFontSizeMultiplier={textGrowth.bar}
      >
        {hint}
      </Text>
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    stage: {
      flex: 1,
      justifyContent: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      pointerEvents: 'none',
    },
    card: { flexShrink: 1, width: '100%', aspectRatio: CARD_SHAPE, alignSelf: 'center' },
    shade: {
      position: 'absolute',
      inset: -SHADE_WIDTH,
      borderWidth: SHADE_WIDTH,
      borderRadius: SHADE_WIDTH + radius.lg,
      borderColor: colours.scrim,
      // Unless the view clips, iOS draws its border into a bitmap, here one of 74 MB.
      overflow: 'hidden',
    },
    outline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderRadius: radius.lg,
      borderColor: colours.white,
    },
    highlighted: { borderWidth: 4, borderColor: colours.toastAccent },
  });
