import { randomUUID } from 'node:crypto';
import { createAccount } from './support/clients';
import {
  addMembers,
  createEvent,
  createTeams,
  EVENT_SETTINGS,
  fetchEvent,
  getMemberId,
  planRound,
  startPlannedRound,
} from './support/events';
import { createOp, sendOps } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let organizer, watcher, event, linkTarget;

beforeEach(async () => {
  organizer = await createAccount(server, 'Alex', { isPro: true });
  watcher = await createAccount(server, 'Sam');
  event = await addMembers(organizer, await createEvent(organizer), ['Pat']);
  event = await planRound(organizer, event, { lineups: [[['Alex'], ['Pat']]] });
  linkTarget = { roundId: (await startPlannedRound(organizer, event)).id, playerId: getMemberId(event, 'Pat') };
  await addMembers(organizer, event, [watcher]);
});

test('an event member who only watches a round gets no guest link', async () => {
  expect((await watcher.post('/guests/links', linkTarget)).status).toBe(403);
});

test('claiming a history takes over the guest’s event membership', async () => {
  const pat = await createAccount(server, 'Patricia');
  await pat.post(`/guests/claims/${(await organizer.post('/guests/links', linkTarget)).body.token}`);
  const { members } = await fetchEvent(pat, event);
  expect(members.find((member) => member.id === linkTarget.playerId)).toMatchObject({ userId: pat.id, guestId: null });
});

describe('a member who claims a guest of the same event', () => {
  async function claimGuest() {
    await watcher.post(`/guests/claims/${(await organizer.post('/guests/links', linkTarget)).body.token}`);
    return fetchEvent(watcher, event);
  }

  test('gets the guest’s points on their own row', async () => {
    const [{ roundId, matchups }] = event.rounds;
    await sendOps(organizer, roundId, [
      createOp({ type: 'concede', matchId: matchups[0].id, side: 'A', holesCounted: 0 }),
    ]);
    await claimGuest();
    const { memberRows } = (await watcher.get(`/standings/${event.id}`)).body.leaderboard;
    expect(memberRows.map(({ name, total }) => `${name} ${total}`)).toEqual(['Sam 1', 'Alex 0']);
  });

  test('gets the guest’s balance', async () => {
    const alexId = getMemberId(event, 'Alex');
    await organizer.put(`/expenses/${event.id}/entries/${randomUUID()}`, {
      revision: 0,
      kind: 'expense',
      payerId: linkTarget.playerId,
      amountMinor: 900,
      currency: 'GBP',
      split: { type: 'equal', memberIds: [alexId] },
      note: '',
      date: '2027-05-01',
    });
    const samId = getMemberId(await claimGuest(), 'Sam');
    const [{ payments }] = (await watcher.get(`/expenses/${event.id}`)).body.settlements;
    expect(payments).toEqual([{ from: alexId, to: samId, amountMinor: 900 }]);
  });

  test('takes over the guest’s coming matches', async () => {
    await planRound(organizer, event, { lineups: [[['Alex'], ['Pat']]] });
    const claimedEvent = await claimGuest();
    expect(claimedEvent.rounds[1].matchups[0].sides[1]).toEqual([getMemberId(claimedEvent, 'Sam')]);
  });

  test('erases the guest’s name too by deleting their account', async () => {
    await claimGuest();
    await watcher.post('/profile/deletion', { confirmation: 'DELETE' });
    const { members } = await fetchEvent(organizer, event);
    expect(members.map(({ name }) => name)).toEqual(['Alex', 'Former player', 'Former player']);
  });

  test('stays apart from a guest who played for another team', async () => {
    await organizer.put(`/events/${event.id}/settings`, {
      revision: 1,
      settings: { ...EVENT_SETTINGS, scoringMode: 'teamMatch' },
    });
    await createTeams(organizer, event, { Reds: ['Alex', 'Sam'], Blues: ['Pat'] });
    await startPlannedRound(organizer, await planRound(organizer, event, { lineups: [[['Alex'], ['Sam']]] }));
    const { members } = await claimGuest();
    expect(members.find(({ name }) => name === 'Pat')).toMatchObject({ hasLeft: true, mergedIntoId: null });
  });
});
