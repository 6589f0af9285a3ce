import { randomUUID } from 'node:crypto';
import { createAccount } from './support/clients';
import {
  createEvent,
  createGuest,
  createPlan,
  createPlannedEvent,
  createTeams,
  EVENT_SETTINGS,
  fetchEvent,
  getMemberId,
  savePlans,
  startPlannedRound,
} from './support/events';
import { fetchSnapshot, finishRound } from './support/rounds';
import { subscribeToChannel } from './support/sockets';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

function sendSettings(account, event, changes) {
  const json = { revision: event.settingsRevision, settings: { ...EVENT_SETTINGS, ...changes } };
  return account.put(`/events/${event.id}/settings`, json);
}

function sendPlans(account, event, plans) {
  return account.put(`/events/${event.id}/plans`, { plans });
}

describe('an event', () => {
  test('needs the paid tier', async () => {
    const account = await createAccount(server, 'Alex');
    expect((await account.post('/events', { id: randomUUID(), settings: EVENT_SETTINGS })).status).toBe(402);
  });

  test('is created once when the request is repeated', async () => {
    const { alex, event } = await createPlannedEvent(server);
    await alex.post('/events', { id: event.id, settings: EVENT_SETTINGS });
    expect((await alex.get('/events')).body.events).toMatchObject([{ id: event.id, memberCount: 3, roundCount: 1 }]);
  });

  test('is closed to a stranger who reuses its id', async () => {
    const { event } = await createPlannedEvent(server);
    const stranger = await createAccount(server, 'Jo', { isPro: true });
    expect((await stranger.post('/events', { id: event.id, settings: EVENT_SETTINGS })).status).toBe(403);
  });

  test('shows its invitation only to organizers', async () => {
    const { sam, event } = await createPlannedEvent(server);
    expect((await fetchEvent(sam, event)).invitationToken).toBeNull();
  });

  test.each([
    ['PUT', '/settings', { revision: 1, settings: EVENT_SETTINGS }],
    ['POST', '/members', { members: [] }],
    ['PUT', '/members', { updates: [] }],
    ['DELETE', '/members/:itemId', undefined],
    ['PUT', '/teams', { id: randomUUID(), name: 'Reds', color: 'red' }],
    ['DELETE', '/teams/:itemId', undefined],
    ['PUT', '/plans', { plans: [] }],
    ['DELETE', '/plans/:itemId', undefined],
    ['DELETE', '/rounds/:itemId', undefined],
    ['PUT', '/requests/:itemId', { status: 'approved' }],
    ['DELETE', '', undefined],
  ])('refuses %s %s from a member who is not an organizer', async (method, path, json) => {
    const { sam, event } = await createPlannedEvent(server);
    const { status } = await sam.sendRequest(
      method,
      `/events/${event.id}${path.replace(':itemId', randomUUID())}`,
      json,
    );
    expect(status).toBe(403);
  });

  test('is read-only after the subscription lapses', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await server.db('users').where('id', alex.id).update({ pro_expires_at: null });
    expect((await sendSettings(alex, event, { name: 'Renamed' })).status).toBe(402);
    expect(await fetchEvent(sam, event)).toMatchObject({ name: event.name, hasSubscription: false });
  });

  test('tells its members’ sockets about a change', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const subscription = await subscribeToChannel(server, `event:${event.id}`, sam.token);
    const { body } = await sendSettings(alex, event, { name: 'Renamed' });
    expect(await subscription.waitForMessage('changed')).toEqual({ type: 'changed', version: body.version });
  });

  test('loses its code a week after the last round ends', async () => {
    const { sam, event } = await createPlannedEvent(server);
    await finishRound(sam, (await startPlannedRound(sam, event)).id);
    server.clock.advanceTime({ days: 6 });
    expect((await fetchEvent(sam, event)).followCode).toBe(event.followCode);
    server.clock.advanceTime({ days: 2 });
    expect((await fetchEvent(sam, event)).followCode).toBeNull();
  });

  test('leaves its started rounds with their players when it is deleted', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const { id } = await startPlannedRound(sam, event);
    await alex.delete(`/events/${event.id}`);
    expect((await sam.get(`/events/${event.id}`)).status).toBe(404);
    expect((await fetchSnapshot(sam, id)).round.eventId).toBeNull();
  });
});

describe('two organizers', () => {
  test('cannot overwrite each other’s settings', async () => {
    const { alex, event } = await createPlannedEvent(server);
    await sendSettings(alex, event, { winPts: 2 });
    expect((await sendSettings(alex, event, { name: 'Renamed' })).status).toBe(409);
  });

  test('who save the same round at once get one success and one conflict', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const replies = await Promise.all(
      ['08:00', '09:00'].map((firstTeeTime) => sendPlans(alex, event, [{ ...event.rounds[0], firstTeeTime }])),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('planning', () => {
  test('a repeated save is not a conflict', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const plans = [{ ...event.rounds[0], firstTeeTime: '08:00' }, createPlan(event)];
    await savePlans(alex, event, plans);
    expect((await savePlans(alex, event, plans)).rounds).toHaveLength(2);
  });

  test('one invalid plan saves none of the batch', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const invalidPlan = createPlan(event, { format: 'vegas', lineups: [[['Sam'], ['Kit']]] });
    const { body } = await sendPlans(alex, event, [createPlan(event), invalidPlan]);
    expect(body.error.message).toMatch(/^Vegas needs four players/);
    expect((await fetchEvent(alex, event)).rounds).toHaveLength(1);
  });

  test('another event’s round cannot be overwritten', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const otherEvent = await createEvent(alex);
    const { status } = await sendPlans(alex, otherEvent, [createPlan(otherEvent, { id: event.rounds[0].id })]);
    expect(status).toBe(409);
  });

  test('a round that is new cannot carry a revision', async () => {
    const { alex, event } = await createPlannedEvent(server);
    expect((await sendPlans(alex, event, [createPlan(event, { revision: 2 ** 31 - 1 })])).status).toBe(409);
  });

  test('a 61st round is refused', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const { body } = await sendPlans(
      alex,
      event,
      Array.from({ length: 60 }, () => createPlan(event)),
    );
    expect(body.error.message).toBe('An event has at most 60 rounds.');
  });

  test('a started round’s plan cannot be changed', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await startPlannedRound(sam, event);
    const { body } = await sendPlans(alex, event, [{ ...event.rounds[0], isSkipped: true }]);
    expect(body.error.message).toMatch(/^Round 1 has started/);
  });

  test('a stranger’s account cannot be named as a substitute', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const stranger = await createAccount(server, 'Jo');
    const substitute = {
      ...createGuest('Jo'),
      userId: stranger.id,
      guestId: null,
      memberId: getMemberId(event, 'Kit'),
    };
    expect((await sendPlans(alex, event, [{ ...event.rounds[0], substitutes: [substitute] }])).status).toBe(403);
  });

  test('a member who has played for a team cannot change teams', async () => {
    const { alex, sam, event } = await createPlannedEvent(server, { scoringMode: 'teamMatch' });
    const { teams } = await createTeams(alex, event, { Reds: ['Sam'], Blues: ['Kit'] });
    await startPlannedRound(sam, event);
    const updates = [{ id: getMemberId(event, 'Sam'), teamId: teams[1].id }];
    expect((await alex.put(`/events/${event.id}/members`, { updates })).status).toBe(409);
  });
});
