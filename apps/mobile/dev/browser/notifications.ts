import type { Notifications } from '../../src/device/notifications';

/** The preview shows no reminders. */
export const browserNotifications: Notifications = {
  permission: async () => 'granted',
  requestPermission: async () => 'granted',
  scheduled: async () => [],
  schedule: async () => undefined,
  cancel: async () => undefined,
  clear: async () => undefined,
  onOpen: () => () => undefined,
};
