import { ANONYMOUS_PLAYER_NAME, SOCKET_REFUSED_CODE } from '@golf/core';
import { createAccount } from './support/clients';
import { addMembers, createEvent, planRound, startPlannedRound } from './support/events';
import { makeFriends } from './support/friends';
import { createRound, fetchSnapshot, finishRound, playSinglesHoles } from './support/rounds';
import { subscribeToChannel } from './support/sockets';
import { setUpTestServer } from './support/test-server';
import { waitForJobs } from './support/wait-until';

const server = setUpTestServer();
let alex, sam, created;

async function playFinalRound(winner, loser) {
  const createdRound = await createRound([winner, loser]);
  await playSinglesHoles(winner, createdRound, 'AAAAAAAAAA');
  await finishRound(winner, createdRound.id);
  return createdRound;
}

beforeEach(async () => {
  alex = await createAccount(server, 'Alex');
  sam = await createAccount(server, 'Sam');
  await makeFriends(alex, sam);
  created = await playFinalRound(alex, sam);
});

describe('export', () => {
  test('it holds the account, the rounds and the features’ sections', async () => {
    expect((await alex.get('/profile/export')).body).toMatchObject({
      account: { id: alex.id, displayName: 'Alex' },
      rounds: [{ id: created.id, scores: { [created.playerIds[0]]: { 1: { gross: 4 } } } }],
      relationships: [{ username: sam.username, relationship: 'friend' }],
      notifications: [{ title: 'Alex wins 10&8' }, { title: 'New friend' }],
    });
  });

  test('it includes hidden rounds', async () => {
    await alex.put(`/rounds/${created.id}/visibility`, { isHidden: true });
    expect((await alex.get('/profile/export')).body.rounds).toMatchObject([{ id: created.id, isHidden: true }]);
  });

  test('no two features use the same section name', async () => {
    const { services } = server;
    const parts = await Promise.all(services.features.map((feature) => feature.exportUserData?.(services, alex.id)));
    const sectionNames = parts.flatMap((part) => Object.keys(part ?? {}));
    expect(sectionNames).toEqual([...new Set(sectionNames)]);
  });
});

describe('deletion', () => {
  const deleteAccount = (account, confirmation = 'DELETE') => account.post('/profile/deletion', { confirmation });

  async function listTablesContaining(text) {
    await waitForJobs(server);
    const tableNames = await server.db('pg_tables').where('schemaname', 'public').pluck('tablename');
    const matchingNames = [];
    for (const tableName of tableNames) {
      if (await server.db({ stored: tableName }).whereRaw('stored::text ilike ?', `%${text}%`).first())
        matchingNames.push(tableName);
    }
    return matchingNames;
  }

  test('it is refused without the typed confirmation', async () => {
    expect([(await deleteAccount(alex, 'yes')).status, (await alex.get('/me')).status]).toEqual([400, 200]);
  });

  test('it ends the account’s sessions and sockets', async () => {
    const subscription = await subscribeToChannel(server, `round:${created.id}`, alex.token);
    await deleteAccount(alex);
    expect([(await alex.get('/me')).status, await subscription.waitForClose()]).toEqual([401, SOCKET_REFUSED_CODE]);
  });

  test('the opponent keeps the result, against an anonymous guest', async () => {
    await deleteAccount(alex);
    const [{ summary }] = (await sam.get('/rounds')).body.items;
    expect(summary.players[0]).toMatchObject({ name: ANONYMOUS_PLAYER_NAME, userId: null });
    expect(summary.matches[0].headline).toBe(`${ANONYMOUS_PLAYER_NAME} wins 10&8`);
  });

  test('no table holds the name afterwards', async () => {
    const leaver = await createAccount(server, 'Quillon', { username: 'quillon', isPro: true });
    await makeFriends(leaver, sam);
    await playFinalRound(leaver, sam);
    expect(await listTablesContaining('quillon')).toEqual(expect.arrayContaining(['rounds', 'notifications']));
    await deleteAccount(leaver);
    expect(await listTablesContaining('quillon')).toEqual([]);
  });

  test('no table holds the name of an event’s former owner', async () => {
    const leaver = await createAccount(server, 'Xanthippe', { isPro: true });
    const event = await addMembers(leaver, await createEvent(leaver), [sam]);
    const plannedEvent = await planRound(leaver, event, { lineups: [[['Xanthippe'], ['Sam']]] });
    await playSinglesHoles(leaver, await startPlannedRound(leaver, plannedEvent), 'AAAAAAAAAA========');
    expect(await listTablesContaining('Xanthippe')).toContain('rounds');
    await deleteAccount(leaver);
    expect(await listTablesContaining('Xanthippe')).toEqual([]);
  });

  test('a round that nobody else can open is deleted, with its guests', async () => {
    await createRound([alex, 'Zephyrine']);
    await deleteAccount(alex);
    expect(await listTablesContaining('Zephyrine')).toEqual([]);
  });

  test('nobody can adopt the anonymous guest in order to claim its history', async () => {
    await deleteAccount(alex);
    const { guestId } = (await fetchSnapshot(sam, created.id)).round.players[0];
    await createRound([sam, { name: 'Alex', guestId }]);
    expect((await sam.post(`/guests/${guestId}/claim-link`)).status).toBe(404);
  });
});
