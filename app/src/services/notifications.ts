import type { NotificationContent, ScheduledNotification } from '@golf/core';

/** Once `denied`, only the system's settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** System notifications. Nothing is shown without permission. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
  /** Called on signing in. A phone starts fetching in the background. */
  start(): Promise<void>;
  /** Called on signing out. Stops fetching, and removes the account's scheduled and shown notifications. */
  stop(): Promise<void>;
  showNotification(notification: NotificationContent): Promise<void>;
  /** Replaces the scheduled reminders. Null in a browser, which cannot show one while it is closed. */
  scheduleReminders: ((reminders: readonly ScheduledNotification[]) => Promise<void>) | null;
  /** Calls `listener` for each tapped notification, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
