import { canWrite } from '@cardhaul/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '../components/AddButton';
import { Screen } from '../components/Screen';
import { Segments, type Segment } from '../components/Segments';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { TaskList } from '../components/tasks/TaskList';
import { useMembership } from '../hooks/useMembership';
import { useNow } from '../hooks/useNow';
import { useRecords } from '../hooks/useRecords';
import { tasksByView, type TaskView } from '../lib/taskLists';
import type { TabProps } from '../navigation/routes';
import { spacing } from '../theme';

const VIEWS: Segment<TaskView>[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'all', label: 'All' },
  { value: 'overdue', label: 'Overdue' },
];

export function TasksScreen({ navigation }: TabProps<'Tasks'>) {
  const { user, role } = useMembership();
  const tasks = useRecords('tasks');
  const now = useNow();
  const [view, setView] = useState<TaskView>(canWrite(role) ? 'mine' : 'all');

  const lists = useMemo(() => tasksByView(tasks, user.id, now), [tasks, user.id, now]);
  const segments = VIEWS.map(({ value, label }) => ({
    value,
    label,
    count: lists[value].filter((task) => task.status === 'open').length,
  }));

  return (
    <Screen title="Tasks" banner={<OfflineBanner />}>
      <View style={styles.segments}>
        <Segments options={segments} value={view} onChange={setView} />
      </View>
      <TaskList key={view} view={view} tasks={lists[view]} now={now} />
      {canWrite(role) && (
        <AddButton label="Add task" onPress={() => navigation.navigate('EditTask', {})} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
