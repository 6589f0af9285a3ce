import { createAccount } from '../../server/test/support/clients';
import { makeFriends } from '../../server/test/support/friends';
import { createRound, playSinglesHoles } from '../../server/test/support/rounds';
import { waitUntil } from '../../server/test/support/wait-until';
import { captureScreen, enableAirplaneMode, fillField, getVisibleText, openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { befriendThroughScreens, openPerson } from '../support/friend-actions';
import { getMatchStatus } from '../support/round-actions';

let alex, sam;

test.beforeEach(async ({ server }) => {
  alex = await createAccount(server, 'Alex');
  sam = await createAccount(server, 'Sam');
});

test('two players become friends', async ({ openPhone }) => {
  const alexPage = await openPhone(alex);
  await befriendThroughScreens(alexPage, alex, await openPhone(sam), sam);
  await expect(alexPage.getByRole('button', { name: `Sam @${sam.username} · Index 0.0` })).toBeVisible();
});

test('friends are listed offline', async ({ openPhone }) => {
  await makeFriends(alex, sam);
  const page = await openPhone(alex, '/friends');
  await page.getByRole('button', { name: /^Sam @/ }).waitFor();
  await enableAirplaneMode(page);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Sam @/ })).toBeVisible();
});

test('a block is undone from the Friends tab', async ({ openPhone }) => {
  await makeFriends(alex, sam);
  const page = await openPhone(alex);
  await openPerson(page, 'Sam');
  await tapButton(page, 'Player menu');
  await tapButton(page, 'Block');
  await tapButton(page.getByRole('dialog', { name: 'Block Sam?' }), 'Block');
  await tapButton(page, 'Back');
  await openTab(page, 'Friends');
  await tapButton(page, 'Unblock Sam');
  await expect(page.getByRole('heading', { name: 'No friends yet' })).toBeVisible();
  await captureScreen(page, 'friends-empty');
});

test('a report reaches the operator’s queue', async ({ openPhone, server }) => {
  const page = await openPhone(alex, `/friend/${sam.id}`);
  await tapButton(page, 'Player menu');
  await tapButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await fillField(page, 'What happened', 'A request every day');
  await captureScreen(page, 'report');
  await tapButton(page, 'Send report');
  await expect(getVisibleText(page, 'Report sent')).toBeVisible();
  expect(await server.db('open_reports').where('reported_id', sam.id)).toMatchObject([
    { reason: 'spam', details: 'A request every day' },
  ]);
});

test('a match final arrives in the inbox, opens the round and is then read', async ({ openPhone }) => {
  const page = await openPhone(sam);
  await page.getByRole('button', { name: 'Inbox' }).waitFor();
  await playSinglesHoles(alex, await createRound([alex, sam]), 'AAAAAAAAAA');
  await tapButton(page, 'Inbox, 1 unread');
  await tapButton(page, /^Alex wins 10&8/);
  await expect(getMatchStatus(page)).toHaveText('Alex wins 10&8');
  await expect.poll(async () => (await sam.get('/notifications/unread')).body).toEqual({ unreadCount: 0 });
});

test('a browser with permission shows a friend request as a system notification', async ({ openPhone, server }) => {
  const page = await openPhone(sam, '/', { permissions: ['notifications'] });
  await waitUntil(() => server.db('devices').join('sessions', 'id', 'session_id').where('user_id', sam.id).first());
  // Records each call that the browser accepts. Polling `getNotifications` during that call can miss the notification.
  await page.evaluate(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    window.shownTitles = [];
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      window.shownTitles.push(title);
    };
  });
  await alex.put(`/friends/${sam.id}/request`);
  await expect.poll(() => page.evaluate(() => window.shownTitles)).toEqual(['Friend request']);
});
