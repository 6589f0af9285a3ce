import { createAccount, createHttpClient } from './support/clients';
import { createRound, finishRound } from './support/rounds';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const spectator = createHttpClient(server);
let owner, created;

beforeEach(async () => {
  owner = await createAccount(server, 'A');
  created = await createRound([owner, 'B']);
});

async function fetchFollowStatus(code = created.followCode) {
  return (await spectator.get(`/follow/${code}`)).status;
}

test('a code works in lower case', async () => {
  expect(await fetchFollowStatus(created.followCode.toLowerCase())).toBe(200);
});

test('the spectator’s view holds no account id, guest id, round id or invitation token', async () => {
  const json = JSON.stringify((await spectator.get(`/follow/${created.followCode}`)).body);
  const privateValues = [owner.id, created.round.players[1].guestId, created.id, created.invitationToken];
  expect(json).toContain(created.round.courseName);
  expect(privateValues.filter((value) => json.includes(value))).toEqual([]);
});

test('a code does not expire while the round is live', async () => {
  server.clock.advanceTime({ days: 30 });
  expect(await fetchFollowStatus()).toBe(200);
});

test('a code expires seven days after the round is final', async () => {
  await finishRound(owner, created.id);
  server.clock.advanceTime({ days: 6, hours: 23 });
  expect(await fetchFollowStatus()).toBe(200);
  server.clock.advanceTime({ hours: 1 });
  expect(await fetchFollowStatus()).toBe(404);
});

test('reopening a round after its code expired issues a new code', async () => {
  await finishRound(owner, created.id);
  server.clock.advanceTime({ days: 8 });
  const { body } = await finishRound(owner, created.id, null);
  expect([await fetchFollowStatus(), await fetchFollowStatus(body.snapshot.followCode)]).toEqual([404, 200]);
});

test('reopening a round does not revive its expired invitation', async () => {
  await finishRound(owner, created.id);
  server.clock.advanceTime({ days: 8 });
  await finishRound(owner, created.id, null);
  const invitee = await createAccount(server, 'C');
  expect((await invitee.get(`/invitations/${created.invitationToken}`)).status).toBe(404);
});
