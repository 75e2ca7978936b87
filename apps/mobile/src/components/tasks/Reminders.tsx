import { useEffect, useEffectEvent } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useRecords } from '../../hooks/useRecords';
import { useReminderPermission } from '../../hooks/tasks/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { scheduleReminders } from '../../lib/reminders';

type Props = { onOpenTask: (taskId: string) => void };

/**
 * Keeps the phone's reminders in step with the tasks, and reports a tapped one. It draws nothing,
 * and is a component so that a changed record redraws only it.
 */
export function Reminders({ onOpenTask }: Props) {
  const services = useServices();
  const userId = useMembership().user.id;
  const tasks = useRecords('tasks');
  const contacts = useRecords('contacts');
  const { permission } = useReminderPermission();

  useEffect(() => {
    const schedule = () => void scheduleReminders(services, { userId, tasks, contacts });
    schedule();
    return services.appState.onForeground(schedule);
  }, [services, userId, tasks, contacts, permission]);

  const openTask = useEffectEvent(onOpenTask);
  useEffect(() => services.notifications.onOpen((taskId) => openTask(taskId)), [services]);

  return null;
}
