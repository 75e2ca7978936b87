import { isOverdue, type Task } from '@cardhaul/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { StatusPill } from '../StatusPill';

type Props = { task: Task; now: Date };

export function TaskStatusPill({ task, now }: Props) {
  if (task.status === 'done') return <StatusPill label="Done" tone="success" />;
  if (isOverdue(task, now)) return <StatusPill label="Overdue" tone="danger" />;
  if (isSameDay(task.due_at, now)) return <StatusPill label="Due today" tone="accent" />;
  return <StatusPill label="Open" />;
}
