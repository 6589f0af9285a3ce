import type { NotificationPermission, NotificationService } from '../src/services/notifications';

/** Safari on iOS has no `Notification` outside an installed web app. */
function readPermission(): NotificationPermission {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Shown through the service worker, because mobile browsers reject the `Notification` constructor. */
export const notifications: NotificationService = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    await Notification.requestPermission();
  },
  openSettings: null,
  // An open page fetches through its socket, and a closed one cannot fetch.
  start: async () => undefined,
  async stop() {
    if (readPermission() !== 'granted') return;
    const registration = await navigator.serviceWorker.ready;
    for (const notification of await registration.getNotifications()) notification.close();
  },
  async showNotification({ key, title, body, path }) {
    if (readPermission() !== 'granted') return;
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, { body, tag: key, data: { path } });
  },
  scheduleReminders: null,
  subscribeToTaps(listener) {
    // Sent by public/notification-clicks.js.
    const handleMessage = ({ data }: MessageEvent<{ notificationPath: string }>): void =>
      listener(data.notificationPath);
    navigator.serviceWorker.addEventListener('message', handleMessage);
    return () => navigator.serviceWorker.removeEventListener('message', handleMessage);
  },
};
