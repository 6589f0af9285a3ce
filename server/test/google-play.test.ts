import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { createAccount, createHttpClient } from './support/clients';
import { createTokenSigner, getJwtTime } from './support/keys';
import { PUSH_AUDIENCE, PUSH_EMAIL, setUpPlayService } from './support/play-service';
import { BUNDLE_ID, getDayIsoTime, getEntitlement, LISTING_ENVIRONMENT, PRODUCT_ID } from './support/subscriptions';
import { setUpTestServer } from './support/test-server';
import { waitForJobs, waitUntil } from './support/wait-until';

const SUBSCRIPTION_RENEWED = 2;
const SUBSCRIPTION_EXPIRED = 13;

const play = setUpPlayService();
const server = setUpTestServer(async () => ({
  environment: { ...LISTING_ENVIRONMENT, ...play.getEnvironment() },
  // The outage tests log errors by design.
  externalServices: { logger: pino({ level: 'silent' }) },
}));

/** Sets what the Play API returns for `token`. */
function setPurchase(token, { account = undefined, state = 'ACTIVE', expiryDay = 30, lineItem = {}, ...fields }) {
  play.purchases.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: account && { obfuscatedExternalAccountId: account.id },
    lineItems: [
      {
        productId: PRODUCT_ID,
        expiryTime: getDayIsoTime(expiryDay),
        autoRenewingPlan: { autoRenewEnabled: true },
        ...lineItem,
      },
    ],
    ...fields,
  });
}

function submitToken(account, token) {
  return account.post('/subscriptions/purchases', { store: 'googlePlay', token });
}

async function createSubscriber(options = {}) {
  const account = await createAccount(server, 'Alex');
  const token = randomUUID();
  setPurchase(token, { account, ...options });
  return { account, token, response: await submitToken(account, token) };
}

async function sendPush(notification, { claims = {}, signer = play.pushSigner, messageId = randomUUID() } = {}) {
  const pushToken = await signer.signToken({
    iss: 'https://accounts.google.com',
    aud: PUSH_AUDIENCE,
    email: PUSH_EMAIL,
    email_verified: true,
    exp: getJwtTime(server, 60),
    ...claims,
  });
  const data = Buffer.from(JSON.stringify({ packageName: BUNDLE_ID, ...notification })).toString('base64');
  return createHttpClient(server, pushToken).post('/subscriptions/notifications/googlePlay', {
    message: { messageId, data },
  });
}

function sendNotification(purchaseToken, { notificationType = SUBSCRIPTION_RENEWED, ...options } = {}) {
  return sendPush({ subscriptionNotification: { notificationType, purchaseToken } }, options);
}

describe('purchases', () => {
  test('a trial gives Pro until it expires', async () => {
    const { account } = await createSubscriber({ expiryDay: 7, lineItem: { offerPhase: { freeTrial: {} } } });
    expect(await getEntitlement(account)).toMatchObject({
      isPro: true,
      proExpiresAt: getDayIsoTime(7),
      phase: 'trial',
    });
  });

  test('a token that Google Play does not know is refused', async () => {
    expect((await submitToken(await createAccount(server, 'Alex'), 'unknown')).status).toBe(400);
  });

  test('a token too long for a URL is refused', async () => {
    expect((await submitToken(await createAccount(server, 'Alex'), 'x'.repeat(19_000))).status).toBe(400);
  });

  test('a purchase of another product is refused', async () => {
    const { response } = await createSubscriber({ lineItem: { productId: 'other' } });
    expect(response.status).toBe(400);
  });

  test('a token replayed on another account is refused', async () => {
    const { token } = await createSubscriber();
    expect((await submitToken(await createAccount(server, 'Sam'), token)).status).toBe(409);
  });

  test('the expiry of one subscription leaves the account’s other one', async () => {
    const { account } = await createSubscriber();
    const expiredToken = randomUUID();
    setPurchase(expiredToken, { account, state: 'EXPIRED', expiryDay: -1 });
    expect((await submitToken(account, expiredToken)).body.proExpiresAt).toBe(getDayIsoTime(30));
  });

  test('a purchase ends the one that it replaces', async () => {
    const { account, token } = await createSubscriber();
    await createSubscriber({ linkedPurchaseToken: token });
    expect((await getEntitlement(account)).isPro).toBe(false);
  });
});

describe('acknowledgement', () => {
  const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

  test('a new purchase is acknowledged once', async () => {
    const { account, token } = await createSubscriber(UNACKNOWLEDGED);
    await waitForJobs(server);
    await submitToken(account, token);
    await waitForJobs(server);
    expect(play.acknowledgedTokens.filter((candidate) => candidate === token)).toHaveLength(1);
  });

  test('an unpaid purchase is not acknowledged', async () => {
    const { token, response } = await createSubscriber({
      ...UNACKNOWLEDGED,
      state: 'PENDING',
      lineItem: { expiryTime: undefined },
    });
    await waitForJobs(server);
    expect(response.body.isPro).toBe(false);
    expect(play.acknowledgedTokens).not.toContain(token);
  });

  test('a failed acknowledgement is retried', async () => {
    play.failingMethods.add('POST');
    const { token } = await createSubscriber(UNACKNOWLEDGED);
    await waitUntil(() => server.db('graphile_worker.jobs').whereNotNull('last_error').first('id'));
    play.failingMethods.clear();
    await expect(waitUntil(() => play.acknowledgedTokens.includes(token))).resolves.toBe(true);
  });
});

describe('notifications', () => {
  test.each([
    ['ACTIVE', { isPro: true, proExpiresAt: getDayIsoTime(60), phase: 'paid' }],
    ['IN_GRACE_PERIOD', { isPro: true, phase: 'grace' }],
    ['CANCELED', { isPro: true }],
    ['ON_HOLD', { isPro: false }],
    ['PAUSED', { isPro: false }],
    ['EXPIRED', { isPro: false }],
  ])('the state %s is read from the API', async (state, expectedEntitlement) => {
    const { account, token } = await createSubscriber();
    setPurchase(token, { account, state, expiryDay: 60 });
    await sendNotification(token);
    expect(await getEntitlement(account)).toMatchObject(expectedEntitlement);
  });

  test('a late expiry notice does not undo a renewal', async () => {
    const { account, token } = await createSubscriber();
    setPurchase(token, { account, expiryDay: 60 });
    await sendNotification(token);
    expect((await sendNotification(token, { notificationType: SUBSCRIPTION_EXPIRED })).status).toBe(200);
    expect((await getEntitlement(account)).proExpiresAt).toBe(getDayIsoTime(60));
  });

  test('a refund that revokes the subscription ends Pro', async () => {
    const { account, token } = await createSubscriber();
    setPurchase(token, { account, state: 'EXPIRED' });
    await sendPush({ voidedPurchaseNotification: { purchaseToken: token, productType: 1 } });
    expect((await getEntitlement(account)).isPro).toBe(false);
  });

  test('resubscribing in the Play Store reaches the previous owner', async () => {
    const { account, token } = await createSubscriber({ state: 'EXPIRED', expiryDay: -1 });
    const newToken = randomUUID();
    setPurchase(newToken, { outOfAppPurchaseContext: { expiredPurchaseToken: token } });
    await sendNotification(newToken);
    expect((await getEntitlement(account)).isPro).toBe(true);
  });

  test('a notification that fails during an API outage applies when it is delivered again', async () => {
    const { account, token } = await createSubscriber();
    const messageId = randomUUID();
    setPurchase(token, { account, expiryDay: 60 });
    play.failingMethods.add('GET');
    expect((await sendNotification(token, { messageId })).status).toBe(500);
    play.failingMethods.clear();
    await sendNotification(token, { messageId });
    expect((await getEntitlement(account)).proExpiresAt).toBe(getDayIsoTime(60));
  });

  test('a test notification is accepted', async () => {
    expect((await sendPush({ testNotification: { version: '1.0' } })).status).toBe(200);
  });

  test.each([
    ['a forged signature', { signer: createTokenSigner() }],
    ['a past expiry', { claims: { exp: 1 } }],
    ['another audience', { claims: { aud: 'other' } }],
    ['another issuer', { claims: { iss: 'https://example.com' } }],
    ['another service account', { claims: { email: 'other@example.com' } }],
    ['an unverified address', { claims: { email_verified: false } }],
  ])('a push token with %s is refused', async (_description, options) => {
    const { token } = await createSubscriber();
    expect((await sendNotification(token, options)).status).toBe(403);
  });

  test('a push without a token is refused', async () => {
    expect((await createHttpClient(server).post('/subscriptions/notifications/googlePlay')).status).toBe(403);
  });
});
