import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScrollScreen } from '../components/ScrollScreen';
import { ChangeSummary } from '../components/sync/ChangeSummary';
import { NothingToSend } from '../components/sync/NothingToSend';
import { NotSavedCard } from '../components/sync/NotSavedCard';
import { NotSavedTitle } from '../components/sync/NotSavedTitle';
import { SendNowButton } from '../components/sync/SendNowButton';
import { WaitingTitle } from '../components/sync/WaitingTitle';
import { useBottomInset } from '../hooks/useBottomInset';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useWorkspaceValue } from '../hooks/useWorkspace';
import type { OutboxItem } from '../sync/outbox/outboxItem';
import { spacing } from '../theme';

const TITLE = 'Unsent work';

type Line = OutboxItem | 'notSavedTitle' | 'waitingTitle';

const keyOf = (line: Line) => (typeof line === 'string' ? line : line.id);

export function UnsentScreen() {
  const { isOffline, waitingScans } = useSyncStatus();
  const waiting = useWorkspaceValue((workspace) => workspace.listWaiting());
  const notSaved = useWorkspaceValue((workspace) => workspace.listNotSaved());
  const bottomInset = useBottomInset();
  const isWaiting = waiting.length + waitingScans > 0;

  const lines: Line[] = [
    ...(notSaved.length > 0 ? (['notSavedTitle', ...notSaved] as const) : []),
    ...(isWaiting ? (['waitingTitle', ...waiting] as const) : []),
  ];

  const offlineNotice = isOffline ? (
    <Notice
      icon="cloud-offline-outline"
      title="You're offline"
      message="Your work is safe on this phone, and goes to your team by itself once you're connected."
    />
  ) : null;

  function draw(line: Line) {
    if (line === 'notSavedTitle') return <NotSavedTitle items={notSaved} />;
    if (line === 'waitingTitle') return <WaitingTitle scans={waitingScans} />;
    if (line.refusal) return <NotSavedCard key={line.id} item={line} />;
    return (
      <Card style={styles.waiting}>
        <ChangeSummary item={line} />
      </Card>
    );
  }

  if (lines.length === 0) {
    return (
      <ScrollScreen title={TITLE}>
        {offlineNotice}
        <NothingToSend />
      </ScrollScreen>
    );
  }

  return (
    <Screen title={TITLE} footer={isWaiting && <SendNowButton />}>
      <FlashList
        data={lines}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={styles.line}>{draw(item)}</View>}
        ListHeaderComponent={offlineNotice}
        ListHeaderComponentStyle={styles.line}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + bottomInset }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: spacing.sm },
  waiting: { paddingVertical: spacing.md },
});
