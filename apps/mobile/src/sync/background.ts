import type { Services } from '../device/services';
import { clearReminders, scheduleReminders } from '../lib/reminders';
import { sessionOf, type Session } from './session';
import type { SyncServices } from './syncServices';

type BackgroundServices = SyncServices & Pick<Services, 'notifications'>;

function updateReminders(services: BackgroundServices, { state: { workspace } }: Session) {
  if (!workspace) return clearReminders(services.notifications);
  const { owner, records } = workspace;
  return scheduleReminders(services, {
    userId: owner.userId,
    tasks: records.list('tasks'),
    contacts: records.list('contacts'),
  });
}

/** One round of syncing. When the app is alive too, it is the app's own session that does it. */
export async function syncInBackground(services: BackgroundServices): Promise<void> {
  const session = sessionOf(services);
  try {
    await session.hold();
    await session.state.workspace?.syncNow();
    await updateReminders(services, session);
  } finally {
    await session.release();
  }
}
