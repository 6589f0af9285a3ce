import { createHttpClient } from '../support/clients';
import { sendGuestOps } from '../support/guests';
import { createScoreOp, fetchSnapshot, playSinglesHoles, sendOps } from '../support/rounds';
import { subscribeToChannel } from '../support/sockets';
import { ROUTE_ROWS } from './access-table';
import { sendRowRequest } from './requests';
import { ACCOUNTS } from './roles';
import { setUpScenario } from './scenario';

const EMAIL_DOMAIN = '@example.com';
const EXPENSE_VALUES = ['Lobster', 'amountMinor'];

const { server, scenario } = setUpScenario();

function listTokens({ round, event, tokensByRole }) {
  const invitationTokens = [round, event, event.startedRound].map((target) => target.invitationToken);
  return [...invitationTokens, round.claimToken, ...Object.values(tokensByRole)];
}

function listPrivateValues() {
  const { round, event } = scenario;
  const accountValues = ACCOUNTS.flatMap((role) => [scenario[role].id, scenario[role].username]);
  const guestIds = [round.guestId, event.members.at(-1).guestId];
  return [EMAIL_DOMAIN, ...EXPENSE_VALUES, ...listTokens(scenario), ...accountValues, ...guestIds];
}

function findLeaks(content, values) {
  return values.filter((value) => JSON.stringify(content).includes(value));
}

test.each([
  ['a followed round', ({ round }) => `/follow/${round.followCode}`],
  ['the TV board', ({ event }) => `/standings/board/${event.followCode}`],
  ['a round on the TV board', ({ event }) => `/standings/board/${event.followCode}/rounds/${event.startedRound.id}`],
])('%s shows names, and no e-mail address, account, token or expense', async (_name, getPath) => {
  await playSinglesHoles(scenario.owner, scenario.event.startedRound, 'AB=A');
  const { body } = await createHttpClient(server).get(getPath(scenario));
  expect(findLeaks(body, ['"player"', ...listPrivateValues()])).toEqual(['"player"']);
});

test('a spectator’s socket messages hold no account or token', async () => {
  const { owner, round } = scenario;
  const subscription = await subscribeToChannel(server, `follow:${round.followCode}`);
  await sendOps(owner, round.id, [createScoreOp(round.playerIds[0], 1, 4)]);
  expect(findLeaks(await subscription.waitForMessage('score'), listPrivateValues())).toEqual([]);
});

test('a guest’s copy of the round holds no e-mail address or token', async () => {
  const { body } = await sendGuestOps(server, scenario.round.guestToken, []);
  expect(findLeaks(body, ['"Gus"', EMAIL_DOMAIN, ...listTokens(scenario)])).toEqual(['"Gus"']);
});

test('a member who is not an organizer gets neither the event’s invitation nor its join requests', async () => {
  const { body } = await scenario.member.get(`/events/${scenario.event.id}`);
  expect(body).toMatchObject({ invitationToken: null, joinRequests: [] });
});

test('a member who only watches a round does not get its invitation', async () => {
  expect((await fetchSnapshot(scenario.member, scenario.event.startedRound.id)).invitationToken).toBeNull();
});

test('no read gives a player another account’s e-mail address, a password hash or a session token', async () => {
  const readRows = ROUTE_ROWS.filter((row) => row.route.startsWith('GET'));
  const responses = await Promise.all(readRows.map((row) => sendRowRequest(server, scenario, row, 'player')));
  const emails = ACCOUNTS.map((role) => `${role.toLowerCase()}${EMAIL_DOMAIN}`);
  expect(findLeaks(responses, [...emails, 'scrypt$', scenario.owner.token])).toEqual([`player${EMAIL_DOMAIN}`]);
});

test('a blocked user cannot find the blocker', async () => {
  const path = `/friends/search?text=${scenario.owner.username}`;
  const responses = await Promise.all([scenario.stranger.get(path), scenario.blocked.get(path)]);
  expect(responses.map(({ body }) => body.length)).toEqual([1, 0]);
});
