import { randomUUID } from 'node:crypto';
import { createAccount } from './support/clients';
import { makeFriends } from './support/friends';
import { issueGuestLink } from './support/guests';
import { createRound, fetchSnapshot, playSinglesHoles } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let host, sam, pat, guest, olderRound, newerRound;

beforeEach(async () => {
  host = await createAccount(server, 'Alex');
  sam = await createAccount(server, 'Sam');
  pat = await createAccount(server, 'Patricia');
  guest = { name: 'Pat', guestId: randomUUID() };
  newerRound = await createRound([host, { ...guest, handicapIndex: 17 }, sam], { date: '2020-05-08' });
  olderRound = await createRound([host, { ...guest, handicapIndex: 19 }], { date: '2020-05-01' });
});

async function fetchRoundIds(account) {
  return (await account.get('/rounds')).body.items.map((item) => item.summary.id);
}

async function claimWithLinkFrom(issuer, claimant = pat, createdRound = newerRound) {
  return claimant.post(`/guests/claims/${await issueGuestLink(issuer, createdRound)}`);
}

async function addGuestToNewRound(owner, addedGuest = guest, otherPeople = []) {
  return (await createRound([owner, addedGuest, ...otherPeople])).round.players[1];
}

describe('identity', () => {
  test('a guest is listed once, at the index of their latest round', async () => {
    const guests = (await host.get('/friends')).body.filter((person) => person.type === 'guest');
    expect(guests).toMatchObject([{ id: guest.guestId, handicapIndex: 17 }]);
  });

  test('a guest keeps their id in a friend’s round that the host plays in', async () => {
    await makeFriends(sam, host);
    expect((await addGuestToNewRound(sam, guest, [host])).guestId).toBe(guest.guestId);
  });

  test('in rounds without the host, the guest gets one new id', async () => {
    const { guestId } = await addGuestToNewRound(sam);
    expect([null, guest.guestId]).not.toContain(guestId);
    expect((await addGuestToNewRound(sam)).guestId).toBe(guestId);
  });

  test('an account’s id cannot be used as a guest id', async () => {
    expect((await addGuestToNewRound(host, { name: 'Pat', guestId: pat.id })).guestId).not.toBe(pat.id);
  });

  test('only the host and fellow players can look a guest up', async () => {
    const replies = await Promise.all([host, sam, pat].map((account) => account.get(`/friends/${guest.guestId}`)));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 404]);
  });
});

describe('claims', () => {
  test('the host’s link claims every round', async () => {
    await claimWithLinkFrom(host);
    expect(await fetchRoundIds(pat)).toEqual([newerRound.id, olderRound.id]);
  });

  test('another player’s link claims only the round that they share', async () => {
    await claimWithLinkFrom(sam);
    expect(await fetchRoundIds(pat)).toEqual([newerRound.id]);
  });

  test('a claimed player keeps the name and index on the card', async () => {
    await claimWithLinkFrom(host);
    const { round } = await fetchSnapshot(pat, olderRound.id);
    expect(round.players[1]).toMatchObject({ name: 'Pat', handicapIndex: 19, userId: pat.id, guestId: null });
  });

  test('a claimed guest becomes the host’s friend', async () => {
    await claimWithLinkFrom(host);
    expect((await host.get(`/friends/${guest.guestId}`)).body).toMatchObject({ id: pat.id, relationship: 'friend' });
  });

  test('a claimed guest whom the host adds from a stale list joins as the account', async () => {
    await claimWithLinkFrom(host);
    expect(await addGuestToNewRound(host)).toMatchObject({ userId: pat.id, guestId: null });
  });

  test('old results do not arrive as unread notifications', async () => {
    await playSinglesHoles(host, olderRound, 'BBBBBBBBBB');
    await claimWithLinkFrom(host);
    expect((await pat.get('/notifications')).body.items).toMatchObject([{ isRead: true }]);
  });

  test('a player who has played against the guest claims nothing', async () => {
    const latestRound = await createRound([host, guest]);
    expect((await claimWithLinkFrom(host, sam, latestRound)).status).toBe(409);
    expect(await fetchRoundIds(sam)).toEqual([newerRound.id]);
  });

  test('an account that the host has blocked cannot claim', async () => {
    await host.put(`/friends/${pat.id}/block`);
    expect((await claimWithLinkFrom(host)).status).toBe(404);
  });

  test('only one of two simultaneous claims succeeds', async () => {
    const token = await issueGuestLink(host, newerRound);
    const claimants = [pat, await createAccount(server, 'Patrick')];
    const replies = await Promise.all(claimants.map((claimant) => claimant.post(`/guests/claims/${token}`)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 404]);
  });
});

describe('claim links', () => {
  const requestClaimLink = (account) => account.post(`/guests/${guest.guestId}/claim-link`);

  test('a claim link previews the whole history', async () => {
    const { token } = (await requestClaimLink(host)).body;
    const preview = { guestName: 'Pat', hostName: 'Alex', roundCount: 2 };
    expect((await pat.get(`/guests/claims/${token}`)).body).toEqual(preview);
  });

  test('the preview refuses a player who has played against the guest', async () => {
    const { token } = (await requestClaimLink(host)).body;
    expect((await sam.get(`/guests/claims/${token}`)).status).toBe(409);
  });

  test('a player who is not the host gets no claim link', async () => {
    expect((await requestClaimLink(sam)).status).toBe(404);
  });

  test('a claim link expires after seven days, even once a new one is issued', async () => {
    const { token } = (await requestClaimLink(host)).body;
    server.clock.advanceTime({ days: 7 });
    await requestClaimLink(host);
    expect((await pat.post(`/guests/claims/${token}`)).status).toBe(404);
  });
});
