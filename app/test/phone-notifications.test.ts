import { API_MARKER_HEADER } from '@golf/core';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { notifications } from '../phone/notifications';
import { createTestUser } from './support/services';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'handicapReminder:1' }, { identifier: 'live-round' }],
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [
    { request: { identifier: 'matchFinal:1', content: { data: { isInboxItem: true } } } },
    { request: { identifier: 'live-round', content: { data: {} } } },
  ],
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => JSON.stringify({ token: 'token' }) }));
jest.mock('../phone/server-url', () => ({ getServerUrl: () => 'http://localhost' }));

const [[, runBackgroundTask]] = TaskManager.defineTask.mock.calls;

function stubApi(deliveries, user) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    const body = JSON.stringify(url.endsWith('/deliveries') ? deliveries : user);
    return new Response(body, { headers: { [API_MARKER_HEADER]: '1' } });
  });
}

beforeEach(() => jest.clearAllMocks());

test('the background task shows a fetched notification', async () => {
  stubApi([{ key: 'matchFinal:2', title: 'Sam wins 2&1', path: '/round/2' }], createTestUser({ reminderDays: 0 }));
  await runBackgroundTask();
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'matchFinal:2', content: { title: 'Sam wins 2&1', data: { path: '/round/2' } } }],
  ]);
});

test('the background task reschedules reminders from the server’s handicap date', async () => {
  stubApi([], createTestUser({ handicapUpdatedAt: '2100-01-01T09:00:00Z' }));
  await runBackgroundTask();
  const [[{ trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(trigger).toMatchObject({ type: 'date', date: Date.parse('2100-01-15T09:00:00Z') });
});

test('stopping removes the account’s notifications and leaves the Lock Screen’s', async () => {
  await notifications.stop();
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['handicapReminder:1']]);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['matchFinal:1']]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('the permission %j reads as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});
