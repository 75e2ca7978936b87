import { StyleSheet, View } from 'react-native';
import { useNotSavedActions } from '../../hooks/useNotSavedActions';
import type { OutboxItem } from '../../sync/outbox/outboxItem';
import { Button } from '../Button';
import { SectionTitle } from '../SectionTitle';

type Props = { items: OutboxItem[] };

export function NotSavedTitle({ items }: Props) {
  const { retry, dismiss } = useNotSavedActions(items);
  return (
    <View style={styles.title}>
      <SectionTitle>Not saved</SectionTitle>
      {items.length > 1 && (
        <View style={styles.buttons}>
          <Button label="Dismiss all" variant="plain" onPress={dismiss.run} />
          <Button label="Retry all" variant="plain" onPress={retry.run} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
