import { randomUUID } from 'node:crypto';
import { createAccount, createHttpClient } from './support/clients';
import { CLIENT_IDS, ISSUERS, setUpIdentityService } from './support/identity-service';
import { createTokenSigner, getJwtTime } from './support/keys';
import { setUpTestServer } from './support/test-server';
import { waitForJobs } from './support/wait-until';

const PASSWORD = 'a long password';

const identityService = setUpIdentityService();
const server = setUpTestServer(async () => ({ environment: identityService.getEnvironment() }));
const visitor = createHttpClient(server);
const untrustedSigner = createTokenSigner();

async function createCredential(provider, options = {}) {
  const { subject = randomUUID(), claims = {}, signer = identityService.signers[provider], algorithm } = options;
  const { nonce, nonceHash } = (await visitor.post('/social/nonce')).body;
  const validClaims = {
    iss: ISSUERS[provider],
    aud: CLIENT_IDS[provider],
    sub: subject,
    nonce: nonceHash,
    exp: getJwtTime(server, 60),
  };
  const idToken = await signer.signToken({ ...validClaims, ...claims }, algorithm);
  const authorizationCode = provider === 'apple' ? identityService.issueAuthorizationCode(subject) : undefined;
  return { provider, nonce, idToken, authorizationCode };
}

function submitCredential(credential) {
  return visitor.post('/social/session', credential);
}

async function signIn(provider, options = {}) {
  const { user, token } = (await submitCredential(await createCredential(provider, options))).body;
  return { id: user.id, ...createHttpClient(server, token) };
}

async function linkProvider(account, provider, options = {}) {
  return account.post('/social/identities', await createCredential(provider, options));
}

async function requestEmailConfirmation(email = `${randomUUID()}@example.com`) {
  await visitor.post('/auth/code', { email, purpose: 'signUp' });
  return { email, password: PASSWORD, code: server.mailbox.getLatestCode(email) };
}

async function signUpByEmail() {
  const confirmation = await requestEmailConfirmation();
  const { user } = (await visitor.post('/auth/confirmation', confirmation)).body;
  return { id: user.id, email: confirmation.email };
}

test('the configured providers are listed', async () => {
  expect((await visitor.get('/social/providers')).body).toEqual(['apple', 'google']);
});

describe.each(['apple', 'google'])('signing in with %s', (provider) => {
  test('a new identity gets an account with the provider’s name and no username', async () => {
    const { body } = await submitCredential({ ...(await createCredential(provider)), displayName: 'Alex' });
    expect(body.user).toMatchObject({ displayName: 'Alex', username: null });
  });

  test('a known identity gets the same account', async () => {
    const subject = randomUUID();
    const account = await signIn(provider, { subject });
    expect((await signIn(provider, { subject })).id).toBe(account.id);
  });

  test('a matching e-mail address does not open an existing account', async () => {
    const { id, email } = await signUpByEmail();
    expect((await signIn(provider, { claims: { email, email_verified: true } })).id).not.toBe(id);
  });

  test.each([
    ['a forged signature', { signer: untrustedSigner }],
    ['an algorithm other than RS256', { algorithm: 'PS256' }],
    ['a past expiry', { claims: { exp: 1 } }],
    ['no expiry', { claims: { exp: undefined } }],
    ['another audience', { claims: { aud: 'com.example.other' } }],
    ['another issuer', { claims: { iss: 'https://example.com' } }],
    ['another nonce', { claims: { nonce: 'other' } }],
    ['no nonce', { claims: { nonce: undefined } }],
    ['no subject', { claims: { sub: undefined } }],
  ])('a token with %s is refused', async (_description, options) => {
    expect((await submitCredential(await createCredential(provider, options))).status).toBe(400);
  });

  test.each(['abc', 'a.b.c', 'eyJhbGciOiJub25lIn0.e30.', '\0⛳'])(
    'the malformed token %j is refused',
    async (idToken) => {
      expect((await submitCredential({ ...(await createCredential(provider)), idToken })).status).toBe(400);
    },
  );

  test('a replayed token is refused', async () => {
    const credential = await createCredential(provider);
    const responses = await Promise.all([submitCredential(credential), submitCredential(credential)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('an expired nonce is refused', async () => {
    const credential = await createCredential(provider);
    server.clock.advanceTime({ minutes: 11 });
    expect((await submitCredential(credential)).status).toBe(400);
  });
});

describe('identities', () => {
  test('the same subject at two providers is two accounts', async () => {
    const subject = randomUUID();
    expect((await signIn('apple', { subject })).id).not.toBe((await signIn('google', { subject })).id);
  });

  test('concurrent first sign-ins share one account', async () => {
    const subject = randomUUID();
    const [first, second] = await Promise.all([signIn('google', { subject }), signIn('google', { subject })]);
    expect(first.id).toBe(second.id);
  });

  test('the data export lists the sign-in methods without their tokens', async () => {
    const account = await signIn('apple');
    expect((await account.get('/profile/export')).body.signInMethods).toEqual({ email: null, providers: ['apple'] });
  });

  test('an unusable name does not block sign-in', async () => {
    const { body } = await submitCredential({ ...(await createCredential('google')), displayName: 'x'.repeat(200) });
    expect(body.user.displayName).toBe('');
  });

  test.each([
    ['a missing', undefined],
    ['an unknown', 'unknown'],
    ['another user’s', identityService.issueAuthorizationCode('other subject')],
  ])('%s Apple authorization code is refused', async (_description, authorizationCode) => {
    expect((await submitCredential({ ...(await createCredential('apple')), authorizationCode })).status).toBe(400);
  });
});

describe('linking', () => {
  test('a linked identity signs in to the account', async () => {
    const account = await createAccount(server, 'Alex');
    const subject = randomUUID();
    await linkProvider(account, 'google', { subject });
    expect((await signIn('google', { subject })).id).toBe(account.id);
  });

  test('linking needs a session', async () => {
    expect((await linkProvider(visitor, 'google')).status).toBe(401);
  });

  test('another account’s identity cannot be linked', async () => {
    const subject = randomUUID();
    await signIn('google', { subject });
    expect((await linkProvider(await createAccount(server, 'Sam'), 'google', { subject })).status).toBe(409);
  });

  test('an account has one identity for each provider', async () => {
    expect((await linkProvider(await signIn('google'), 'google')).status).toBe(409);
  });

  test('an unlinked identity no longer opens the account', async () => {
    const subject = randomUUID();
    const account = await signIn('google', { subject });
    await linkProvider(account, 'apple');
    await account.delete('/social/identities/google');
    expect((await signIn('google', { subject })).id).not.toBe(account.id);
  });

  test('the last sign-in method cannot be unlinked, even by concurrent requests', async () => {
    const account = await signIn('google');
    await linkProvider(account, 'apple');
    const responses = await Promise.all(
      ['apple', 'google'].map((name) => account.delete(`/social/identities/${name}`)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('Apple token revocation', () => {
  test('deleting the account revokes the token', async () => {
    const subject = randomUUID();
    const account = await signIn('apple', { subject });
    await account.post('/profile/deletion', { confirmation: 'DELETE' });
    await waitForJobs(server);
    expect(identityService.revokedSubjects).toContain(subject);
  });

  test('unlinking revokes the token', async () => {
    const subject = randomUUID();
    const account = await signIn('google');
    await linkProvider(account, 'apple', { subject });
    await account.delete('/social/identities/apple');
    await waitForJobs(server);
    expect(identityService.revokedSubjects).toContain(subject);
  });
});

describe('adding an e-mail address', () => {
  test('the address and password then sign in to the same account', async () => {
    const account = await signIn('apple');
    const confirmation = await requestEmailConfirmation();
    await account.post('/social/email', confirmation);
    const { body } = await visitor.post('/auth/session', { email: confirmation.email, password: PASSWORD });
    expect(body.user.id).toBe(account.id);
  });

  test('a code for another address is refused', async () => {
    const account = await signIn('apple');
    const confirmation = { ...(await requestEmailConfirmation()), email: 'other@example.com' };
    expect((await account.post('/social/email', confirmation)).status).toBe(400);
  });

  test('another account’s address is refused', async () => {
    const { email } = await signUpByEmail();
    const account = await signIn('apple');
    expect((await account.post('/social/email', await requestEmailConfirmation(email))).status).toBe(409);
  });
});
