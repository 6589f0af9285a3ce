import { randomUUID } from 'node:crypto';
import { createRange, SOCKET_REFUSED_CODE } from '@golf/core';
import { createRequest, sendRequest } from '../access/requests';
import { createAccount } from '../support/clients';
import { setHitCount } from '../support/rate-limits';
import { sendFirstFrame } from '../support/raw-sockets';
import { createRound } from '../support/rounds';
import { startServerProcess } from '../support/server-process';
import { createTestInfrastructure } from '../support/test-server';

const PASSWORD = 'a long password';
const CLUBHOUSE_PLAYER_COUNT = 72;

let infrastructure, servers, followCode;
let requestCount = 0;

beforeAll(async () => {
  infrastructure = await createTestInfrastructure();
  servers = await Promise.all([1, 2].map(() => startServerProcess(infrastructure.environment)));
  ({ followCode } = await createRound([await createAccount(servers[0], 'A'), 'B']));
}, 120_000);

afterEach(() => servers[0].db('rate_limits').delete());

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await infrastructure.dispose();
});

/** Requests alternate between the two processes. */
function getNextServer() {
  return servers[requestCount++ % servers.length];
}

async function fetchStatus(route, body = undefined) {
  return (await sendRequest(getNextServer(), createRequest(route, { body }))).status;
}

const createEmail = () => `${randomUUID()}@example.com`;
/** Real follow codes never contain 0. */
const createWrongCode = (number) => String(number).padStart(6, '0');
const requestCode = (email) => fetchStatus('POST /api/auth/code', { email, purpose: 'signUp' });
const confirmCode = (email, code) => fetchStatus('POST /api/auth/confirmation', { email, code, password: PASSWORD });
const signIn = (email, password) => fetchStatus('POST /api/auth/session', { email, password });
const followOverHttp = (code) => fetchStatus(`GET /api/follow/${code}`);
const followOverSocket = (code) => sendFirstFrame(getNextServer(), JSON.stringify({ channel: `follow:${code}` }));

async function signUp() {
  const email = createEmail();
  await requestCode(email);
  await confirmCode(email, infrastructure.mailbox.getLatestCode(email));
  return email;
}

/** Runs `sendAttempt` concurrently with the numbers from 1 to `attemptCount`, and counts each result. */
async function countResults(attemptCount, sendAttempt) {
  const counts = {};
  for (const result of await Promise.all(createRange(1, attemptCount).map(sendAttempt)))
    counts[result] = (counts[result] ?? 0) + 1;
  return counts;
}

describe('two processes share the limit on', () => {
  test('wrong passwords for one account', async () => {
    const email = await signUp();
    expect(await countResults(14, () => signIn(email, 'wrong'))).toEqual({ 400: 10, 429: 4 });
  });

  test('wrong passwords from one address', async () => {
    await signIn(createEmail(), 'wrong');
    await setHitCount(servers[0], 'signInAddress', 298);
    expect(await countResults(4, () => signIn(createEmail(), 'wrong'))).toEqual({ 400: 2, 429: 2 });
  });

  test('sign-ins to one account', async () => {
    const email = await signUp();
    await signIn(email, PASSWORD);
    await setHitCount(servers[0], 'signInSuccess', 29);
    expect(await countResults(2, () => signIn(email, PASSWORD))).toEqual({ 200: 1, 429: 1 });
  });

  test('an hour’s mail to one mailbox', async () => {
    const email = createEmail();
    expect(await countResults(8, () => requestCode(email))).toEqual({ 200: 5, 429: 3 });
  });

  test('a day’s mail to one mailbox', async () => {
    const email = createEmail();
    await requestCode(email);
    await setHitCount(servers[0], 'mailEmailDaily', 14);
    expect(await countResults(2, () => requestCode(email))).toEqual({ 200: 1, 429: 1 });
  });

  test('mail requested from one address', async () => {
    await requestCode(createEmail());
    await setHitCount(servers[0], 'mailAddress', 499);
    expect(await countResults(2, () => requestCode(createEmail()))).toEqual({ 200: 1, 429: 1 });
  });

  test('guesses at a mailed code', async () => {
    const email = createEmail();
    await requestCode(email);
    const code = infrastructure.mailbox.getLatestCode(email);
    await countResults(5, (number) => confirmCode(email, createWrongCode((Number(code) + number) % 1_000_000)));
    expect(await confirmCode(email, code)).toBe(400);
  });

  test('guesses at follow codes', async () => {
    expect(await countResults(210, (number) => followOverHttp(createWrongCode(number)))).toEqual({ 404: 200, 429: 10 });
  });

  test('guesses at follow codes over HTTP and sockets together', async () => {
    await countResults(100, (number) => fetchStatus(`GET /api/standings/board/${createWrongCode(number)}`));
    await countResults(100, (number) => followOverSocket(createWrongCode(100 + number)));
    expect([await followOverHttp(followCode), await followOverSocket(followCode)]).toEqual([429, SOCKET_REFUSED_CODE]);
  });
});

describe('a clubhouse behind one address', () => {
  test('can all ask for a sign-up code at once', async () => {
    expect(await countResults(CLUBHOUSE_PLAYER_COUNT, () => requestCode(createEmail()))).toEqual({
      200: CLUBHOUSE_PLAYER_COUNT,
    });
  });

  test('can all follow a round after two typos each', async () => {
    await countResults(2 * CLUBHOUSE_PLAYER_COUNT, (number) => followOverHttp(createWrongCode(number)));
    expect(await countResults(CLUBHOUSE_PLAYER_COUNT, () => followOverSocket(followCode))).toEqual({
      subscribed: CLUBHOUSE_PLAYER_COUNT,
    });
  });

  test('is not locked out by screens that keep polling dead codes', async () => {
    await countResults(200, (number) => followOverHttp(createWrongCode(number % 3)));
    await countResults(100, (number) => followOverSocket(createWrongCode(number % 3)));
    expect(await followOverHttp(followCode)).toBe(200);
  });

  test('is not locked out by successful sign-ins', async () => {
    const email = await signUp();
    await signIn(email, PASSWORD);
    await setHitCount(servers[0], 'signInAddress', 299);
    expect([await signIn(email, PASSWORD), await signIn(email, PASSWORD)]).toEqual([200, 200]);
  });

  test('is not locked out by one player who keeps retrying a locked account', async () => {
    const [lockedEmail, email] = [createEmail(), await signUp()];
    await countResults(10, () => signIn(lockedEmail, 'wrong'));
    await countResults(300, () => signIn(lockedEmail, 'wrong'));
    expect(await signIn(email, PASSWORD)).toBe(200);
  });
});
