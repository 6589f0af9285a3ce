import { randomUUID } from 'node:crypto';
import { ANONYMOUS_PLAYER_NAME, setSubstitute, SOCKET_REFUSED_CODE } from '@golf/core';
import { createAccount } from './support/clients';
import {
  addMembers,
  createEvent,
  createGuest,
  createPlannedEvent,
  fetchEvent,
  getMemberId,
  savePlans,
  startPlannedRound,
} from './support/events';
import { makeFriends } from './support/friends';
import { fetchSnapshot } from './support/rounds';
import { subscribeToChannel } from './support/sockets';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

function toPerson(account) {
  return { name: account.displayName, handicapIndex: 0, userId: account.id, guestId: null };
}

function sendMembers(account, event, people) {
  return account.post(`/events/${event.id}/members`, {
    members: people.map((person) => ({ id: randomUUID(), ...person })),
  });
}

function removeMember(account, event, name) {
  return account.delete(`/events/${event.id}/members/${getMemberId(event, name)}`);
}

function acceptInvitation(account, event, memberId = null) {
  return account.post(`/events/invitations/${event.invitationToken}`, { memberId });
}

function deleteAccount(account) {
  return account.post('/profile/deletion', { confirmation: 'DELETE' });
}

async function createFriend(account) {
  const friend = await createAccount(server, 'Jo');
  await makeFriends(account, friend);
  return friend;
}

describe('join requests', () => {
  async function createRequest() {
    const { alex, event } = await createPlannedEvent(server);
    const jo = await createFriend(alex);
    await jo.post(`/events/${event.id}/requests`);
    const [request] = (await fetchEvent(alex, event)).joinRequests;
    const decideRequest = (status) => alex.put(`/events/${event.id}/requests/${request.id}`, { status });
    return { alex, jo, event, decideRequest };
  }

  test('a stranger neither sees the event nor can ask to join', async () => {
    const { event } = await createPlannedEvent(server);
    const stranger = await createAccount(server, 'Jo');
    expect((await stranger.get('/events')).body.friendEvents).toEqual([]);
    expect((await stranger.post(`/events/${event.id}/requests`)).status).toBe(403);
  });

  test('asking twice notifies the organizer once', async () => {
    const { alex, jo, event } = await createRequest();
    await jo.post(`/events/${event.id}/requests`);
    const { items } = (await alex.get('/notifications')).body;
    expect(items.filter((item) => item.title === 'Request to join')).toHaveLength(1);
  });

  test('approving twice adds the member once', async () => {
    const { jo, decideRequest } = await createRequest();
    await decideRequest('approved');
    const { body } = await decideRequest('approved');
    expect(body.members.filter((member) => member.userId === jo.id)).toHaveLength(1);
  });

  test('a declined request cannot be made again', async () => {
    const { jo, event, decideRequest } = await createRequest();
    await decideRequest('declined');
    await jo.post(`/events/${event.id}/requests`);
    expect((await jo.get('/events')).body.friendEvents).toMatchObject([{ requestStatus: 'declined' }]);
  });

  test('the first of two opposite decisions stands', async () => {
    const { decideRequest } = await createRequest();
    await decideRequest('approved');
    expect((await decideRequest('declined')).body.error.message).toBe('That request was already approved.');
  });
});

describe('adding members', () => {
  test('an organizer can add a friend but not a stranger', async () => {
    const { alex, event } = await createPlannedEvent(server);
    expect((await sendMembers(alex, event, [toPerson(await createFriend(alex))])).status).toBe(200);
    expect((await sendMembers(alex, event, [toPerson(await createAccount(server, 'Lee'))])).status).toBe(403);
  });

  test('a 73rd member is refused with the whole batch', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const { body } = await sendMembers(
      alex,
      event,
      Array.from({ length: 70 }, () => createGuest('Guest')),
    );
    expect(body.error.message).toBe('An event has at most 72 members.');
    expect((await fetchEvent(alex, event)).members).toHaveLength(3);
  });

  test('an invitee who takes over a guest gets their started rounds', async () => {
    const { sam, event } = await createPlannedEvent(server);
    const { id } = await startPlannedRound(sam, event);
    const kit = await createAccount(server, 'Kit');
    await acceptInvitation(kit, event, getMemberId(event, 'Kit'));
    expect((await kit.get('/rounds')).body.items).toMatchObject([{ summary: { id } }]);
  });

  test('an invitee cannot take over an account', async () => {
    const { event } = await createPlannedEvent(server);
    const { status } = await acceptInvitation(await createAccount(server, 'Jo'), event, getMemberId(event, 'Alex'));
    expect(status).toBe(409);
  });

  test('an account that claims a guest takes over their member', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const guestMember = event.members[2];
    const kit = await createAccount(server, 'Kit');
    await kit.post(`/guests/claims/${(await alex.post(`/guests/${guestMember.guestId}/claim-link`)).body.token}`);
    expect((await fetchEvent(kit, event)).members[2]).toMatchObject({
      id: guestMember.id,
      userId: kit.id,
      guestId: null,
    });
  });

  test('a fixed index replaces the profile’s until it is cleared', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const setIndex = async (handicapIndex) => {
      const updates = [{ id: getMemberId(event, 'Sam'), handicapIndex }];
      return (await alex.put(`/events/${event.id}/members`, { updates })).body.members[1].handicapIndex;
    };
    expect([await setIndex(4.5), await setIndex(null)]).toEqual([4.5, 9]);
  });
});

describe('leaving and removal', () => {
  test('a member who leaves comes out of unstarted rounds', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await removeMember(sam, event, 'Sam');
    const [plan] = (await fetchEvent(alex, event)).rounds;
    expect(plan).toMatchObject({ matchups: [], groups: [{ memberIds: [getMemberId(event, 'Kit')] }] });
  });

  test('a member who rejoins gets their member id back', async () => {
    const { sam, event } = await createPlannedEvent(server);
    await removeMember(sam, event, 'Sam');
    await acceptInvitation(sam, event);
    expect((await fetchEvent(sam, event)).members).toEqual(event.members);
  });

  test('a removed member loses the socket and the invitation, and keeps their round', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const { id } = await startPlannedRound(sam, event);
    const subscription = await subscribeToChannel(server, `event:${event.id}`, sam.token);
    await removeMember(alex, event, 'Sam');
    expect(await subscription.waitForClose()).toBe(SOCKET_REFUSED_CODE);
    expect((await acceptInvitation(sam, event)).status).toBe(404);
    expect((await fetchSnapshot(sam, id)).round.id).toBe(id);
  });

  test('the only organizer cannot leave', async () => {
    const { alex, event } = await createPlannedEvent(server);
    expect((await removeMember(alex, event, 'Alex')).status).toBe(409);
  });

  test('an owner who leaves hands the event and its rounds to a co-organizer', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    const { id } = await startPlannedRound(sam, event);
    await alex.put(`/events/${event.id}/members`, { updates: [{ id: getMemberId(event, 'Sam'), role: 'organizer' }] });
    await removeMember(alex, event, 'Alex');
    expect((await fetchEvent(sam, event)).members[1].role).toBe('owner');
    expect((await fetchSnapshot(sam, id)).round.ownerId).toBe(sam.id);
  });
});

describe('accounts', () => {
  test('a deleted owner is anonymized and the next account takes over', async () => {
    const { alex, sam, event } = await createPlannedEvent(server);
    await deleteAccount(alex);
    expect((await fetchEvent(sam, event)).members.slice(0, 2)).toMatchObject([
      { name: ANONYMOUS_PLAYER_NAME, userId: null, hasLeft: true },
      { name: 'Sam', role: 'owner' },
    ]);
  });

  test('an event goes with its only account', async () => {
    const alex = await createAccount(server, 'Alex', { isPro: true });
    const event = await addMembers(alex, await createEvent(alex), ['Kit']);
    await deleteAccount(alex);
    expect(await server.db('events').where('id', event.id)).toEqual([]);
  });

  test('a deleted substitute is anonymized in the plan', async () => {
    const { alex, event } = await createPlannedEvent(server);
    const jo = await createFriend(alex);
    await savePlans(alex, event, [setSubstitute(event.rounds[0], getMemberId(event, 'Kit'), toPerson(jo))]);
    await deleteAccount(jo);
    expect((await fetchEvent(alex, event)).rounds[0].substitutes).toMatchObject([
      { name: ANONYMOUS_PLAYER_NAME, userId: null },
    ]);
  });

  test('the data export lists the user’s events', async () => {
    const { sam, event } = await createPlannedEvent(server);
    expect((await sam.get('/profile/export')).body.events).toMatchObject([{ id: event.id, role: 'player' }]);
  });
});
