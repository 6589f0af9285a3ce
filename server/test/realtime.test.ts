import { SOCKET_REFUSED_CODE } from '@golf/core';
import { createAccount } from './support/clients';
import { createRound, createScoreOp, finishRound, sendOps } from './support/rounds';
import { subscribeToChannel } from './support/sockets';
import { setUpTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const server = setUpTestServer();
let owner, created;

beforeEach(async () => {
  owner = await createAccount(server, 'A');
  created = await createRound([owner, 'B']);
});

function subscribeAs(account) {
  return subscribeToChannel(server, `round:${created.id}`, account.token);
}

test('a player receives a score with the next version', async () => {
  const subscription = await subscribeAs(owner);
  await sendOps(owner, created.id, [createScoreOp(created.playerIds[1], 3, 5)]);
  expect(await subscription.waitForMessage('score')).toMatchObject({
    roundPlayerId: created.playerIds[1],
    hole: 3,
    gross: 5,
    updatedAt: expect.any(Number),
    version: created.version + 1,
  });
});

test('a spectator receives other changes as a version', async () => {
  const subscription = await subscribeToChannel(server, `follow:${created.followCode}`);
  await finishRound(owner, created.id);
  expect(await subscription.waitForMessage('changed')).toEqual({ type: 'changed', version: created.version + 1 });
});

test('a stranger is refused', async () => {
  expect((await subscribeAs(await createAccount(server, 'S'))).closeCode).toBe(SOCKET_REFUSED_CODE);
});

test('signing out closes the session’s socket', async () => {
  const subscription = await subscribeAs(owner);
  await owner.delete('/auth/session');
  expect(await subscription.waitForClose()).toBe(SOCKET_REFUSED_CODE);
});

test('sockets are prompted to sync after the LISTEN connection is replaced', async () => {
  const subscription = await subscribeAs(owner);
  await server.db.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query in ('listen realtime', 'select 1')`,
  );
  await waitUntil(() => subscription.messages.length === 2);
  expect(subscription.messages).toEqual([{ type: 'sync' }, { type: 'sync' }]);
});
