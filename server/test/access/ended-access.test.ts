import { SOCKET_REFUSED_CODE } from '@golf/core';
import { issueCode } from '../../src/accounts/mailed-codes';
import { createHttpClient } from '../support/clients';
import { getMemberId } from '../support/events';
import { issueGuestLink } from '../support/guests';
import { createOp, createScoreOp, fetchSnapshot, finishRound, sendOps } from '../support/rounds';
import { subscribeToChannel } from '../support/sockets';
import { setUpScenario } from './scenario';

const { server, scenario } = setUpScenario();

/** Each returns the channel and the token of a subscription. */
const SOCKETS = {
  'a player’s round socket': ({ round, free }) => [`round:${round.id}`, free.token],
  'a member’s inbox socket': ({ member }) => [`inbox:${member.id}`, member.token],
  'a member’s event socket': ({ event, member }) => [`event:${event.id}`, member.token],
  'a member’s round socket': ({ event, member }) => [`round:${event.startedRound.id}`, member.token],
  'a spectator’s socket': ({ round }) => [`follow:${round.followCode}`],
  'a TV board’s socket': ({ event }) => [`follow:${event.followCode}`],
  'a guest’s socket': ({ round }) => [`guest:${round.guestToken}`],
  'the socket of an organizer’s guest link': async ({ organizer, event }) => [
    `guest:${await issueGuestLink(organizer, event.startedRound)}`,
  ],
};

function removePlayer({ owner, round }, playerIndex) {
  return sendOps(owner, round.id, [createOp({ type: 'removePlayer', playerId: round.playerIds[playerIndex] })]);
}

function removeMember(account, event, name) {
  return account.delete(`/events/${event.id}/members/${getMemberId(event, name)}`);
}

async function resetPassword(email) {
  const code = await issueCode(server.services, email);
  return createHttpClient(server).post('/auth/confirmation', { email, code, password: 'another password' });
}

const CHANGES = {
  'the player signs out': ({ free }) => free.delete('/auth/session'),
  'the player is removed': () => removePlayer(scenario, 2),
  'the guest is removed': () => removePlayer(scenario, 4),
  'the guest is claimed': ({ stranger, round }) => stranger.post(`/guests/claims/${round.claimToken}`),
  'the link’s issuer deletes their account': ({ owner }) => owner.post('/profile/deletion', { confirmation: 'DELETE' }),
  'the round is deleted': ({ owner, round }) => owner.delete(`/rounds/${round.id}`),
  'the member resets their password': () => resetPassword('member@example.com'),
  'the member deletes their account': ({ member }) => member.post('/profile/deletion', { confirmation: 'DELETE' }),
  'the member leaves': ({ member, event }) => removeMember(member, event, 'member'),
  'the member is removed': ({ owner, event }) => removeMember(owner, event, 'member'),
  'the organizer is removed': ({ owner, event }) => removeMember(owner, event, 'organizer'),
  'the organizer is demoted': ({ owner, event }) =>
    owner.put(`/events/${event.id}/members`, { updates: [{ id: getMemberId(event, 'organizer'), role: 'player' }] }),
  'the event is deleted': ({ owner, event }) => owner.delete(`/events/${event.id}`),
};

test.each([
  ['a player’s round socket', 'the player signs out'],
  ['a player’s round socket', 'the player is removed'],
  ['a player’s round socket', 'the round is deleted'],
  ['a member’s inbox socket', 'the member resets their password'],
  ['a member’s inbox socket', 'the member deletes their account'],
  ['a member’s event socket', 'the member leaves'],
  ['a member’s event socket', 'the member is removed'],
  ['a member’s event socket', 'the event is deleted'],
  ['a member’s round socket', 'the member is removed'],
  ['a member’s round socket', 'the event is deleted'],
  ['a spectator’s socket', 'the round is deleted'],
  ['a TV board’s socket', 'the event is deleted'],
  ['a guest’s socket', 'the guest is removed'],
  ['a guest’s socket', 'the guest is claimed'],
  ['a guest’s socket', 'the link’s issuer deletes their account'],
  ['a guest’s socket', 'the round is deleted'],
  ['the socket of an organizer’s guest link', 'the organizer is removed'],
  ['the socket of an organizer’s guest link', 'the organizer is demoted'],
])('%s closes when %s', async (socketName, changeName) => {
  const subscription = await subscribeToChannel(server, ...(await SOCKETS[socketName](scenario)));
  expect(subscription.closeCode).toBeUndefined();
  await CHANGES[changeName](scenario);
  expect(await subscription.waitForClose()).toBe(SOCKET_REFUSED_CODE);
});

test('a round’s invitation stops working when the player is removed', async () => {
  await CHANGES['the player is removed'](scenario);
  expect((await scenario.free.post(`/invitations/${scenario.round.invitationToken}`, { playerId: null })).status).toBe(
    404,
  );
});

test.each(['the organizer is removed', 'the organizer is demoted'])(
  'an event round’s invitation stops working when %s',
  async (changeName) => {
    const { organizer, event } = scenario;
    const { invitationToken } = await fetchSnapshot(organizer, event.startedRound.id);
    await CHANGES[changeName](scenario);
    expect((await organizer.post(`/invitations/${invitationToken}`, { playerId: null })).status).toBe(404);
  },
);

test.each(['a spectator’s socket', 'a guest’s socket'])(
  '%s gets no score after the code expires',
  async (socketName) => {
    const { owner, round } = scenario;
    const subscription = await subscribeToChannel(server, ...SOCKETS[socketName](scenario));
    await finishRound(owner, round.id);
    await subscription.waitForMessage('changed');
    server.clock.advanceTime({ days: 7 });
    await sendOps(owner, round.id, [createScoreOp(round.playerIds[0], 1, 4)]);
    await subscription.waitForClose();
    expect(subscription.messages.map((message) => message.type)).not.toContain('score');
  },
);
