import { randomUUID } from 'node:crypto';
import { createAppStoreSigner } from './support/app-store-signer';
import { createAccount, createHttpClient } from './support/clients';
import { setUpKeyFile } from './support/keys';
import {
  BUNDLE_ID,
  getDayIsoTime,
  getDayTime,
  getEntitlement,
  LISTING_ENVIRONMENT,
  PRODUCT_ID,
} from './support/subscriptions';
import { setUpTestServer } from './support/test-server';

const APP_ID = 1234567890;
const PAST_PERIOD = { purchaseDate: getDayTime(-33), expiresDate: getDayTime(-3) };
const CURRENT_PERIOD = { purchaseDate: getDayTime(-1), expiresDate: getDayTime(29) };

const signer = createAppStoreSigner();
const untrustedSigner = createAppStoreSigner();
const environment = {
  ...LISTING_ENVIRONMENT,
  APP_STORE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_APP_ID: String(APP_ID),
  APP_STORE_ROOT_CERTIFICATE_FILES: setUpKeyFile(() => signer.rootCertificate),
  APP_STORE_ENVIRONMENTS: 'Production',
  APP_STORE_ONLINE_CHECKS: 'false',
};
const server = setUpTestServer(async () => ({ environment }));

function createTransaction(account, overrides = {}) {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    appAccountToken: account?.id,
    signedDate: getDayTime(0),
    ...CURRENT_PERIOD,
    ...overrides,
  };
}

function submitToken(account, token) {
  return account.post('/subscriptions/purchases', { store: 'appStore', token });
}

async function submitTransaction(account, transaction) {
  return submitToken(account, await signer.signPayload(transaction));
}

async function createSubscriber(overrides = {}) {
  const account = await createAccount(server, 'Alex');
  const transaction = createTransaction(account, overrides);
  await submitTransaction(account, transaction);
  return { account, transaction };
}

async function sendNotification(notificationType, transaction, options = {}) {
  const { day = 0, renewalInfo = {}, id = randomUUID(), appAppleId = APP_ID, payloadSigner = signer } = options;
  const signedPayload = await payloadSigner.signPayload({
    notificationType,
    notificationUUID: id,
    signedDate: getDayTime(day),
    data: {
      bundleId: BUNDLE_ID,
      appAppleId,
      environment: 'Production',
      signedTransactionInfo: transaction && (await signer.signPayload(transaction)),
      signedRenewalInfo: await signer.signPayload({ environment: 'Production', autoRenewStatus: 1, ...renewalInfo }),
    },
  });
  return createHttpClient(server).post('/subscriptions/notifications/appStore', { signedPayload });
}

describe('purchases', () => {
  test('the listing names the product and the legal links from the settings', async () => {
    const account = await createAccount(server, 'Alex');
    expect((await account.get('/subscriptions/listings/appStore')).body).toEqual({
      storeName: 'the App Store',
      productId: PRODUCT_ID,
      termsUrl: LISTING_ENVIRONMENT.TERMS_URL,
      privacyUrl: LISTING_ENVIRONMENT.PRIVACY_URL,
    });
  });

  test('a trial gives Pro until it expires', async () => {
    const { account } = await createSubscriber({ offerDiscountType: 'FREE_TRIAL', expiresDate: getDayTime(7) });
    expect(await getEntitlement(account)).toMatchObject({
      isPro: true,
      proExpiresAt: getDayIsoTime(7),
      phase: 'trial',
    });
  });

  test('an expired transaction gives no Pro', async () => {
    const { account } = await createSubscriber(PAST_PERIOD);
    expect(await getEntitlement(account)).toEqual({ isPro: false, proExpiresAt: getDayIsoTime(-3) });
  });

  test.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'other' }],
    ['the sandbox', { environment: 'Sandbox' }],
    ['Xcode', { environment: 'Xcode' }],
  ])('a transaction from %s is refused', async (_description, overrides) => {
    const account = await createAccount(server, 'Alex');
    expect((await submitTransaction(account, createTransaction(account, overrides))).status).toBe(400);
  });

  test('a transaction signed under another root is refused', async () => {
    const account = await createAccount(server, 'Alex');
    const token = await untrustedSigner.signPayload(createTransaction(account));
    expect((await submitToken(account, token)).status).toBe(400);
  });

  test('a transaction whose payload was changed is refused', async () => {
    const account = await createAccount(server, 'Alex');
    const [header, , signature] = (await signer.signPayload(createTransaction(account, PAST_PERIOD))).split('.');
    const payload = Buffer.from(JSON.stringify(createTransaction(account))).toString('base64url');
    expect((await submitToken(account, `${header}.${payload}.${signature}`)).status).toBe(400);
  });

  test.each(['abc', 'a.b.c', 'e30.e30.', '\0', '⛳'])('the malformed token %j is refused', async (token) => {
    expect((await submitToken(await createAccount(server, 'Alex'), token)).status).toBe(400);
  });
});

describe('account binding', () => {
  test('a transaction replayed on another account is refused', async () => {
    const { transaction } = await createSubscriber();
    const otherAccount = await createAccount(server, 'Sam');
    expect((await submitTransaction(otherAccount, transaction)).status).toBe(409);
    expect((await getEntitlement(otherAccount)).isPro).toBe(false);
  });

  test('a transaction goes to its buyer even when another account submits it first', async () => {
    const buyer = await createAccount(server, 'Alex');
    await submitTransaction(await createAccount(server, 'Sam'), createTransaction(buyer));
    expect((await getEntitlement(buyer)).isPro).toBe(true);
  });

  test('only one of several concurrent accounts gets a purchase made outside the app', async () => {
    const accounts = await Promise.all(['Alex', 'Sam', 'Jo'].map((name) => createAccount(server, name)));
    const transaction = createTransaction(undefined);
    const responses = await Promise.all(accounts.map((account) => submitTransaction(account, transaction)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('a lapsed subscription moves to the account that pays for it again', async () => {
    const { account, transaction } = await createSubscriber(PAST_PERIOD);
    const newAccount = await createAccount(server, 'Sam');
    await submitTransaction(newAccount, { ...transaction, ...CURRENT_PERIOD, appAccountToken: newAccount.id });
    expect((await getEntitlement(newAccount)).isPro).toBe(true);
    expect((await submitTransaction(account, transaction)).status).toBe(409);
  });

  test('the subscription of a deleted account can be restored on a new one', async () => {
    const { account, transaction } = await createSubscriber();
    await account.post('/profile/deletion', { confirmation: 'DELETE' });
    const { body } = await submitTransaction(await createAccount(server, 'Alex'), transaction);
    expect(body.isPro).toBe(true);
  });
});

describe('notifications', () => {
  test('a purchase that the app never submitted reaches its buyer', async () => {
    const account = await createAccount(server, 'Alex');
    await sendNotification('SUBSCRIBED', createTransaction(account));
    expect((await getEntitlement(account)).isPro).toBe(true);
  });

  test('a renewal extends Pro', async () => {
    const { account, transaction } = await createSubscriber(PAST_PERIOD);
    await sendNotification('DID_RENEW', { ...transaction, ...CURRENT_PERIOD });
    expect(await getEntitlement(account)).toMatchObject({ isPro: true, proExpiresAt: getDayIsoTime(29) });
  });

  test('a late expiry notice does not undo a renewal', async () => {
    const { account, transaction } = await createSubscriber(PAST_PERIOD);
    await sendNotification('DID_RENEW', { ...transaction, ...CURRENT_PERIOD }, { day: -1 });
    expect((await sendNotification('EXPIRED', transaction, { day: -3 })).status).toBe(200);
    expect((await getEntitlement(account)).proExpiresAt).toBe(getDayIsoTime(29));
  });

  test('cancelling keeps Pro until the period ends', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification('DID_CHANGE_RENEWAL_STATUS', transaction, { renewalInfo: { autoRenewStatus: 0 } });
    expect(await getEntitlement(account)).toMatchObject({ proExpiresAt: getDayIsoTime(29), willRenew: false });
  });

  test('notifications about one period apply in the order of their signedDate', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification('REFUND_REVERSED', transaction, { day: 0 });
    await sendNotification('REFUND', { ...transaction, revocationDate: getDayTime(-0.5) }, { day: -0.5 });
    expect((await getEntitlement(account)).isPro).toBe(true);
  });

  test('a repeated notificationUUID is ignored, even with a later signedDate', async () => {
    const { account, transaction } = await createSubscriber();
    const id = randomUUID();
    await sendNotification('DID_RENEW', transaction, { id, day: -1 });
    await sendNotification('REFUND', { ...transaction, revocationDate: getDayTime(-0.5) }, { day: -0.5 });
    expect((await sendNotification('DID_RENEW', transaction, { id, day: 0 })).status).toBe(200);
    expect((await getEntitlement(account)).isPro).toBe(false);
  });

  test('a test notification is accepted', async () => {
    expect((await sendNotification('TEST', undefined)).status).toBe(200);
  });

  test.each([
    ['signed under another root', { payloadSigner: untrustedSigner }],
    ['for another app', { appAppleId: 42 }],
  ])('a notification %s is refused', async (_description, options) => {
    const account = await createAccount(server, 'Alex');
    expect((await sendNotification('SUBSCRIBED', createTransaction(account), options)).status).toBe(403);
    expect((await getEntitlement(account)).isPro).toBe(false);
  });
});

describe('grace period', () => {
  async function createSubscriberInGrace() {
    const subscriber = await createSubscriber(PAST_PERIOD);
    const renewalInfo = { gracePeriodExpiresDate: getDayTime(13) };
    await sendNotification('DID_FAIL_TO_RENEW', subscriber.transaction, { day: -3, renewalInfo });
    return subscriber;
  }

  test('Pro continues until the grace period ends', async () => {
    const { account } = await createSubscriberInGrace();
    expect(await getEntitlement(account)).toMatchObject({ proExpiresAt: getDayIsoTime(13), phase: 'grace' });
  });

  test('restoring the expired transaction does not end it', async () => {
    const { account, transaction } = await createSubscriberInGrace();
    expect((await submitTransaction(account, transaction)).body.isPro).toBe(true);
  });

  test('an expiry ends it', async () => {
    const { account, transaction } = await createSubscriberInGrace();
    await sendNotification('EXPIRED', transaction);
    expect((await getEntitlement(account)).isPro).toBe(false);
  });
});

describe('refunds', () => {
  test('a refund ends Pro', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification('REFUND', { ...transaction, revocationDate: getDayTime(0) });
    expect((await getEntitlement(account)).isPro).toBe(false);
  });

  test('replaying a refunded transaction does not restore Pro', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification('REFUND', { ...transaction, revocationDate: getDayTime(0) });
    expect((await submitTransaction(account, transaction)).body.isPro).toBe(false);
  });

  test('the refund of a past period leaves the current one', async () => {
    const { account, transaction } = await createSubscriber();
    await sendNotification('REFUND', { ...transaction, ...PAST_PERIOD, revocationDate: getDayTime(0) });
    expect((await getEntitlement(account)).isPro).toBe(true);
  });
});

describe('with both environments', () => {
  const reviewServer = setUpTestServer(async () => ({
    environment: { ...environment, APP_STORE_ENVIRONMENTS: 'Production,Sandbox' },
  }));

  test.each(['Production', 'Sandbox'])('a %s transaction is accepted', async (environmentName) => {
    const account = await createAccount(reviewServer, 'Alex');
    const { body } = await submitTransaction(account, createTransaction(account, { environment: environmentName }));
    expect(body.isPro).toBe(true);
  });
});
