import { StyleSheet, View } from 'react-native';
import type { CaptureMode } from '../../hooks/scan/useCapture';
import { useStyles } from '../../hooks/useTheme';
import { radius, sizes, spacing, textGrowth, type Theme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { value: CaptureMode; onChange: (mode: CaptureMode) => void };

const MODES = [
  { mode: 'single', label: 'Single' },
  { mode: 'two-sided', label: 'Both sides' },
  { mode: 'batch', label: 'Batch' },
] as const;

export function CaptureModes({ value, onChange }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View role="radiogroup" style={styles.modes}>
      {MODES.map(({ mode, label }) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={styles.target}
        >
          <View style={[styles.pill, mode === value && styles.chosen]}>
            <Text
              variant="label"
              colour={mode === value ? 'black' : 'white'}
              maxFontSizeMultiplier={textGrowth.bar}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    modes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
    target: { minHeight: sizes.target, justifyContent: 'center' },
    pill: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      overflow: 'hidden',
    },
    chosen: { backgroundColor: colours.white },
  });
