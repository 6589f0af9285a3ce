import { SCORES_ONLY_VERSION } from '@golf/core';
import { parse as parseCsv } from 'csv-parse/sync';
import { createAccount, createHttpClient } from './support/clients';
import {
  addMembers,
  createEvent,
  createGuest,
  createTeams,
  EVENT_SETTINGS,
  getMemberId,
  planRound,
  startPlannedRound,
} from './support/events';
import { createRound, createScoreOp, playSinglesHoles, sendOps } from './support/rounds';
import { subscribeToChannel } from './support/sockets';
import { setUpTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const server = setUpTestServer();
const WIN = 'AAAAAAAAAA';

/** A cup of two singles between Alex and Sam, with the first started. */
async function startCup() {
  const alex = await createAccount(server, 'Alex', { isPro: true });
  const sam = await createAccount(server, 'Sam');
  const emptyEvent = await createEvent(alex, { scoringMode: 'teamMatch' });
  await addMembers(alex, emptyEvent, [sam, '=Kit']);
  await createTeams(alex, emptyEvent, { Reds: ['Alex'], Blues: ['Sam'] });
  await planRound(alex, emptyEvent, { format: 'singles', lineups: [[['Alex'], ['Sam']]] });
  const event = await planRound(alex, emptyEvent, { format: 'singles', lineups: [[['Alex'], ['Sam']]] });
  const round = await startPlannedRound(alex, event, event.rounds[0]);
  const fetchLeaderboard = async () => (await sam.get(`/standings/${event.id}`)).body.leaderboard;
  const fetchTeamTotals = async () => (await fetchLeaderboard()).cup.teams.map((team) => team.total);
  return { alex, sam, event, round, fetchLeaderboard, fetchTeamTotals };
}

/** Reads the standings once, so that later reads find stored ones. */
async function startCupWithWin() {
  const cup = await startCup();
  await playSinglesHoles(cup.alex, cup.round, WIN);
  expect(await cup.fetchTeamTotals()).toEqual([1, 0]);
  return cup;
}

describe('refreshing', () => {
  test('the job stores the standings after a final match, without a read', async () => {
    const { alex, event, round } = await startCup();
    await playSinglesHoles(alex, round, WIN);
    const story = await waitUntil(async () => {
      const row = await server.db('event_standings').where('event_id', event.id).first();
      return row?.leaderboard.story[0];
    });
    expect(story).toBe('Reds lead Blues 1–0.');
  });

  test('a read rebuilds standings that no job has refreshed', async () => {
    const { alex, round, fetchLeaderboard } = await startCup();
    await fetchLeaderboard();
    // A score in a live match queues no job.
    await playSinglesHoles(alex, round, 'B');
    expect((await fetchLeaderboard()).cup.teams.map((team) => team.projection.total)).toEqual([0, 1]);
  });

  test('a correction that reopens a match takes its point back', async () => {
    const { alex, round, fetchTeamTotals } = await startCupWithWin();
    await sendOps(alex, round.id, [createScoreOp(round.playerIds[0], 1, 9)]);
    expect(await fetchTeamTotals()).toEqual([0, 0]);
  });

  test('deleting a round takes its point back', async () => {
    const { alex, round, fetchTeamTotals } = await startCupWithWin();
    await alex.delete(`/rounds/${round.id}`);
    expect(await fetchTeamTotals()).toEqual([0, 0]);
  });

  test('new point values apply to matches already played', async () => {
    const { alex, event, fetchTeamTotals } = await startCupWithWin();
    const settings = { ...EVENT_SETTINGS, scoringMode: 'teamMatch', winPts: 4 };
    await alex.put(`/events/${event.id}/settings`, { revision: event.settingsRevision, settings });
    expect(await fetchTeamTotals()).toEqual([4, 0]);
  });

  test('a member’s new name appears', async () => {
    const { alex, fetchLeaderboard } = await startCupWithWin();
    await server.db('users').where('id', alex.id).update({ display_name: 'Alexandra' });
    expect((await fetchLeaderboard()).memberRows[0].name).toBe('Alexandra');
  });

  test('a substitute’s win goes to the absent member', async () => {
    const { alex, event, fetchLeaderboard } = await startCup();
    const substitutes = [{ memberId: getMemberId(event, 'Sam'), ...createGuest('Robin') }];
    const plannedEvent = await planRound(alex, event, {
      format: 'singles',
      lineups: [[['Sam'], ['Alex']]],
      substitutes,
    });
    await playSinglesHoles(alex, await startPlannedRound(alex, plannedEvent), WIN);
    expect((await fetchLeaderboard()).memberRows[0]).toMatchObject({ name: 'Sam', total: 1 });
  });

  test('a live score is saved while the event’s row is locked', async () => {
    const { alex, event, round } = await startCup();
    await server.db.transaction(async (trx) => {
      await trx('events').where('id', event.id).forUpdate();
      expect((await playSinglesHoles(alex, round, 'A')).status).toBe(200);
    });
  });
});

describe('the board', () => {
  test('a live score reaches the spectators’ channel', async () => {
    const { alex, event, round } = await startCup();
    const subscription = await subscribeToChannel(server, `follow:${event.followCode}`);
    await playSinglesHoles(alex, round, 'A');
    expect(await subscription.waitForMessage('changed')).toEqual({ type: 'changed', version: SCORES_ONLY_VERSION });
    subscription.close();
  });

  test('spectators get names, and no private ids', async () => {
    const { event, round } = await startCupWithWin();
    const spectator = createHttpClient(server);
    const personIds = event.members.map((member) => member.userId ?? member.guestId);
    for (const suffix of ['', `/rounds/${round.id}`]) {
      const text = JSON.stringify((await spectator.get(`/standings/board/${event.followCode}${suffix}`)).body);
      expect(text).toContain('Alex');
      for (const privateId of [...personIds, event.id, event.invitationToken, event.rounds[1].roundId])
        expect(text).not.toContain(privateId);
    }
  });

  test('an event’s code opens no round outside the event', async () => {
    const { alex, event } = await startCup();
    const otherRound = await createRound([alex, 'Guest']);
    const path = `/standings/board/${event.followCode}/rounds/${otherRound.id}`;
    expect((await createHttpClient(server).get(path)).status).toBe(404);
  });

  test('a round’s code does not open the board', async () => {
    const { round } = await startCup();
    expect((await createHttpClient(server).get(`/standings/board/${round.followCode}`)).status).toBe(404);
  });
});

test('only members read the standings', async () => {
  const { event, round } = await startCup();
  const stranger = await createAccount(server, 'Stranger');
  for (const suffix of ['', '/csv', `/rounds/${round.id}`])
    expect((await stranger.get(`/standings/${event.id}${suffix}`)).status).toBe(403);
});

test('the CSV lists teams and players with formulas escaped', async () => {
  const { sam, event } = await startCupWithWin();
  expect(parseCsv((await sam.get(`/standings/${event.id}/csv`)).body.csv, { bom: true }).map(String)).toEqual([
    'Type,Rank,Name,Points,Rounds,Won,Lost,Halved,Round 1',
    'Team,1,Reds,1,1,1,0,0,1',
    'Team,2,Blues,0,1,0,1,0,0',
    'Player,1,Alex,1,1,1,0,0,1',
    'Player,2,Sam,0,1,0,1,0,0',
    "Player,2,'=Kit,0,0,0,0,0,",
  ]);
});
