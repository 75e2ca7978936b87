import { mergeContactFields, type Contact } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { compareContacts } from '../../lib/comparison';
import { sortFields } from '../../lib/customFields';
import { spacing } from '../../theme';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

type Props = { first: Contact; second: Contact; keepsFirst: boolean };

/** Two contacts side by side, marking the values that merging would move into a note. */
export function Comparison({ first, second, keepsFirst }: Props) {
  const setup = {
    tags: useRecords('tags'),
    events: useRecords('events'),
    fields: sortFields(useRecords('fields')),
  };
  const { lostValues } = keepsFirst
    ? mergeContactFields(first, second)
    : mergeContactFields(second, first);
  return (
    <RowGroup>
      {compareContacts([first, second], setup).map(({ field, label, texts: [left, right] }) => {
        const clashes = lostValues.some((lost) => lost.field === field);
        return (
          <View key={field} accessible style={styles.field}>
            <Text variant="caption" colour="mutedText">
              {label}
            </Text>
            <View style={styles.columns}>
              <Cell text={left} displaced={clashes && !keepsFirst} />
              <Cell text={right} displaced={clashes && keepsFirst} />
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}

function Cell({ text, displaced }: { text: string | undefined; displaced: boolean }) {
  return (
    <View style={styles.cell}>
      <Text variant="detail" colour={text && !displaced ? 'text' : 'mutedText'}>
        {text || '—'}
      </Text>
      {displaced && (
        <Text variant="caption" colour="accent">
          Kept in a note
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2, paddingVertical: 10, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.xl },
  cell: { flex: 1 },
});
