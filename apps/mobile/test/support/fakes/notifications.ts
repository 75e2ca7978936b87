import { createSignal } from './signal';

/** Set `status` for what the phone allows now, and `answer` for what the person says when asked. */
export function fakeNotifications() {
  const reminders = new Map();
  const taps = createSignal();
  const notifications = {
    status: 'granted',
    answer: 'granted',
    permission: async () => notifications.status,
    async requestPermission() {
      if (notifications.status === 'undetermined') notifications.status = notifications.answer;
      return notifications.status;
    },
    scheduled: async () => notifications.pending(),
    schedule: async (reminder) => void reminders.set(reminder.taskId, reminder),
    cancel: async (taskId) => void reminders.delete(taskId),
    clear: async () => reminders.clear(),
    onOpen: taps.listen,

    pending: () => [...reminders.values()],
    tap: taps.send,
  };
  return notifications;
}
