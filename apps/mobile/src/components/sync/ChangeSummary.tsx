import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceValue } from '../../hooks/useWorkspace';
import { formatMoment } from '../../lib/dates';
import { changeKind, changeSubject } from '../../lib/unsent/describeChange';
import type { OutboxItem, WritableName } from '../../sync/outbox/outboxItem';
import { spacing } from '../../theme';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

type Props = { item: OutboxItem };

const ICONS: Record<WritableName, IconName> = {
  contacts: 'person-outline',
  notes: 'document-text-outline',
  tasks: 'checkbox-outline',
  tags: 'pricetag-outline',
  events: 'calendar-outline',
  fields: 'options-outline',
};

/** What a change is to, what kind it is, and when it was made. */
export function ChangeSummary({ item }: Props) {
  const { now } = useServices();
  const subject = useWorkspaceValue(({ records }) => changeSubject(item, records));
  const kind = changeKind(item);
  const time = formatMoment(item.made_at, now());
  return (
    <View style={styles.summary}>
      <IconTile icon={ICONS[item.table]} tone={item.refusal ? 'danger' : 'accent'} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {subject || kind}
        </Text>
        <Text variant="detail" colour="mutedText">
          {subject ? `${kind} · ${time}` : time}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
