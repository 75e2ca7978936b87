import type { Task } from '@cardhaul/domain';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useRefresh } from '../../hooks/useRefresh';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { TaskView } from '../../lib/taskLists';
import { spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE } from '../AddButton';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { SectionTitle } from '../SectionTitle';
import { ReminderNotice } from './ReminderNotice';
import { TaskCard } from './TaskCard';

type Props = { view: TaskView; tasks: Task[]; now: Date };

export function TaskList({ view, tasks, now }: Props) {
  const refresh = useRefresh();
  const list = useRef<FlashListRef<Task>>(null);
  useScrollToTop(list);

  if (tasks.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={styles.empty}
      >
        <NoTasks view={view} />
      </ScrollView>
    );
  }

  const firstDone = tasks.find((task) => task.status === 'done');
  const hasOpenTasks = firstDone !== tasks[0];
  return (
    <FlashList
      ref={list}
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item === firstDone && <SectionTitle>Completed</SectionTitle>}
          <TaskCard task={item} now={now} />
        </View>
      )}
      ListHeaderComponent={view === 'mine' && hasOpenTasks ? <ReminderNotice /> : null}
      // Otherwise the list would follow a ticked task down to the completed ones.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.items}
      {...refresh}
    />
  );
}

const EMPTY_STATES = {
  mine: {
    icon: 'checkbox-outline',
    title: 'Nothing on your list',
    message: 'Follow-ups that are assigned to you show here.',
  },
  all: {
    icon: 'checkbox-outline',
    title: 'No tasks yet',
    message: 'Give each new contact a next step, so that no lead goes cold.',
  },
  overdue: {
    icon: 'checkmark-done',
    title: 'Nothing is overdue',
    message: 'Your team is on top of its follow-ups.',
  },
} as const;

function NoTasks({ view }: Pick<Props, 'view'>) {
  const { hasPulled, isOffline } = useSyncStatus();
  if (hasPulled) return <EmptyState {...EMPTY_STATES[view]} />;
  if (!isOffline) return <Loading label="Loading your team's tasks…" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Waiting for a connection"
      message="Your team's tasks will load as soon as there is one."
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE },
  items: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  item: { gap: spacing.sm, paddingBottom: spacing.md },
});
