import { canWrite } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { inWorkingOrder } from '../../lib/taskLists';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { TaskCard } from './TaskCard';

type Props = { contactId: string };

export function ContactTasks({ contactId }: Props) {
  const navigation = useNavigation();
  const { role } = useMembership();
  const now = useNow();
  const allTasks = useRecords('tasks');
  const tasks = useMemo(
    () => inWorkingOrder(allTasks.filter((task) => task.contact_id === contactId)),
    [allTasks, contactId],
  );

  return (
    <View style={styles.list}>
      {tasks.length === 0 && (
        <EmptyState
          icon="checkbox-outline"
          title="No follow-up yet"
          message="A task says who does what next, and by when."
        />
      )}
      {tasks.map((task) => (
        <Animated.View key={task.id} layout={LinearTransition}>
          <TaskCard task={task} now={now} onItsContact />
        </Animated.View>
      ))}
      {canWrite(role) && (
        <Button
          variant="secondary"
          icon="add"
          label="Add task"
          onPress={() => navigation.navigate('EditTask', { contactIds: [contactId] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
