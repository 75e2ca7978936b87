import { isOverdue, type Task } from '@cardhaul/domain';

export type TaskView = 'mine' | 'all' | 'overdue';

// Stored times sort as plain text, which is far quicker on a phone than `localeCompare`.
const compareTimes = (first: string, second: string) =>
  Number(first > second) - Number(first < second);

export const byDueTime = (first: Task, second: Task) => compareTimes(first.due_at, second.due_at);

const byLatestDone = (first: Task, second: Task) =>
  compareTimes(second.done_at ?? '', first.done_at ?? '');

/** Open tasks, the soonest due first; then done ones, the latest first. */
export function inWorkingOrder(tasks: readonly Task[]): Task[] {
  const open = tasks.filter((task) => task.status === 'open').sort(byDueTime);
  const done = tasks.filter((task) => task.status === 'done').sort(byLatestDone);
  return [...open, ...done];
}

export function tasksByView(
  tasks: readonly Task[],
  userId: string,
  now: Date,
): Record<TaskView, Task[]> {
  const all = inWorkingOrder(tasks);
  const isMine = (task: Task) => task.assignee_id === userId;
  const overdue = all.filter((task) => isOverdue(task, now));
  return {
    all,
    mine: all.filter(isMine),
    overdue: [...overdue.filter(isMine), ...overdue.filter((task) => !isMine(task))],
  };
}
