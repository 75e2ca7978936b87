import type { Task } from '@cardhaul/domain';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

/** Marks an open task done, with Undo, and reopens a done one. */
export function useToggleTask(): (task: Task) => void {
  const { update } = useWorkspace();
  const { haptics } = useServices();
  const toast = useToast();

  const reopen = useAction("Couldn't reopen the task", (task: Task) =>
    update('tasks', task, { status: 'open' }),
  );

  const complete = useAction("Couldn't mark the task done", async (task: Task) => {
    await update('tasks', task, { status: 'done' });
    haptics.success();
    toast('Task done', { undo: () => reopen.run({ ...task, status: 'done' }) });
  });

  return (task) => (task.status === 'done' ? reopen : complete).run(task);
}
