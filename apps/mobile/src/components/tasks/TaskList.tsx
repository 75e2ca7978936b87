import type { Task } from '@cardhaul/domain';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { useRefresh } from '../../hooks/useRefresh';
import type { TaskView } from '../../lib/taskLists';
import { spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE } from '../AddButton';
import { AfterFirstLoad } from '../AfterFirstLoad';
import { EmptyState } from '../EmptyState';
import { SectionTitle } from '../SectionTitle';
import { ReminderNotice } from './ReminderNotice';
import { TaskCard } from './TaskCard';

type Props = { view: TaskView; tasks: Task[]; now: Date };

export function TaskList({ view, tasks, now }: Props) {
  const { user } = useMembership();
  const refresh = useRefresh();
  const list = useRef<FlashListRef<Task>>(null);
  useScrollToTop(list);

  if (tasks.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={styles.empty}
      >
        <AfterFirstLoad subject="tasks">
          <EmptyState {...EMPTY_STATES[view]} />
        </AfterFirstLoad>
      </ScrollView>
    );
  }

  const hasOpenTasks = tasks[0]?.status === 'open';

  // The tab's badge counts only one's own overdue tasks, so they stand apart.
  function headingOf(task: Task | undefined) {
    if (task?.status === 'done') return 'Completed';
    if (!task || view !== 'overdue') return null;
    return task.assignee_id === user.id ? 'Yours' : 'Teammates';
  }

  function renderTask(task: Task, index: number) {
    const heading = headingOf(task);
    return (
      <View style={styles.item}>
        {heading && heading !== headingOf(tasks[index - 1]) && (
          <SectionTitle>{heading}</SectionTitle>
        )}
        <TaskCard task={task} now={now} />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => renderTask(item, index)}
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
    message: 'Tasks assigned to you show here.',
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

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE },
  items: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  item: { gap: spacing.sm, paddingBottom: spacing.md },
});
