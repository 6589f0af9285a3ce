import { getNotificationKind, HANDICAP_REMINDER_KIND, listUpcomingReminders, type User } from '@golf/core';
import { readJson, type ApiClient } from '../../api/client';
import type { NotificationService } from '../../services/notifications';

/** Fetches this device's new notifications and shows them. A device that schedules its own reminders skips the server's. */
export async function showNewNotifications(api: ApiClient, notifications: NotificationService): Promise<void> {
  for (const notification of await readJson(api.notifications.deliveries.$post())) {
    const isReminder = getNotificationKind(notification) === HANDICAP_REMINDER_KIND;
    if (!isReminder || !notifications.scheduleReminders) await notifications.showNotification(notification);
  }
}

export async function scheduleHandicapReminders(notifications: NotificationService, user: User): Promise<void> {
  await notifications.scheduleReminders?.(listUpcomingReminders(user, Date.now()));
}

/** Runs while the app is closed. It also reschedules, because the index may have been confirmed on another device. */
export async function syncInBackground(api: ApiClient, notifications: NotificationService): Promise<void> {
  await showNewNotifications(api, notifications);
  await scheduleHandicapReminders(notifications, await readJson(api.me.$get()));
}
