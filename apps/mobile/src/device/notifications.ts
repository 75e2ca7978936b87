import * as Native from 'expo-notifications';
import { Platform } from 'react-native';

/** A task has at most one reminder. `dueAt` is an ISO time. */
export type Reminder = { taskId: string; title: string; body: string; dueAt: string };

type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications, which need no server and no connection. */
export type Notifications = {
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** The reminders that have not been shown yet. */
  scheduled: () => Promise<Reminder[]>;
  /** Replaces the task's reminder, if it has one. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (taskId: string) => Promise<void>;
  /** Cancels every reminder, and takes away those on show. */
  clear: () => Promise<void>;
  /** Reports each tapped reminder, also one that started the app. Returns the way to stop. */
  onOpen: (listener: (taskId: string) => void) => () => void;
};

const CHANNEL = 'reminders';

// Android 13 shows its permission prompt only once a channel exists.
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Native.setNotificationChannelAsync(CHANNEL, {
    name: 'Task reminders',
    importance: Native.AndroidImportance.HIGH,
  });
}

// Not `status`, which on Android 13 is "denied" before anyone has been asked.
function permissionOf({ granted, canAskAgain }: Native.NotificationPermissionsStatus) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// Without a handler, a reminder that falls due while the app is open is dropped.
function showWhileAppIsOpen() {
  Native.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
}

export const phoneNotifications: Notifications = {
  permission: async () => permissionOf(await Native.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return permissionOf(await Native.requestPermissionsAsync());
  },

  async scheduled() {
    const requests = await Native.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      taskId: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      dueAt: String(content.data?.dueAt),
    }));
  },

  async schedule({ taskId, title, body, dueAt }) {
    await createChannel();
    await Native.scheduleNotificationAsync({
      identifier: taskId,
      content: { title, body, sound: true, data: { dueAt } },
      trigger: {
        type: Native.SchedulableTriggerInputTypes.DATE,
        date: new Date(dueAt),
        channelId: CHANNEL,
      },
    });
  },

  cancel: Native.cancelScheduledNotificationAsync,

  async clear() {
    await Native.cancelAllScheduledNotificationsAsync();
    await Native.dismissAllNotificationsAsync();
  },

  onOpen(listener) {
    const open = (response: Native.NotificationResponse) => {
      Native.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    showWhileAppIsOpen();
    const launching = Native.getLastNotificationResponse();
    if (launching) open(launching);
    const subscription = Native.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
