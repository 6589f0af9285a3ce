import { randomUUID } from 'node:crypto';
import { createPlannedRoundSetup, setSubstitute } from '@golf/core';
import { createAccount } from './support/clients';
import {
  addMembers,
  createGuest,
  createPlannedEvent,
  fetchEvent,
  getMemberId,
  savePlans,
  sendStartOp,
  startPlannedRound,
} from './support/events';
import { createOp, fetchSnapshot, playSinglesHoles, sendOps } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

async function addAccount(organizer, event, role) {
  const account = await createAccount(server, 'Jo');
  const id = getMemberId(await addMembers(organizer, event, [account]), 'Jo');
  await organizer.put(`/events/${event.id}/members`, { updates: [{ id, role }] });
  return account;
}

describe('starting a planned round', () => {
  test('two phones start the same round', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const [first, second] = await Promise.all([startPlannedRound(alex, event), startPlannedRound(sam, event)]);
    expect(second.round).toEqual(first.round);
    expect((await fetchEvent(sam, event)).rounds[0].roundStatus).toBe('live');
  });

  test('keeps the organizer’s guest when another member starts it', async () => {
    const { sam, event } = await createPlannedEvent(server);
    const { round } = await startPlannedRound(sam, event);
    expect(round.players).toEqual(createPlannedRoundSetup(event, event.rounds[0]).players);
  });

  test('works after the subscription lapses', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await server.db('users').where('id', alex.id).update({ pro_expires_at: null });
    expect((await sendStartOp(sam, event)).status).toBe(200);
  });

  test('is refused to a stranger', async () => {
    const { event } = await createPlannedEvent(server);
    expect((await sendStartOp(await createAccount(server, 'Jo'), event)).status).toBe(403);
  });

  test('is refused under an id that is not in the plan', async () => {
    const { sam, event } = await createPlannedEvent(server);
    expect((await sendStartOp(sam, event, { ...event.rounds[0], roundId: randomUUID() })).status).toBe(403);
  });

  test('is refused as an ordinary round', async () => {
    const { sam, event } = await createPlannedEvent(server);
    expect((await sendStartOp(sam, { ...event, id: null })).status).toBe(403);
  });

  test('unlinks an account that is not in the event', async () => {
    const { sam, event } = await createPlannedEvent(server);
    const setup = createPlannedRoundSetup(event, event.rounds[0]);
    setup.players[1] = { ...setup.players[1], userId: (await createAccount(server, 'Jo')).id, guestId: null };
    const { body } = await sendOps(sam, event.rounds[0].roundId, [createOp({ type: 'create', setup })]);
    expect(body.snapshot.round.players[1].userId).toBeNull();
  });
});

describe('a round started offline from an older plan', () => {
  test('brings back a plan that was removed', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await alex.delete(`/events/${event.id}/plans/${event.rounds[0].id}`);
    await startPlannedRound(sam, event);
    expect((await fetchEvent(alex, event)).rounds).toMatchObject([{ roundStatus: 'live' }]);
  });

  test('keeps the players who started it', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await savePlans(alex, event, [setSubstitute(event.rounds[0], getMemberId(event, 'Kit'), createGuest('Robin'))]);
    const { round } = await startPlannedRound(sam, event);
    expect(round.players.map((player) => player.name)).toEqual(['Sam', 'Kit']);
    expect((await fetchEvent(alex, event)).rounds[0].substitutes).toEqual([]);
  });

  test('becomes an ordinary round when the event was deleted', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await alex.delete(`/events/${event.id}`);
    expect((await startPlannedRound(sam, event)).round).toMatchObject({ eventId: null, ownerId: sam.id });
  });
});

describe('a started round', () => {
  test('can be watched but not scored by a member who is not playing', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const jo = await addAccount(alex, event, 'player');
    const started = await startPlannedRound(sam, event);
    expect((await fetchSnapshot(jo, started.id)).round).toEqual(started.round);
    expect((await playSinglesHoles(jo, started, 'A')).status).toBe(403);
  });

  test('can be corrected by a co-organizer who is not playing', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const jo = await addAccount(alex, event, 'organizer');
    expect((await playSinglesHoles(jo, await startPlannedRound(sam, event), 'A')).status).toBe(200);
  });

  test('updates its tee sheet when a player changes group on the scorecard', async () => {
    const { sam, event } = await createPlannedEvent(server);
    const { id, playerIds } = await startPlannedRound(sam, event);
    await sendOps(sam, id, [createOp({ type: 'updatePlayer', playerId: playerIds[1], changes: { group: 2 } })]);
    const { groups } = (await fetchEvent(sam, event)).rounds[0];
    expect(groups.map((group) => group.memberIds)).toEqual([[playerIds[0]], [playerIds[1]]]);
  });

  test('gets a new invitation when a co-organizer loses the role', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const jo = await addAccount(alex, event, 'organizer');
    const { invitationToken } = await startPlannedRound(sam, event);
    const updates = [{ id: getMemberId(await fetchEvent(jo, event), 'Jo'), role: 'player' }];
    await alex.put(`/events/${event.id}/members`, { updates });
    expect((await jo.post(`/invitations/${invitationToken}`, { playerId: null })).status).toBe(404);
  });

  test('finishes its event once its match is decided, with holes unplayed', async () => {
    const { sam, event } = await createPlannedEvent(server);
    await playSinglesHoles(sam, await startPlannedRound(sam, event), 'AAAAAAAAAA');
    expect((await sam.get('/events')).body.events).toMatchObject([{ finalRoundCount: 1, isFinished: true }]);
  });

  test('cannot be deleted by the player who started it', async () => {
    const { sam, event } = await createPlannedEvent(server);
    expect((await sam.delete(`/rounds/${(await startPlannedRound(sam, event)).id}`)).status).toBe(403);
  });

  test('can be played again after a co-organizer deletes it', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const jo = await addAccount(alex, event, 'organizer');
    const first = await startPlannedRound(sam, event);
    await playSinglesHoles(sam, first, 'AA');
    const { body: reopenedEvent } = await jo.delete(`/events/${event.id}/rounds/${first.id}`);
    expect((await startPlannedRound(sam, reopenedEvent)).round.scores).toEqual({});
  });
});
