import { createAccount } from './support/clients';
import { createOp, createRound, createSetup, fetchSnapshot, playSinglesHoles, sendOps } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let owner, opponent;

beforeEach(async () => {
  owner = await createAccount(server, 'A');
  opponent = await createAccount(server, 'B', { handicapIndex: 7.5 });
});

async function listRoundIds(account, filter = 'visible') {
  return (await account.get(`/rounds?filter=${filter}`)).body.items.map((item) => item.summary.id);
}

describe('lists', () => {
  test('a row carries the stored result', async () => {
    await playSinglesHoles(owner, await createRound([owner, 'C']), 'AA=');
    expect((await owner.get('/rounds')).body.items[0].summary.matches[0].headline).toBe('A 2 UP thru 3');
  });

  test('pages cover every round once, newest first', async () => {
    const expectedIds = [];
    for (let count = 0; count < 32; count++) expectedIds.unshift((await createRound([owner, 'C'])).id);
    const { body: firstPage } = await owner.get('/rounds');
    const { body: secondPage } = await owner.get(`/rounds?cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items].map((item) => item.summary.id)).toEqual(expectedIds);
  });

  test('hiding affects only the user who hides', async () => {
    const { id } = await createRound([owner, opponent]);
    await owner.put(`/rounds/${id}/visibility`, { isHidden: true });
    expect([await listRoundIds(owner), await listRoundIds(owner, 'hidden'), await listRoundIds(opponent)]).toEqual([
      [],
      [id],
      [id],
    ]);
  });
});

describe('deletion', () => {
  test('only the owner can delete', async () => {
    const { id } = await createRound([owner, opponent]);
    expect((await opponent.delete(`/rounds/${id}`)).status).toBe(403);
  });

  test('a deleted round leaves every list', async () => {
    const { id } = await createRound([owner, opponent]);
    await owner.delete(`/rounds/${id}`);
    expect(await listRoundIds(opponent)).toEqual([]);
  });

  test('a deleted round cannot be created again', async () => {
    const { id } = await createRound([owner, 'C']);
    await owner.delete(`/rounds/${id}`);
    expect((await sendOps(owner, id, [createOp({ type: 'create', setup: createSetup([owner, 'C']) })])).status).toBe(
      410,
    );
  });
});

describe('invitations', () => {
  test('joining twice adds one player, with the profile’s name and index', async () => {
    const { id, invitationToken } = await createRound([owner, 'C']);
    await opponent.post(`/invitations/${invitationToken}`, { playerId: null });
    await opponent.post(`/invitations/${invitationToken}`, { playerId: null });
    expect((await fetchSnapshot(opponent, id)).round.players.slice(2)).toMatchObject([
      { name: 'B', handicapIndex: 7.5, userId: opponent.id },
    ]);
  });

  test('a player who has an account cannot be replaced', async () => {
    const { invitationToken, playerIds } = await createRound([owner, 'C']);
    expect((await opponent.post(`/invitations/${invitationToken}`, { playerId: playerIds[0] })).status).toBe(409);
  });

  test('a removed player cannot rejoin through the old link', async () => {
    const { id, invitationToken, playerIds } = await createRound([owner, 'C', opponent]);
    await sendOps(owner, id, [createOp({ type: 'removePlayer', playerId: playerIds[2] })]);
    expect((await opponent.post(`/invitations/${invitationToken}`, { playerId: null })).status).toBe(404);
  });
});
