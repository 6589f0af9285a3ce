import { act, screen, waitFor } from '@testing-library/react-native';
import { showNewNotifications } from '../src/features/notifications/sync-device';
import { createTestNotifications } from './support/notifications';
import { pressControl, renderApp } from './support/render-app';
import { createTestServices, createTestUser } from './support/services';

const DAY_MS = 24 * 60 * 60_000;

function renderWithNotifications(location, overrides = {}, user = createTestUser()) {
  const notifications = createTestNotifications(overrides);
  renderApp(createTestServices(user, { notifications }), location);
  return notifications;
}

test('a phone without a signal schedules its next reminder for 14 days after the last update', async () => {
  const user = createTestUser();
  const { scheduleReminders } = renderWithNotifications('/', {}, user);
  await waitFor(() => expect(scheduleReminders).toHaveBeenCalled());
  expect(scheduleReminders.mock.lastCall[0][0].dueAt).toBe(Date.parse(user.handicapUpdatedAt) + 14 * DAY_MS);
});

test('permission is requested on a tap, and not when the app opens', async () => {
  const { requestPermission } = renderWithNotifications('/profile', { getPermission: async () => 'undetermined' });
  await screen.findByText('Turn on notifications');
  expect(requestPermission).not.toHaveBeenCalled();
  await pressControl(/Turn on notifications/);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a denied permission leads to the system settings', async () => {
  const { openSettings } = renderWithNotifications('/profile', { getPermission: async () => 'denied' });
  await pressControl(/Notifications are off/);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a tapped notification opens its screen', async () => {
  const { subscribeToTaps } = renderWithNotifications('/');
  await waitFor(() => expect(subscribeToTaps).toHaveBeenCalled());
  act(() => subscribeToTaps.mock.lastCall[0]('/profile'));
  expect(await screen.findByRole('button', { name: 'Still right' })).toBeOnTheScreen();
});

test('a notification that launched the app opens its screen', async () => {
  const subscribeToTaps = (listener) => {
    listener('/profile');
    return () => undefined;
  };
  renderWithNotifications('/', { subscribeToTaps });
  expect(await screen.findByRole('button', { name: 'Still right' })).toBeOnTheScreen();
});

test('signing out stops notifications', async () => {
  const { stop } = renderWithNotifications('/profile');
  await pressControl('Sign out');
  await waitFor(() => expect(stop).toHaveBeenCalledTimes(1));
});

test.each([
  ['a phone skips', {}, ['matchFinal:1']],
  ['a browser shows', { scheduleReminders: null }, ['handicapReminder:1', 'matchFinal:1']],
])('%s the server’s reminder', async (_description, overrides, expectedKeys) => {
  const deliveries = [{ key: 'handicapReminder:1' }, { key: 'matchFinal:1' }];
  const api = { notifications: { deliveries: { $post: async () => ({ json: async () => deliveries }) } } };
  const notifications = createTestNotifications(overrides);
  await showNewNotifications(api, notifications);
  expect(notifications.showNotification.mock.calls.map(([{ key }]) => key)).toEqual(expectedKeys);
});
