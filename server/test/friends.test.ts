import { randomUUID } from 'node:crypto';
import { createAccount } from './support/clients';
import { makeFriends } from './support/friends';
import { createOp, createRound, createSetup, sendOps } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let alex, sam;

beforeEach(async () => {
  alex = await createAccount(server, 'Alex');
  sam = await createAccount(server, 'Sam', { handicapIndex: 8.2 });
});

async function fetchRelationships() {
  const replies = [await alex.get(`/friends/${sam.id}`), await sam.get(`/friends/${alex.id}`)];
  return replies.map(({ body }) => body.relationship);
}

async function searchIds(account, text) {
  return (await account.get(`/friends/search?text=${encodeURIComponent(text)}`)).body.map((person) => person.id);
}

async function addSamToNewRound() {
  const { body } = await sendOps(alex, randomUUID(), [createOp({ type: 'create', setup: createSetup([alex, sam]) })]);
  return body.snapshot.round.players[1];
}

describe('search', () => {
  let jose;
  beforeAll(async () => void (jose = await createAccount(server, 'José Ødegård', { username: 'Long_Putt' })));

  test.each(['jose', 'JOSÉ', 'odegard', 'ødeg jo', ' @long_putt ', 'LONG', 'putt'])('"%s" finds José', async (text) => {
    expect(await searchIds(alex, text)).toEqual([jose.id]);
  });

  test.each(['', '%', '_', '\\', '🏌️', "q:* | !'(", '㌖'.repeat(64)])('"%s" matches nobody', async (text) => {
    expect(await searchIds(alex, text)).toEqual([]);
  });

  test('an exact username comes first', async () => {
    await createAccount(server, 'Aaron Birdie');
    const owner = await createAccount(server, 'Zed', { username: 'birdie' });
    expect((await searchIds(alex, 'Birdie'))[0]).toBe(owner.id);
  });

  test('the searcher is left out', async () => {
    expect(await searchIds(alex, alex.username)).toEqual([]);
  });
});

describe('requests', () => {
  beforeEach(() => alex.put(`/friends/${sam.id}/request`));

  test('a request is pending on both sides', async () => {
    expect(await fetchRelationships()).toEqual(['requestSent', 'requestReceived']);
  });

  test('the sender cannot accept their own request', async () => {
    expect((await alex.put(`/friends/${sam.id}/answer`, { status: 'accepted' })).status).toBe(404);
  });

  test('a request in the other direction accepts the first', async () => {
    await sam.put(`/friends/${alex.id}/request`);
    expect(await fetchRelationships()).toEqual(['friend', 'friend']);
  });

  test('a declined request stays declined when it is repeated, and the sender is not told', async () => {
    await sam.put(`/friends/${alex.id}/answer`, { status: 'declined' });
    await alex.put(`/friends/${sam.id}/request`);
    expect(await fetchRelationships()).toEqual(['requestSent', 'none']);
  });

  test('a cancelled request is gone on both sides', async () => {
    await alex.delete(`/friends/${sam.id}`);
    expect(await fetchRelationships()).toEqual(['none', 'none']);
  });

  test('a pending request does not reveal the handicap index', async () => {
    expect((await alex.get('/friends')).body).toMatchObject([{ id: sam.id, handicapIndex: null }]);
  });

  test('a pending request does not allow adding the account to a round', async () => {
    expect((await addSamToNewRound()).userId).toBeNull();
  });
});

test('simultaneous requests in both directions make one friendship', async () => {
  await Promise.all([alex.put(`/friends/${sam.id}/request`), sam.put(`/friends/${alex.id}/request`)]);
  expect((await alex.get('/friends')).body).toMatchObject([{ id: sam.id, relationship: 'friend' }]);
});

test('a request to oneself is refused', async () => {
  expect((await alex.put(`/friends/${alex.id}/request`)).status).toBe(400);
});

test('an account from a shared round is suggested', async () => {
  await createRound([alex, sam]);
  expect((await alex.get('/friends')).body).toMatchObject([{ id: sam.id, relationship: 'none' }]);
});

describe('friends', () => {
  beforeEach(() => makeFriends(alex, sam));

  test('a friend is listed at their current handicap index', async () => {
    await sam.put('/me/handicap', { handicapIndex: 7.9 });
    expect((await alex.get('/friends')).body).toMatchObject([{ id: sam.id, handicapIndex: 7.9 }]);
  });

  test('a friend is added to a round as an account', async () => {
    expect((await addSamToNewRound()).userId).toBe(sam.id);
  });

  test('people from the latest round are listed first', async () => {
    await createRound([alex, sam], { date: '2020-05-01' });
    await createRound([alex, 'Zoe'], { date: '2020-05-08' });
    expect((await alex.get('/friends')).body.map((person) => person.name)).toEqual(['Zoe', 'Sam']);
  });

  test('either friend can end the friendship', async () => {
    await sam.delete(`/friends/${alex.id}`);
    expect(await fetchRelationships()).toEqual(['none', 'none']);
  });
});

describe('blocks', () => {
  beforeEach(async () => {
    await makeFriends(alex, sam);
    await alex.put(`/friends/${sam.id}/block`);
  });

  test('a block ends the friendship and shows only to the blocker', async () => {
    expect(await fetchRelationships()).toEqual(['blocked', 'none']);
  });

  test('a block hides each account from the other’s search', async () => {
    expect([await searchIds(alex, sam.username), await searchIds(sam, alex.username)]).toEqual([[], []]);
  });

  test('a blocked account cannot send a request', async () => {
    expect((await sam.put(`/friends/${alex.id}/request`)).status).toBe(403);
  });

  test('a blocked account cannot join by invitation', async () => {
    const { invitationToken } = await createRound([alex, 'Pat']);
    expect((await sam.post(`/invitations/${invitationToken}`, { playerId: null })).status).toBe(404);
  });

  test('the blocked account cannot lift the block', async () => {
    await sam.delete(`/friends/${alex.id}/block`);
    expect(await fetchRelationships()).toEqual(['blocked', 'none']);
  });

  test('unblocking allows requests again', async () => {
    await alex.delete(`/friends/${sam.id}/block`);
    await sam.put(`/friends/${alex.id}/request`);
    expect(await fetchRelationships()).toEqual(['requestReceived', 'requestSent']);
  });
});

test('a report that is sent twice appears once in the operator’s queue', async () => {
  const report = { id: randomUUID(), reason: 'spam', details: "Sends '; drop table users; -- daily" };
  await alex.post(`/friends/${sam.id}/reports`, report);
  await alex.post(`/friends/${sam.id}/reports`, report);
  expect(await server.db('open_reports')).toMatchObject([{ ...report, reporter: alex.username, reported_id: sam.id }]);
});
