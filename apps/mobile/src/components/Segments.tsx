import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { fonts, radius, shadows, sizes, spacing, textGrowth, type Theme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Segment<Value> = { value: Value; label: string; count?: number };

type Props<Value> = {
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** Tabs switch what the screen shows; radios set a value. */
  role?: 'tab' | 'radio';
};

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
}: Props<Value>) {
  const styles = useStyles(stylesFor);
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map(({ value: offered, label, count }) => {
        const chosen = offered === value;
        return (
          <Touchable
            key={offered}
            role={role}
            aria-label={label}
            aria-valuetext={count ? String(count) : undefined}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(offered)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.thumb]}>
              <Text
                variant="label"
                colour={chosen ? 'text' : 'mutedText'}
                numberOfLines={1}
                maxFontSizeMultiplier={textGrowth.bar}
                style={styles.label}
              >
                {label}
              </Text>
              {count ? (
                <Text
                  variant="caption"
                  colour={chosen ? 'accent' : 'mutedText'}
                  maxFontSizeMultiplier={textGrowth.bar}
                >
                  {count}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colours.mutedSurface },
    segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.target, padding: INSET },
    face: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.md - INSET,
    },
    thumb: { backgroundColor: colours.thumb, boxShadow: shadows.low },
    label: { flexShrink: 1, fontFamily: fonts.semibold },
  });
