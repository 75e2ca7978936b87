import { DUE_IN_PAST, idSchema, taskFieldsSchema } from '@cardhaul/domain';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

/** An overdue task keeps `openedDueAt` through an edit; any other due time lies ahead. */
export const taskFormSchema = (now: () => Date, openedDueAt?: string) =>
  taskFieldsSchema.omit({ contact_id: true }).extend({
    contactIds: z.array(idSchema).min(1, 'Choose who this task is about.'),
    due_at: taskFieldsSchema.shape.due_at.refine(
      (dueAt) => dueAt === openedDueAt || dueAt > now().toISOString(),
      DUE_IN_PAST,
    ),
  });

export type TaskFormValues = z.output<ReturnType<typeof taskFormSchema>>;

const atNine = (day: Date) => setHours(startOfDay(day), 9).toISOString();

export const tomorrowAtNine = (now: Date) => atNine(addDays(now, 1));

export function quickDueTimes(now: Date): { label: string; value: string }[] {
  return [
    { label: 'In 1 hour', value: startOfMinute(addHours(now, 1)).toISOString() },
    { label: 'Tomorrow 9:00', value: tomorrowAtNine(now) },
    { label: 'Next Monday', value: atNine(nextMonday(addDays(now, 1))) },
    { label: 'In 2 weeks', value: atNine(addDays(now, 14)) },
  ];
}
