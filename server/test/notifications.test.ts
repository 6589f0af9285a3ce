import { createRange, SOCKET_REFUSED_CODE } from '@golf/core';
import { createSession } from '../src/accounts/sessions';
import { addJob } from '../src/jobs/add-job';
import { createNotifications } from '../src/notifications/create-notification';
import { createAccount, createHttpClient } from './support/clients';
import { makeFriends } from './support/friends';
import { fetchInboxItems, takeDeliveredTitles } from './support/notifications';
import { createRound, finishRound, playSinglesHoles } from './support/rounds';
import { subscribeToChannel } from './support/sockets';
import { setUpTestServer } from './support/test-server';
import { waitForJobs } from './support/wait-until';

const server = setUpTestServer();
let alex, sam;

beforeEach(async () => {
  alex = await createAccount(server, 'Alex');
  sam = await createAccount(server, 'Sam');
  await sam.put('/notifications/device');
});

const sendRequest = () => alex.put(`/friends/${sam.id}/request`);
const takeTitles = (account = sam) => takeDeliveredTitles(server, account);

describe('delivery', () => {
  test('a repeated friend request is delivered once', async () => {
    await sendRequest();
    await sendRequest();
    expect([await takeTitles(), await takeTitles()]).toEqual([['Friend request'], []]);
  });

  test('the sender is told when a request is accepted', async () => {
    await makeFriends(sam, alex);
    expect(await fetchInboxItems(sam)).toMatchObject([{ title: 'New friend', path: `/friend/${alex.id}` }]);
  });

  test('a job that runs twice delivers once', async () => {
    await sendRequest();
    await takeTitles();
    await addJob(server.db, 'deliverNotifications', { notificationIds: [(await fetchInboxItems(sam))[0].id] });
    expect(await takeTitles()).toEqual([]);
  });

  test('each registered device receives its own copy', async () => {
    const tablet = createHttpClient(server, (await createSession(server.services, sam.id)).token);
    await tablet.put('/notifications/device');
    await sendRequest();
    expect([await takeTitles(sam), await takeTitles(tablet)]).toEqual([['Friend request'], ['Friend request']]);
  });

  test('an unregistered device receives nothing', async () => {
    await sam.put(`/friends/${alex.id}/request`);
    expect(await takeTitles(alex)).toEqual([]);
  });

  test('a delivery that is not fetched within three days is dropped, and stays in the inbox', async () => {
    await sendRequest();
    await waitForJobs(server);
    server.clock.advanceTime({ days: 3 });
    expect(await takeTitles()).toEqual([]);
    expect(await fetchInboxItems(sam)).toHaveLength(1);
  });

  test('signing out deletes the device', async () => {
    const [sessionId] = await server.db('sessions').where('user_id', sam.id).pluck('id');
    await sam.delete('/auth/session');
    expect(await server.db('devices').where('session_id', sessionId)).toEqual([]);
  });

  test('an open app is prompted over its socket', async () => {
    const subscription = await subscribeToChannel(server, `inbox:${sam.id}`, sam.token);
    await sendRequest();
    expect(await subscription.waitForMessage('changed')).toBeDefined();
  });

  test('another account’s inbox channel is refused', async () => {
    expect((await subscribeToChannel(server, `inbox:${sam.id}`, alex.token)).closeCode).toBe(SOCKET_REFUSED_CODE);
  });
});

describe('inbox', () => {
  function storeNotifications(count) {
    const notifications = createRange(1, count).map((number) => ({
      userId: sam.id,
      key: `test:${number}`,
      title: String(number),
      body: '',
      path: '/',
    }));
    return createNotifications(server.services, server.db, notifications);
  }

  test('a cancelled request leaves the inbox', async () => {
    await sendRequest();
    await alex.delete(`/friends/${sam.id}`);
    expect(await fetchInboxItems(sam)).toEqual([]);
  });

  test('an answered request no longer counts as unread', async () => {
    await makeFriends(alex, sam);
    expect((await sam.get('/notifications/unread')).body).toEqual({ unreadCount: 0 });
  });

  test('pages list every item once, newest first', async () => {
    await storeNotifications(45);
    const firstPage = (await sam.get('/notifications')).body;
    const secondPage = (await sam.get(`/notifications?cursor=${firstPage.nextCursor}`)).body;
    const numbers = [...firstPage.items, ...secondPage.items].map((item) => Number(item.title));
    expect([numbers, secondPage.nextCursor]).toEqual([createRange(1, 45).reverse(), null]);
  });

  test('marking items as read leaves newer ones unread', async () => {
    await storeNotifications(3);
    await sam.put('/notifications/read', { newestId: (await fetchInboxItems(sam))[1].id });
    expect((await sam.get('/notifications/unread')).body).toEqual({ unreadCount: 1 });
  });
});

describe('match finals', () => {
  let created;
  beforeEach(async () => void (created = await createRound([alex, sam])));

  test('a live match sends nothing', async () => {
    await playSinglesHoles(alex, created, 'AAAAAAAAA');
    expect(await takeTitles()).toEqual([]);
  });

  test('a void match sends nothing', async () => {
    await finishRound(alex, created.id, 'void');
    expect(await takeTitles()).toEqual([]);
  });

  test('a final reaches both players and opens the round', async () => {
    await playSinglesHoles(alex, created, 'AAAAAAAAAA');
    const expectedItems = [{ title: 'Alex wins 10&8', path: `/round/${created.id}` }];
    expect([await fetchInboxItems(alex), await fetchInboxItems(sam)]).toMatchObject([expectedItems, expectedItems]);
  });

  describe('a match that is reopened and final again', () => {
    beforeEach(async () => {
      await playSinglesHoles(alex, created, 'AAAAAAAAAA');
      await takeTitles();
      await playSinglesHoles(alex, created, 'AAAAAAAAAB');
      await playSinglesHoles(alex, created, 'AAAAAAAAABA');
    });

    test('is not delivered again', async () => {
      expect(await takeTitles()).toEqual([]);
    });

    test('has one inbox item, with the corrected result', async () => {
      expect(await fetchInboxItems(sam)).toMatchObject([{ title: 'Alex wins 9&7' }]);
    });
  });

  test('a deleted round leaves the inbox', async () => {
    await playSinglesHoles(alex, created, 'AAAAAAAAAA');
    await alex.delete(`/rounds/${created.id}`);
    expect(await fetchInboxItems(sam)).toEqual([]);
  });
});
