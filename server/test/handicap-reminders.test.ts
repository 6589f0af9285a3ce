import { listUpcomingReminders } from '@golf/core';
import { createUser } from '../src/accounts/users';
import { addJob } from '../src/jobs/add-job';
import { createAccount } from './support/clients';
import { fetchInboxItems, takeDeliveredTitles } from './support/notifications';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let alex;

beforeEach(async () => {
  alex = await createAccount(server, 'Alex', { handicapIndex: 12.4 });
  await alex.put('/notifications/device');
});

/** Advances the clock by each duration in turn, runs the reminder job, and returns each run's delivery count. */
async function countRemindersAfter(...durations) {
  const counts = [];
  for (const duration of durations) {
    server.clock.advanceTime(duration);
    await addJob(server.db, 'sendHandicapReminders', {});
    counts.push((await takeDeliveredTitles(server, alex)).length);
  }
  return counts;
}

test('the first reminder comes when the index is 14 days old', async () => {
  expect(await countRemindersAfter({ days: 13, hours: 23 }, { hours: 1 })).toEqual([0, 1]);
});

test('a reminder comes once a period', async () => {
  expect(await countRemindersAfter({ days: 14 }, { minutes: 10 }, { days: 13 }, { days: 1 })).toEqual([1, 0, 0, 1]);
});

test('several missed periods give one reminder', async () => {
  expect(await countRemindersAfter({ days: 60 }, { minutes: 10 })).toEqual([1, 0]);
});

test('confirming an unchanged index restarts the period', async () => {
  server.clock.advanceTime({ days: 10 });
  await alex.put('/me/handicap', { handicapIndex: 12.4 });
  expect(await countRemindersAfter({ days: 13 }, { days: 1 })).toEqual([0, 1]);
});

test('confirming the index marks its reminder as read', async () => {
  await countRemindersAfter({ days: 14 });
  await alex.put('/me/handicap', { handicapIndex: 12.4 });
  expect(await fetchInboxItems(alex)).toMatchObject([{ isRead: true }]);
});

test('the period follows the user’s setting', async () => {
  await alex.put('/me/reminders', { reminderDays: 7 });
  expect(await countRemindersAfter({ days: 6 }, { days: 1 }, { days: 7 })).toEqual([0, 1, 1]);
});

test('reminders can be turned off', async () => {
  await alex.put('/me/reminders', { reminderDays: 0 });
  expect(await countRemindersAfter({ days: 400 })).toEqual([0]);
});

test('an account without a profile is not reminded', async () => {
  const userId = await createUser(server.db, server.clock.now());
  await countRemindersAfter({ days: 14 });
  expect(await server.db('notifications').where('user_id', userId)).toEqual([]);
});

test('the server stores the reminder that a phone has scheduled for itself', async () => {
  const [{ dueAt, ...scheduledReminder }] = listUpcomingReminders(alex.session.user, server.clock.now().getTime());
  await countRemindersAfter({ days: 14 });
  expect(await fetchInboxItems(alex)).toMatchObject([{ ...scheduledReminder, title: 'Still playing off 12.4?' }]);
});

test.each([-1, 1.5, 366, '14'])('the period %j is refused', async (reminderDays) => {
  expect((await alex.put('/me/reminders', { reminderDays })).status).toBe(400);
});
