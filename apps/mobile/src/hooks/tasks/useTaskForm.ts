import type { Task } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { plural } from '../../lib/plural';
import { taskFormSchema, tomorrowAtNine, type TaskFormValues } from '../../lib/taskForm';
import { useAction } from '../useAction';
import { useDiscardGuard } from '../useDiscardGuard';
import { useMembership } from '../useMembership';
import { useReminderPermission } from './useReminderPermission';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

function useGuardedForm(defaultValues: TaskFormValues, openedDueAt?: string) {
  const navigation = useNavigation();
  const { now } = useServices();
  const toast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(taskFormSchema(now, openedDueAt)),
    defaultValues,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function leaveSaying(message: string) {
    allowLeaving();
    navigation.goBack();
    toast(message);
  }

  return { control, handleSubmit, leaveSaying };
}

/** Makes one task for each contact. */
export function useNewTaskForm(contactIds: string[]) {
  const { now } = useServices();
  const { user } = useMembership();
  const { createMany } = useWorkspace();
  const reminders = useReminderPermission();
  const { control, handleSubmit, leaveSaying } = useGuardedForm({
    title: contactIds.length > 0 ? 'Follow up' : '',
    contactIds,
    assignee_id: user.id,
    due_at: tomorrowAtNine(now()),
    priority: 'normal',
  });

  async function create({ contactIds: chosen, ...fields }: TaskFormValues) {
    await createMany(
      'tasks',
      chosen.map((contact_id) => ({ ...fields, contact_id })),
    );
    leaveSaying(chosen.length === 1 ? 'Task added' : `${plural(chosen.length, 'task')} added`);
    // The moment at which the system's question makes most sense.
    if (fields.assignee_id === user.id && reminders.permission === 'undetermined')
      void reminders.request();
  }

  return { control, save: useAction("Couldn't save the task", handleSubmit(create)) };
}

/** `opened` is the task as the form first showed it, so that only what was changed here is sent. */
export function useEditTaskForm(opened: Task) {
  const { dialogs } = useServices();
  const workspace = useWorkspace();
  const { title, contact_id, assignee_id, due_at, priority } = opened;
  const { control, handleSubmit, leaveSaying } = useGuardedForm(
    { title, contactIds: [contact_id], assignee_id, due_at, priority },
    due_at,
  );

  const saving = (message: string, status?: 'open' | 'done') =>
    handleSubmit(async ({ contactIds, ...fields }) => {
      await workspace.update('tasks', opened, { ...fields, status });
      leaveSaying(message);
    });

  const save = useAction("Couldn't save the task", saving('Task saved'));
  const toggle = useAction(
    "Couldn't save the task",
    opened.status === 'done' ? saving('Task reopened', 'open') : saving('Task done', 'done'),
  );

  const remove = useAction("Couldn't delete the task", async () => {
    const confirmed = await dialogs.confirm({
      title: 'Delete this task?',
      message: `“${title}” will be deleted for the whole team.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await workspace.remove('tasks', opened.id);
    leaveSaying('Task deleted');
  });

  return { control, save, toggle, remove };
}
