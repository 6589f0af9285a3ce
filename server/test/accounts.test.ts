import { randomUUID } from 'node:crypto';
import { createAccount, createHttpClient } from './support/clients';
import { setUpTestServer } from './support/test-server';

const PASSWORD = 'a long password';

const server = setUpTestServer();
const visitor = createHttpClient(server);

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email, purpose = 'signUp') {
  await visitor.post('/auth/code', { email, purpose });
  return server.mailbox.getLatestCode(email);
}

function confirmCode(email, code, password = PASSWORD) {
  return visitor.post('/auth/confirmation', { email, code, password });
}

async function signUp() {
  const email = createEmail();
  const { body } = await confirmCode(email, await requestCode(email));
  return { email, ...body, client: createHttpClient(server, body.token) };
}

describe('mailed codes', () => {
  test('a code sent over SMTP creates an account without a username', async () => {
    const { client } = await signUp();
    expect(await client.get('/me')).toMatchObject({ status: 200, body: { username: null } });
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await confirmCode(email, code);
    expect((await confirmCode(email, code)).status).toBe(400);
  });

  test('a code expires after 15 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.clock.advanceTime({ minutes: 16 });
    expect((await confirmCode(email, code)).status).toBe(400);
  });

  test('five wrong attempts invalidate the code', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: 5 }, () => confirmCode(email, wrongCode)));
    expect((await confirmCode(email, code)).status).toBe(400);
  });

  test('a reset for an unknown address succeeds without mailing a code', async () => {
    const email = createEmail();
    const { status } = await visitor.post('/auth/code', { email, purpose: 'resetPassword' });
    expect([status, server.mailbox.getLatestCode(email)]).toEqual([200, undefined]);
  });
});

describe('passwords', () => {
  test('sign-in ignores the case and surrounding spaces of the address', async () => {
    const { email, user } = await signUp();
    const { body } = await visitor.post('/auth/session', { email: ` ${email.toUpperCase()} `, password: PASSWORD });
    expect(body.user.id).toBe(user.id);
  });

  test('a wrong password and an unknown address get the same response', async () => {
    const { email } = await signUp();
    const wrongPasswordResponse = await visitor.post('/auth/session', { email, password: 'wrong' });
    expect(wrongPasswordResponse.status).toBe(400);
    expect(await visitor.post('/auth/session', { email: createEmail(), password: 'wrong' })).toEqual(
      wrongPasswordResponse,
    );
  });

  test('a reset replaces the password of the same account', async () => {
    const { email, user } = await signUp();
    await confirmCode(email, await requestCode(email, 'resetPassword'), 'another password');
    expect((await visitor.post('/auth/session', { email, password: PASSWORD })).status).toBe(400);
    expect((await visitor.post('/auth/session', { email, password: 'another password' })).body.user.id).toBe(user.id);
  });

  test('a reset revokes earlier sessions', async () => {
    const { email, client } = await signUp();
    await confirmCode(email, await requestCode(email, 'resetPassword'));
    expect((await client.get('/me')).status).toBe(401);
  });
});

describe('sessions', () => {
  test('signing out revokes the token', async () => {
    const account = await createAccount(server, 'A');
    await account.delete('/auth/session');
    expect((await account.get('/me')).status).toBe(401);
  });

  test('a token with the signature of another token is refused', async () => {
    const [header, payload] = (await createAccount(server, 'A')).token.split('.');
    const [, , signature] = (await createAccount(server, 'B')).token.split('.');
    expect((await createHttpClient(server, `${header}.${payload}.${signature}`).get('/me')).status).toBe(401);
  });
});

test('usernames are unique regardless of case', async () => {
  await createAccount(server, 'A', { username: 'Fairway' });
  const account = await createAccount(server, 'B');
  const response = await account.put('/me', { username: 'fairWAY', displayName: 'B', handicapIndex: 3 });
  expect(response).toMatchObject({ status: 409, body: { error: { field: 'username' } } });
});
