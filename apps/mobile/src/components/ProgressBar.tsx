import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { radius, type ColourName } from '../theme';

type Props = {
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says. */
  label: string;
  colour?: ColourName;
};

export function ProgressBar({ value, label, colour = 'accent' }: Props) {
  const { colours } = useTheme();
  const percent = Math.round(Math.min(value || 0, 1) * 100);
  const shownPercent = useDerivedValue(() => withTiming(percent));
  const width = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colours.border }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colours[colour] }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
});
