import { isBefore } from 'date-fns/isBefore';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, requiredLineSchema, timeSchema } from './inputs';
import { editShape, type SyncedRecord } from './synced';

export const TASK_PRIORITIES = ['low', 'normal', 'high'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];
const prioritySchema = z.enum(TASK_PRIORITIES, 'The priority is low, normal or high.');

export const taskFieldsSchema = z.object({
  title: requiredLineSchema('The title', LIMITS.taskTitle),
  contact_id: idSchema,
  assignee_id: idSchema,
  due_at: timeSchema,
  priority: prioritySchema,
});
export type TaskFields = z.output<typeof taskFieldsSchema>;

export type Task = SyncedRecord &
  TaskFields & { creator_id: string; status: 'open' | 'done' | 'deleted'; done_at: string | null };

/** `created_at` is when the task was made on the phone; "not in the past" is judged against it. */
export const newTaskSchema = taskFieldsSchema.extend({
  id: idSchema,
  priority: prioritySchema.default('normal'),
  created_at: timeSchema.optional(),
});
export type NewTask = z.output<typeof newTaskSchema>;

export const taskEditSchema = taskFieldsSchema
  .extend({ status: z.enum(['open', 'done'], 'A task is open or done.') })
  .partial()
  .extend(editShape);
export type TaskEdit = z.output<typeof taskEditSchema>;

export const DUE_IN_PAST = "Choose a due time that hasn't passed.";

export const isOverdue = (task: Pick<Task, 'status' | 'due_at'>, now: Date) =>
  task.status === 'open' && isBefore(task.due_at, now);
