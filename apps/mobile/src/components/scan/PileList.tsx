import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefresh } from '../../hooks/useRefresh';
import { PILE_GROUPS, type PileEntry, type PileGroup } from '../../lib/pile';
import { plural } from '../../lib/plural';
import { spacing } from '../../theme';
import { Divider } from '../Divider';
import { ProgressBar } from '../ProgressBar';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { PileRow } from './PileRow';

type Props = { entries: PileEntry[]; onOpen: (entry: PileEntry) => void };

const HEADINGS: Record<PileGroup, string> = {
  'needs-look': 'Needs a look',
  ready: 'Ready',
  waiting: 'Waiting',
  failed: 'Failed',
};

/** Each group's heading, then its entries. */
function rowsOf(entries: PileEntry[]): (string | PileEntry)[] {
  return PILE_GROUPS.flatMap((group) => {
    const members = entries.filter((entry) => entry.group === group);
    return members.length > 0 ? [`${HEADINGS[group]} · ${members.length}`, ...members] : [];
  });
}

export function PileList({ entries, onOpen }: Props) {
  const refresh = useRefresh();
  const paddingBottom = useBottomInset();
  const done = entries.filter(({ group }) => group !== 'waiting').length;
  const progress = `${done} of ${plural(entries.length, 'card')} processed`;
  return (
    <FlashList
      {...refresh}
      data={rowsOf(entries)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.scan.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View style={styles.progress}>
          <Text variant="strong">{progress}</Text>
          <ProgressBar value={done / entries.length} label="Cards processed" />
        </View>
      }
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <View style={styles.heading}>
            <SectionTitle>{row}</SectionTitle>
          </View>
        ) : (
          <>
            <PileRow entry={row} onPress={() => onOpen(row)} />
            <Divider />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
