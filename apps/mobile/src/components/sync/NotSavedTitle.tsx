import { StyleSheet, View } from 'react-native';
import { useNotSavedActions } from '../../hooks/useNotSavedActions';
import type { OutboxItem } from '../../sync/outbox/outboxItem';
import { sizes, spacing } from '../../theme';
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
          <Button
            label="Dismiss all"
            variant="danger"
            onPress={dismiss.run}
            style={styles.button}
          />
          <Button label="Retry all" variant="secondary" onPress={retry.run} style={styles.button} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: sizes.target },
});
