import { canWrite } from '@cardhaul/domain';
import { useState } from 'react';
import { EmptyState } from '../components/EmptyState';
import { ScrollScreen } from '../components/ScrollScreen';
import { EditTaskForm } from '../components/tasks/EditTaskForm';
import { NewTaskForm } from '../components/tasks/NewTaskForm';
import { useMembership } from '../hooks/useMembership';
import { useRecord } from '../hooks/useRecord';
import type { ScreenProps } from '../navigation/routes';

const READ_ONLY = {
  icon: 'lock-closed-outline',
  title: 'Read-only access',
  message: 'Viewers can see tasks, but not change them.',
} as const;

const DELETED = {
  icon: 'trash-outline',
  title: 'This task has been deleted',
  message: 'Someone in your team deleted it, or its contact.',
} as const;

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>) {
  const { taskId, contactIds = [] } = route.params;
  const mayEdit = canWrite(useMembership().role);
  // Kept as it was opened, so that a teammate's change cannot replace what is being typed.
  const [task] = useState(useRecord('tasks', taskId));

  if (mayEdit && task) return <EditTaskForm task={task} />;
  if (mayEdit && !taskId) return <NewTaskForm contactIds={contactIds} />;
  return (
    <ScrollScreen title="Task">
      <EmptyState {...(mayEdit ? DELETED : READ_ONLY)} />
    </ScrollScreen>
  );
}
