import { StyleSheet, View } from 'react-native';
import { plural } from '../../lib/plural';
import { spacing } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

type Props = {
  title: string;
  counts: { key: string; count: number }[];
  labelOf: (key: string) => string;
};

/** Counts of contacts, each drawn against the largest. */
export function Bars({ title, counts, labelOf }: Props) {
  const largest = Math.max(...counts.map(({ count }) => count));
  return (
    <RowGroup title={title}>
      <View style={styles.bars}>
        {counts.map(({ key, count }) => (
          <View
            key={key}
            accessible
            aria-label={`${labelOf(key)}: ${plural(count, 'contact')}`}
            style={styles.bar}
          >
            <View style={styles.words}>
              <Text variant="detail" numberOfLines={1} style={styles.label}>
                {labelOf(key)}
              </Text>
              <Text variant="strong">{count}</Text>
            </View>
            <View aria-hidden>
              <ProgressBar value={count / largest} label={labelOf(key)} />
            </View>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.md, padding: spacing.lg },
  bar: { gap: spacing.xs },
  words: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
