import {
  getNotificationKind,
  HANDICAP_REMINDER_KIND,
  type NotificationContent,
  type ScheduledNotification,
} from '@golf/core';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import { SessionStore } from '../src/account/session-store';
import { createApiClient } from '../src/api/client';
import { syncInBackground } from '../src/features/notifications/sync-device';
import type { NotificationService } from '../src/services/notifications';
import { SerialQueue } from '../src/storage/serial-queue';
import { getServerUrl } from './server-url';
import { sessionStorage } from './session-storage';

const ANDROID_CHANNEL_ID = 'inbox';
const BACKGROUND_TASK_NAME = 'fetch-notifications';
const BACKGROUND_INTERVAL_MINUTES = 15;

const reminderQueue = new SerialQueue();

/** Tells this module's notifications from the Lock Screen's. */
function isInboxNotification({ request }: Notifications.Notification): boolean {
  return request.content.data?.isInboxItem === true;
}

async function postNotification(
  { key, title, body, path }: NotificationContent,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: { path, isInboxItem: true } };
  await Notifications.scheduleNotificationAsync({ identifier: key, content, trigger });
}

async function replaceReminders(reminders: readonly ScheduledNotification[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (getNotificationKind({ key: identifier }) === HANDICAP_REMINDER_KIND)
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const reminder of reminders) {
    await postNotification(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.dueAt,
      channelId: ANDROID_CHANNEL_ID,
    });
  }
}

export const notifications: NotificationService = {
  async getPermission() {
    // Android 13 reports the status `denied` before it has asked, so `canAskAgain` decides.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async start() {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Results, requests and reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
  },
  async stop() {
    await reminderQueue.runTask(() => replaceReminders([]));
    await BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME);
    for (const { request } of (await Notifications.getPresentedNotificationsAsync()).filter(isInboxNotification))
      await Notifications.dismissNotificationAsync(request.identifier);
  },
  showNotification: (notification) => postNotification(notification, { channelId: ANDROID_CHANNEL_ID }),
  scheduleReminders: (reminders) => reminderQueue.runTask(() => replaceReminders(reminders)),
  subscribeToTaps(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

// Applies while the app is open, which is often on a tee, so it plays no sound.
Notifications.setNotificationHandler({
  handleNotification: async (notification) => ({
    shouldShowBanner: isInboxNotification(notification),
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Defined at module scope, because the system runs the task without mounting any component.
TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
  try {
    const sessionStore = new SessionStore(sessionStorage);
    await sessionStore.loadSession();
    const token = sessionStore.session?.token;
    if (token) await syncInBackground(createApiClient({ serverUrl: getServerUrl(), token }), notifications);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    console.warn(error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});
