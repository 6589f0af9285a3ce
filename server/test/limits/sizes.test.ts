import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createMatch, createRange, SOCKET_REFUSED_CODE } from '@golf/core';
import { sendRequest } from '../access/requests';
import { createAccount } from '../support/clients';
import { setHitCount } from '../support/rate-limits';
import { createSocket, sendFirstFrame } from '../support/raw-sockets';
import { createOp, createRound, createScoreOp, createSetup, sendOps } from '../support/rounds';
import { subscribeToChannel } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';

const MEGABYTE = 1024 * 1024;
const MESSAGE_TOO_BIG_CODE = 1009;

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createAccount(server, 'A', { isPro: true });
});

function sendNewRound({ playerCount = 2, matchCount = 1, ...options } = {}) {
  const names = createRange(1, playerCount).map((number) => `${number}`.padEnd(40, 'ü'));
  const createMatches = (playerIds) =>
    createRange(1, matchCount).map(() => createMatch(randomUUID(), 'stableford', [playerIds.slice(0, 72)]));
  return sendOps(owner, randomUUID(), [
    createOp({ type: 'create', setup: createSetup(names, { createMatches, ...options }) }),
  ]);
}

function sendScores({ id, playerIds }, opCount) {
  return sendOps(
    owner,
    id,
    createRange(1, opCount).map(() => createScoreOp(playerIds[0], 1, 4)),
  );
}

test.each([
  [40, 'characters in a name', (size) => owner.put('/me', { ...owner, displayName: 'n'.repeat(size) })],
  [120, 'characters in a course’s name', (size) => sendNewRound({ courseName: 'n'.repeat(size) })],
  [72, 'players', (size) => sendNewRound({ playerCount: size })],
  [100, 'matches', (size) => sendNewRound({ matchCount: size })],
  [500, 'ops in a batch', async (size) => sendScores(await createRound([owner, 'B']), size)],
])('%i %s are accepted, and one more is refused with the limit named', async (limit, _name, sendWithSize) => {
  expect((await sendWithSize(limit)).status).toBe(200);
  expect((await sendWithSize(limit + 1)).body.error.message).toContain(`at most ${limit} `);
});

describe('a body', () => {
  function sendPaddedBody(byteCount, createBody = (text) => text) {
    const body = createBody(JSON.stringify({ handicapIndex: 1 }).padEnd(byteCount));
    const headers = { 'content-type': 'application/json' };
    return sendRequest(server, { method: 'PUT', path: '/api/me/handicap', headers, body, duplex: 'half' }, owner.token);
  }

  test('holds the largest round', async () => {
    expect((await sendNewRound({ playerCount: 72, matchCount: 100 })).status).toBe(200);
  });

  test('of 1 MB is accepted', async () => {
    expect((await sendPaddedBody(MEGABYTE)).status).toBe(200);
  });

  test('over 1 MB is refused', async () => {
    expect((await sendPaddedBody(MEGABYTE + 1)).status).toBe(413);
  });

  test('over 1 MB is refused when it declares no length', async () => {
    expect((await sendPaddedBody(MEGABYTE + 1, (text) => new Blob([text]).stream())).status).toBe(413);
  });
});

describe('an account’s day', () => {
  test('has 2,000 new rounds', async () => {
    await sendNewRound();
    await setHitCount(server, 'newRound', 1999);
    expect([(await sendNewRound()).status, (await sendNewRound()).status]).toEqual([200, 429]);
  });

  describe('after 200,000 batched ops', () => {
    let round;

    beforeEach(async () => {
      round = await createRound([owner, 'B']);
      await sendScores(round, 10);
      await setHitCount(server, 'batchedOp', 200_000);
    });

    test('has no more batches', async () => {
      expect((await sendScores(round, 10)).status).toBe(429);
    });

    test('still has live scoring', async () => {
      expect((await sendScores(round, 4)).status).toBe(200);
    });

    test('starts again after 24 hours', async () => {
      server.clock.advanceTime({ days: 1 });
      expect((await sendScores(round, 10)).status).toBe(200);
    });
  });
});

describe('a socket is closed', () => {
  test('when it is an account’s 51st', async () => {
    const subscribeToInbox = () => subscribeToChannel(server, `inbox:${owner.id}`, owner.token);
    const subscriptions = [...(await Promise.all(createRange(1, 50).map(subscribeToInbox))), await subscribeToInbox()];
    expect(subscriptions.map(({ closeCode }) => closeCode)).toEqual([
      ...Array(50).fill(undefined),
      SOCKET_REFUSED_CODE,
    ]);
  });

  test('on a frame over 2 kB', async () => {
    expect(await sendFirstFrame(server, 'x'.repeat(2049))).toBe(MESSAGE_TOO_BIG_CODE);
  });

  test('on a second subscription', async () => {
    const socket = createSocket(server);
    await once(socket, 'open');
    const frame = JSON.stringify({ channel: `inbox:${owner.id}`, token: owner.token });
    socket.send(frame);
    socket.send(frame);
    expect((await once(socket, 'close'))[0]).toBe(SOCKET_REFUSED_CODE);
  });

  test('when it never subscribes', async () => {
    expect((await once(createSocket(server), 'close'))[0]).toBe(SOCKET_REFUSED_CODE);
  });
});
