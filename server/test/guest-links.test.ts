import { randomUUID } from 'node:crypto';
import { SOCKET_REFUSED_CODE } from '@golf/core';
import { createAccount, createHttpClient } from './support/clients';
import { issueGuestLink, sendGuestOps } from './support/guests';
import { createOp, createRound, createScoreOp, fetchSnapshot, finishRound, sendOps } from './support/rounds';
import { subscribeToChannel } from './support/sockets';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let host, sam, created, guestPlayerId, token;

beforeEach(async () => {
  host = await createAccount(server, 'Alex');
  sam = await createAccount(server, 'Sam');
  created = await createRound([host, 'Pat', 'Kim', sam], { createMatches: () => [] });
  guestPlayerId = created.playerIds[1];
  token = await issueGuestLink(host, created);
});

async function fetchLinkStatus(linkToken = token) {
  return (await sendGuestOps(server, linkToken, [])).status;
}

function createRemovalOp(playerIndex) {
  return createOp({ type: 'removePlayer', playerId: created.playerIds[playerIndex] });
}

test('a score from a link is stored as entered by the guest', async () => {
  await sendGuestOps(server, token, [createScoreOp(created.playerIds[0], 1, 5)]);
  const { round } = await fetchSnapshot(host, created.id);
  expect(round.scores[created.playerIds[0]][1]).toMatchObject({ gross: 5, enteredBy: guestPlayerId });
});

test('a link cannot change the set-up or end the round', async () => {
  const { body } = await sendGuestOps(server, token, [
    createRemovalOp(2),
    createOp({ type: 'finish', ending: 'void' }),
  ]);
  expect(body.outcomes.map((outcome) => outcome.status)).toEqual(['refused', 'refused']);
});

test('a link is no session token', async () => {
  expect((await createHttpClient(server, token).get('/rounds')).status).toBe(401);
});

test('the guest’s snapshot holds neither the invitation nor another guest’s link', async () => {
  const secrets = [created.invitationToken, await issueGuestLink(host, created, 2)];
  const json = JSON.stringify((await sendGuestOps(server, token, [])).body);
  expect(json).toContain('Kim');
  expect(secrets.filter((secret) => json.includes(secret))).toEqual([]);
});

test('the guest’s socket receives other players’ scores', async () => {
  const subscription = await subscribeToChannel(server, `guest:${token}`);
  await sendOps(host, created.id, [createScoreOp(guestPlayerId, 1, 6)]);
  expect(await subscription.waitForMessage('score')).toMatchObject({ hole: 1, gross: 6 });
});

test('asking again returns the same link', async () => {
  expect(await issueGuestLink(host, created)).toBe(token);
});

test('an account outside the round gets no link', async () => {
  const stranger = await createAccount(server, 'Stranger');
  expect((await stranger.post('/guests/links', { roundId: created.id, playerId: guestPlayerId })).status).toBe(403);
});

test('a player with an account has no link', async () => {
  expect((await host.post('/guests/links', { roundId: created.id, playerId: created.playerIds[3] })).status).toBe(404);
});

test.each([
  ['the guest is removed', () => sendOps(host, created.id, [createRemovalOp(1)])],
  ['the round is deleted', () => host.delete(`/rounds/${created.id}`)],
  ['the link is claimed', async () => (await createAccount(server, 'Pat')).post(`/guests/claims/${token}`)],
  [
    'an account joins as the guest',
    async () =>
      (await createAccount(server, 'Pat')).post(`/invitations/${created.invitationToken}`, { playerId: guestPlayerId }),
  ],
  [
    'the player id is reused for another guest',
    () => {
      const player = { ...created.round.players[1], guestId: randomUUID() };
      return sendOps(sam, created.id, [createRemovalOp(1), createOp({ type: 'addPlayer', player })]);
    },
  ],
])('the link and its socket end when %s', async (_description, endLink) => {
  const subscription = await subscribeToChannel(server, `guest:${token}`);
  await endLink();
  expect([await fetchLinkStatus(), await subscription.waitForClose()]).toEqual([404, SOCKET_REFUSED_CODE]);
});

test('a link ends when its issuer is removed from the round', async () => {
  const samToken = await issueGuestLink(sam, created);
  await sendOps(host, created.id, [createRemovalOp(3)]);
  expect([await fetchLinkStatus(samToken), await fetchLinkStatus(token)]).toEqual([404, 200]);
});

test('a link expires seven days after the round is final', async () => {
  await finishRound(host, created.id);
  server.clock.advanceTime({ days: 6, hours: 23 });
  expect(await fetchLinkStatus()).toBe(200);
  server.clock.advanceTime({ hours: 1 });
  expect(await fetchLinkStatus()).toBe(404);
});

test('reopening the round does not revive an expired link', async () => {
  await finishRound(host, created.id);
  server.clock.advanceTime({ days: 8 });
  await finishRound(host, created.id, null);
  expect(await fetchLinkStatus()).toBe(404);
});
