/** Part of the service worker. Opens the path of a clicked notification; notifications.ts receives the message. */
async function openNotificationPath(path) {
  const [windowClient] = await self.clients.matchAll({ type: 'window' });
  if (!windowClient) return self.clients.openWindow(path);
  windowClient.postMessage({ notificationPath: path });
  return windowClient.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotificationPath(event.notification.data.path));
});
