import { randomUUID } from 'node:crypto';
import { createMatch } from '@golf/core';
import { createGuest, createPlan, fetchEvent, getMemberId } from '../support/events';
import { sendGuestOps } from '../support/guests';
import { createOp, createRound, createScoreOp, createSetup, sendOps } from '../support/rounds';
import { createExpense, setUpScenario } from './scenario';

const { server, scenario, snapshot } = setUpScenario();

describe('an op in one’s own round that names another round’s', () => {
  test.each([
    ['player in a score', ({ playerIds }) => createScoreOp(playerIds[0], 1, 4)],
    [
      'player in an update',
      ({ playerIds }) => createOp({ type: 'updatePlayer', playerId: playerIds[0], changes: { name: 'X' } }),
    ],
    [
      'players in a match',
      ({ playerIds }) => createOp({ type: 'putMatch', match: createMatch(randomUUID(), 'skins', [playerIds]) }),
    ],
    [
      'match in a concession',
      ({ round }) => createOp({ type: 'concede', matchId: round.matches[0].id, side: 'A', holesCounted: 0 }),
    ],
    [
      'match in a press',
      ({ round }) =>
        createOp({
          type: 'press',
          press: { matchId: round.matches[0].id, segment: 'front', startHole: 2, bySide: 'A' },
        }),
    ],
  ])('%s is refused', async (_name, createForeignOp) => {
    const { stranger, round } = scenario;
    const ownRound = await createRound([stranger, 'B']);
    const { body } = await sendOps(stranger, ownRound.id, [createForeignOp(round)]);
    expect(body.outcomes).toMatchObject([{ status: 'refused' }]);
  });
});

test('a guest cannot score another round’s player', async () => {
  const { round, finalRound } = scenario;
  const { body } = await sendGuestOps(server, round.guestToken, [createScoreOp(finalRound.playerIds[0], 1, 9)]);
  expect(body.outcomes).toMatchObject([{ status: 'refused' }]);
});

test('an op id that another round has refused does not decide the op in this round', async () => {
  const { owner, stranger, round, strangerEvent } = scenario;
  const op = createScoreOp(round.playerIds[0], 1, 4);
  await sendOps(stranger, strangerEvent.startedRound.id, [op]);
  expect((await sendOps(owner, round.id, [op])).body.outcomes).toMatchObject([{ status: 'applied' }]);
});

describe('a new round', () => {
  async function createRoundWith(account, person) {
    const { body } = await sendOps(account, randomUUID(), [
      createOp({ type: 'create', setup: createSetup([account, person]) }),
    ]);
    return body.snapshot.round.players[1];
  }

  test.each(['stranger', 'blocked'])('by a %s cannot link the owner’s account', async (role) => {
    expect((await createRoundWith(scenario[role], scenario.owner)).userId).toBeNull();
  });

  test('cannot take over another host’s guest', async () => {
    const { guestId } = scenario.round;
    expect((await createRoundWith(scenario.stranger, { name: 'Gus', guestId })).guestId).not.toBe(guestId);
  });
});

describe('an organizer’s request on their own event changes nothing with another event’s', () => {
  const createMemberBody = (fields) => ({ members: [{ id: randomUUID(), ...createGuest('Noor'), ...fields }] });

  test.each([
    [
      'member in an update',
      404,
      (own, other) => ['PUT', `/events/${own.id}/members`, { updates: [{ id: getMemberId(other, 'Kit'), name: 'X' }] }],
    ],
    [
      'team in an update',
      404,
      (own, other) => [
        'PUT',
        `/events/${own.id}/members`,
        { updates: [{ id: getMemberId(own, 'Kit'), teamId: other.teams[0].id }] },
      ],
    ],
    [
      'member id for a new member',
      409,
      (own, other) => ['POST', `/events/${own.id}/members`, createMemberBody({ id: getMemberId(other, 'Kit') })],
    ],
    [
      'account as a new member',
      403,
      (own, other) => [
        'POST',
        `/events/${own.id}/members`,
        createMemberBody({ userId: other.members[0].userId, guestId: null }),
      ],
    ],
    [
      'guest as a new member',
      403,
      (own, other) => [
        'POST',
        `/events/${own.id}/members`,
        createMemberBody({ guestId: other.members.at(-1).guestId }),
      ],
    ],
    ['team id', 409, (own, other) => ['PUT', `/events/${own.id}/teams`, { ...other.teams[0], name: 'X' }]],
    [
      'plan id',
      409,
      (own, other) => ['PUT', `/events/${own.id}/plans`, { plans: [createPlan(own, { id: other.rounds[1].id })] }],
    ],
    [
      'members in a plan',
      400,
      (own, other) => [
        'PUT',
        `/events/${own.id}/plans`,
        { plans: [createPlan(other, { lineups: [[['owner'], ['Kit']]] })] },
      ],
    ],
    ['member to remove', 404, (own, other) => ['DELETE', `/events/${own.id}/members/${getMemberId(other, 'Kit')}`]],
    [
      'join request',
      404,
      (own, other) => ['PUT', `/events/${own.id}/requests/${other.joinRequests[0].id}`, { status: 'approved' }],
    ],
    [
      'members in an expense',
      400,
      (own, other) => ['PUT', `/expenses/${own.id}/entries/${randomUUID()}`, createExpense(other, 'Kit')],
    ],
  ])('%s', async (_name, expectedStatus, createArguments) => {
    const { status } = await scenario.stranger.sendRequest(...createArguments(scenario.strangerEvent, scenario.event));
    expect([status, await snapshot.listChangedTables()]).toEqual([expectedStatus, []]);
  });

  test.each([
    ['team to delete', (own, other) => `/events/${own.id}/teams/${other.teams[1].id}`],
    ['plan to delete', (own, other) => `/events/${own.id}/plans/${other.rounds[1].id}`],
    ['round to delete', (own, other) => `/events/${own.id}/rounds/${other.startedRound.id}`],
    ['expense to delete', (own, other) => `/expenses/${own.id}/entries/${other.expenseId}`],
  ])('%s', async (_name, createPath) => {
    const { owner, stranger, event, strangerEvent } = scenario;
    const fetchState = () => Promise.all([fetchEvent(owner, event), owner.get(`/expenses/${event.id}`)]);
    const originalState = await fetchState();
    await stranger.delete(createPath(strangerEvent, event));
    expect(await fetchState()).toEqual(originalState);
  });
});
