import { useState } from 'react';
import { EmptyState } from '../components/EmptyState';
import { ScrollScreen } from '../components/ScrollScreen';
import { EditTaskForm } from '../components/tasks/EditTaskForm';
import { NewTaskForm } from '../components/tasks/NewTaskForm';
import { useRecord } from '../hooks/useRecord';
import type { ScreenProps } from '../navigation/routes';

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>) {
  const { taskId, contactIds = [] } = route.params;
  // Kept as it was opened, so that a teammate's change cannot replace what is being typed.
  const [task] = useState(useRecord('tasks', taskId));

  if (task) return <EditTaskForm task={task} />;
  if (!taskId) return <NewTaskForm contactIds={contactIds} />;
  return (
    <ScrollScreen title="Task">
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title="This task was deleted"
        message="A teammate deleted it, or its contact."
      />
    </ScrollScreen>
  );
}
