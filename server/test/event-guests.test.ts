import { createAccount } from './support/clients';
import { addMembers, createEvent, fetchEvent, getMemberId, planRound, startPlannedRound } from './support/events';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
let organizer, watcher, event, linkTarget;

beforeEach(async () => {
  organizer = await createAccount(server, 'Alex', { isPro: true });
  watcher = await createAccount(server, 'Sam');
  event = await addMembers(organizer, await createEvent(organizer), ['Pat']);
  event = await planRound(organizer, event, { lineups: [[['Alex'], ['Pat']]] });
  linkTarget = { roundId: (await startPlannedRound(organizer, event)).id, playerId: getMemberId(event, 'Pat') };
  await addMembers(organizer, event, [watcher]);
});

test('an event member who only watches a round gets no guest link', async () => {
  expect((await watcher.post('/guests/links', linkTarget)).status).toBe(403);
});

test('claiming a history takes over the guest’s event membership', async () => {
  const pat = await createAccount(server, 'Patricia');
  await pat.post(`/guests/claims/${(await organizer.post('/guests/links', linkTarget)).body.token}`);
  const { members } = await fetchEvent(pat, event);
  expect(members.find((member) => member.id === linkTarget.playerId)).toMatchObject({ userId: pat.id, guestId: null });
});
