import { randomUUID } from 'node:crypto';
import { createDefaultMatch } from '@golf/core';
import { createAccount } from './support/clients';
import { playSinglesMatch } from './support/matches';
import { createRound, enterScores, finishRound } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

function createAccounts(...names) {
  return Promise.all(names.map((name) => createAccount(server, name)));
}

test('each record equals that of the rivalry', async () => {
  const accounts = await createAccounts('Ann', 'Ben', 'Cal', 'Dev');
  const round = await createRound(accounts, {
    createMatches: (playerIds) => [
      createDefaultMatch(randomUUID(), 'singles', playerIds.slice(2)),
      ...['bestBall', 'strokePlay', 'singles'].map((format) => createDefaultMatch(randomUUID(), format, playerIds)),
    ],
  });
  const [ann, ...opponents] = accounts;
  const lines = ['4 4', '3 4', '4 4', '5 5'];
  await enterScores(ann, round, Object.fromEntries(round.playerIds.map((id, index) => [id, lines[index]])));
  await finishRound(ann, round.id);

  const { body: records } = await ann.get('/rivalries');

  for (const { id } of opponents) expect(records[id]).toEqual((await ann.get(`/rivalries/${id}`)).body.record);
});

test('the records leave out an opponent’s matches against others', async () => {
  const [ann, ben, cal] = await createAccounts('Ann', 'Ben', 'Cal');
  await playSinglesMatch([ann, ben], 'A'.repeat(10));
  await playSinglesMatch([ben, cal], 'A'.repeat(10));
  expect((await ann.get('/rivalries')).body).toEqual({ [ben.id]: { won: 1, lost: 0, halved: 0 } });
});
