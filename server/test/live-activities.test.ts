import { randomBytes } from 'node:crypto';
import { APNS_TEAM_ID, createApnsService } from './support/apns-service';
import { createAccount } from './support/clients';
import { setUpKeyFile } from './support/keys';
import { createRound, finishRound, playSinglesHoles } from './support/rounds';
import { startServerProcess } from './support/server-process';
import { createTestInfrastructure } from './support/test-server';
import { waitForJobs, waitUntil } from './support/wait-until';

const apns = createApnsService();
const signingKeyPath = setUpKeyFile(() => apns.signingKey);
const certificatePath = setUpKeyFile(() => apns.certificate);
let infrastructure, server, scorer, suspendedPlayer, created, pushToken;

// Node reads NODE_EXTRA_CA_CERTS only at start-up, so the server needs a process of its own.
beforeAll(async () => {
  infrastructure = await createTestInfrastructure();
  server = await startServerProcess({
    ...infrastructure.environment,
    NODE_EXTRA_CA_CERTS: certificatePath,
    APNS_URL: await apns.start(),
    APNS_KEY_FILE: signingKeyPath,
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID,
    APNS_BUNDLE_ID: 'com.example.golfmatch',
  });
});

afterAll(async () => {
  await server.stop();
  await Promise.all([apns.stop(), infrastructure.dispose()]);
});

beforeEach(async () => {
  scorer = await createAccount(server, 'A');
  suspendedPlayer = await createAccount(server, 'B');
  created = await createRound([scorer, suspendedPlayer]);
  pushToken = await registerPushToken();
});

async function registerPushToken() {
  const newPushToken = randomBytes(80).toString('hex');
  await suspendedPlayer.put('/live-activity', { roundId: created.id, pushToken: newPushToken });
  return newPushToken;
}

async function listPushesAfter(request) {
  await request;
  await waitForJobs(server);
  return apns.listPushes(pushToken);
}

test('another player’s scores reach the activity, with a stale date', async () => {
  const [push] = await listPushesAfter(playSinglesHoles(scorer, created, 'AA='));
  expect(push).toMatchObject({
    headers: { 'apns-push-type': 'liveactivity', 'apns-topic': 'com.example.golfmatch.push-type.liveactivity' },
    aps: { event: 'update', 'stale-date': push.aps.timestamp + 45 * 60, 'content-state': { name: 'RoundActivity' } },
    content: { compactStatus: '2 DN', progress: 'thru 3', matches: [{ status: 'A 2 UP thru 3' }] },
  });
});

test('a halved hole does not spend the priority budget', async () => {
  await listPushesAfter(playSinglesHoles(scorer, created, 'A'));
  const pushes = await listPushesAfter(playSinglesHoles(scorer, created, 'A='));
  // APNs treats a missing header as priority 10.
  expect(pushes.map((push) => push.headers['apns-priority'] ?? '10')).toEqual(['10', '5']);
});

test('the end of the round ends the activity', async () => {
  expect(await listPushesAfter(finishRound(scorer, created.id))).toMatchObject([{ aps: { event: 'end' } }]);
});

test('deleting the round dismisses the activity at once', async () => {
  const [{ aps }] = await listPushesAfter(scorer.delete(`/rounds/${created.id}`));
  expect(aps).toMatchObject({ event: 'end', 'dismissal-date': aps.timestamp });
});

test('a new token replaces the old one', async () => {
  const newPushToken = await registerPushToken();
  const oldTokenPushes = await listPushesAfter(playSinglesHoles(scorer, created, 'A'));
  expect([oldTokenPushes.length, apns.listPushes(newPushToken).length]).toEqual([0, 1]);
});

test('signing out stops the pushes', async () => {
  await suspendedPlayer.delete('/auth/session');
  expect(await listPushesAfter(playSinglesHoles(scorer, created, 'A'))).toEqual([]);
});

test('a token that APNs reports as expired is forgotten', async () => {
  apns.refusalsByPushToken.set(pushToken, { status: 410, reason: 'ExpiredToken' });
  await listPushesAfter(playSinglesHoles(scorer, created, 'A'));
  expect(await server.db('live_activities').where('push_token', pushToken)).toEqual([]);
});

test('a push is retried after an APNs outage', async () => {
  apns.refusalsByPushToken.set(pushToken, { status: 503, reason: 'ServiceUnavailable' });
  await playSinglesHoles(scorer, created, 'A');
  await waitUntil(() => server.db('graphile_worker.jobs').whereNotNull('last_error').first());
  apns.refusalsByPushToken.delete(pushToken);
  expect((await waitUntil(() => apns.listPushes(pushToken)[0])).content.compactStatus).toBe('1 DN');
});
