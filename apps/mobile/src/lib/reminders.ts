import { contactLabel, type Contact, type Task } from '@cardhaul/domain';
import type { Notifications, Reminder } from '../device/notifications';
import type { Services } from '../device/services';
import { isEqual } from './isEqual';
import { byDueTime } from './taskLists';
import { takeTurns } from './turns';

type Device = Pick<Services, 'notifications' | 'now'>;
type Work = { userId: string; tasks: readonly Task[]; contacts: readonly Contact[] };

// iOS keeps only 64. Later ones take their place as these are done or shown.
const MOST_REMINDERS = 60;

function remindersFor(tasks: Task[], everyone: readonly Contact[]): Reminder[] {
  const contactIds = new Set(tasks.map((task) => task.contact_id));
  const contacts = everyone.filter(({ id }) => contactIds.has(id));
  return tasks.map((task) => {
    const contact = contacts.find(({ id }) => id === task.contact_id);
    const body = contact ? `Due now for ${contactLabel(contact)}` : 'Due now';
    return { taskId: task.id, title: task.title, body, dueAt: task.due_at };
  });
}

async function bringInLine({ notifications, now }: Device, { userId, tasks, contacts }: Work) {
  const scheduled = await notifications.scheduled();
  const time = now().toISOString();
  const mine = tasks.filter((task) => task.status === 'open' && task.assignee_id === userId);
  const upcoming = mine.filter((task) => task.due_at > time).sort(byDueTime);
  const wanted = remindersFor(upcoming.slice(0, MOST_REMINDERS), contacts);

  // Android may show a reminder some minutes late, so one whose time has passed is left to come.
  const isRunningLate = ({ taskId, dueAt }: Reminder) =>
    dueAt <= time && mine.some((task) => task.id === taskId && task.due_at === dueAt);

  for (const reminder of scheduled) {
    const isWanted = isRunningLate(reminder) || wanted.some((other) => isEqual(reminder, other));
    if (!isWanted) await notifications.cancel(reminder.taskId);
  }
  if ((await notifications.permission()) !== 'granted') return;
  for (const reminder of wanted) {
    if (!scheduled.some((other) => isEqual(reminder, other)))
      await notifications.schedule(reminder);
  }
}

const inTurn = takeTurns();

// One change at a time, so that none lands after a sign-out. The next sync makes up for a failure.
const change = (work: () => Promise<void>) => inTurn(work).catch(() => undefined);

/** Leaves the phone with a reminder for each of the user's open tasks, and for no other. */
export const scheduleReminders = (device: Device, work: Work) =>
  change(() => bringInLine(device, work));

export const clearReminders = (notifications: Notifications) => change(() => notifications.clear());
