import { randomUUID } from 'node:crypto';
import { createMatch } from '@golf/core';
import { createAccount } from './support/clients';
import { createOp, createRound, createScoreOp, createSetup, fetchSnapshot, sendOps } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const HOUR_MS = 3_600_000;

const server = setUpTestServer();
let owner, opponent, roundId, ballId, playerIds;

beforeEach(async () => {
  owner = await createAccount(server, 'A');
  opponent = await createAccount(server, 'B');
  ({ id: roundId, playerIds } = await createRound([owner, opponent, 'C']));
  [ballId] = playerIds;
});

async function fetchFirstCell() {
  return (await fetchSnapshot(owner, roundId)).round.scores[ballId][1];
}

describe('deduplication', () => {
  test('concurrent copies of a request raise the version once', async () => {
    const { version } = await fetchSnapshot(owner, roundId);
    const op = createScoreOp(ballId, 1, 4);
    const responses = await Promise.all([1, 2, 3, 4].map(() => sendOps(owner, roundId, [op])));
    expect(responses.map(({ body }) => body.snapshot.version)).toEqual(new Array(4).fill(version + 1));
  });

  test('a repeated op does not undo a later correction', async () => {
    const op = createScoreOp(ballId, 1, 4);
    await sendOps(owner, roundId, [op], op.updatedAt);
    await sendOps(opponent, roundId, [createScoreOp(ballId, 1, 6, { seenOpId: op.id })]);
    await sendOps(owner, roundId, [op], op.updatedAt);
    expect((await fetchFirstCell()).gross).toBe(6);
  });

  test('concurrent creates of one round id make one round', async () => {
    const newRoundId = randomUUID();
    const setup = createSetup([owner, 'C']);
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendOps(owner, newRoundId, [createOp({ type: 'create', setup })])),
    );
    expect(new Set(responses.map(({ body }) => body.snapshot.followCode)).size).toBe(1);
  });
});

describe('conflicts', () => {
  test('an earlier write that arrives later is superseded', async () => {
    await sendOps(owner, roundId, [createScoreOp(ballId, 1, 4)]);
    const { body } = await sendOps(opponent, roundId, [
      createScoreOp(ballId, 1, 6, { updatedAt: Date.now() - HOUR_MS }),
    ]);
    expect([body.outcomes[0].status, (await fetchFirstCell()).gross]).toEqual(['superseded', 4]);
  });

  test('a fast clock does not outrank a later write', async () => {
    const fastTime = Date.now() + 5 * HOUR_MS;
    await sendOps(owner, roundId, [createScoreOp(ballId, 1, 4, { updatedAt: fastTime - 60_000 })], fastTime);
    await sendOps(opponent, roundId, [createScoreOp(ballId, 1, 6)]);
    expect((await fetchFirstCell()).gross).toBe(6);
  });

  test('updatedAt is capped at the server’s time', async () => {
    await sendOps(owner, roundId, [createScoreOp(ballId, 1, 4, { updatedAt: Date.now() + HOUR_MS })]);
    expect((await fetchFirstCell()).updatedAt).toBeLessThanOrEqual(Date.now());
  });

  test('a write made after seeing the current value wins despite an earlier time', async () => {
    const firstOp = createScoreOp(ballId, 1, 4);
    await sendOps(owner, roundId, [firstOp]);
    await sendOps(opponent, roundId, [createScoreOp(ballId, 1, 6, { seenOpId: firstOp.id, updatedAt: 0 })]);
    expect(await fetchFirstCell()).toMatchObject({ gross: 6, enteredBy: playerIds[1] });
  });
});

describe('refusals', () => {
  test('an invalid op does not block the rest of its batch', async () => {
    const { body } = await sendOps(owner, roundId, [createScoreOp(ballId, 1, 16), createScoreOp(ballId, 2, 4)]);
    expect(body.outcomes).toMatchObject([
      { status: 'refused', reason: 'A score runs from 1 to 15.' },
      { status: 'applied' },
    ]);
  });

  test('an impossible match is refused in plain words', async () => {
    const match = createMatch(randomUUID(), 'vegas', [playerIds.slice(0, 2), playerIds.slice(2)]);
    const { body } = await sendOps(owner, roundId, [createOp({ type: 'putMatch', match })]);
    expect(body.outcomes[0].reason).toBe('Vegas needs four players, two on each side.');
  });

  test('a stranger named in a set-up becomes a guest', async () => {
    const stranger = await createAccount(server, 'S');
    const { body } = await sendOps(owner, randomUUID(), [
      createOp({ type: 'create', setup: createSetup([owner, stranger]) }),
    ]);
    expect(body.snapshot.round.players[1]).toMatchObject({ name: 'S', userId: null });
  });

  test('a create refused over a subscription succeeds when sent again after subscribing', async () => {
    const newRoundId = randomUUID();
    const ops = [createOp({ type: 'create', setup: createSetup([owner, ...'BCDEFGHI']) })];
    expect((await sendOps(owner, newRoundId, ops)).status).toBe(402);
    await server
      .db('users')
      .where('id', owner.id)
      .update({ pro_expires_at: new Date(Date.now() + HOUR_MS) });
    expect((await sendOps(owner, newRoundId, ops)).body.snapshot.round.players).toHaveLength(9);
  });
});
