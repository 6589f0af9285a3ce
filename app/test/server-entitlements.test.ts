import { ApiError } from '@golf/core';
import { createApiClient } from '../src/api/client';
import { createServerEntitlements } from '../src/features/subscriptions/server-entitlements';
import { stubApi } from './support/api-stub';
import { TEST_OFFER } from './support/purchases';
import { createTestUser } from './support/services';

const FREE_USER = createTestUser();
const PRO_USER = { ...FREE_USER, isPro: true, proExpiresAt: '2099-01-01T00:00:00.000Z' };
const STATUS_ROUTE = 'GET /subscriptions/status';
const PURCHASE_ROUTE = 'POST /subscriptions/purchases';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

function createFixture({ user = FREE_USER, ...storeOverrides } = {}) {
  let cachedUser = user;
  const purchase = { token: 'token', finishTransaction: jest.fn(async () => undefined) };
  const network = { subscribeToOnline: jest.fn(() => () => undefined) };
  const storeClient = {
    storeId: 'appStore',
    requestPurchase: jest.fn(async () => purchase),
    listPurchases: async () => [purchase],
    refreshPurchases: async () => 'refreshed',
    subscribeToPurchases: jest.fn(() => () => undefined),
    ...storeOverrides,
  };
  const context = {
    userId: user.id,
    api: createApiClient({ serverUrl: 'http://localhost' }),
    network,
    getCachedUser: () => cachedUser,
    updateCachedUser: async (updatedUser) => void (cachedUser = updatedUser),
  };
  return { ...context, purchase, storeClient, entitlements: createServerEntitlements(context, storeClient) };
}

describe('status', () => {
  test('the server’s answer replaces the cached entitlement', async () => {
    stubApi({ [STATUS_ROUTE]: () => ({ user: FREE_USER, subscription: null }) });
    const { entitlements, getCachedUser } = createFixture({ user: PRO_USER });
    expect((await entitlements.getStatus()).isPro).toBe(false);
    expect(getCachedUser().isPro).toBe(false);
  });

  test('an unreachable server gives the last known entitlement', async () => {
    const { entitlements } = createFixture({ user: PRO_USER });
    expect((await entitlements.getStatus()).isPro).toBe(true);
  });

  test('a slow server gives the last known entitlement', async () => {
    stubApi({ [STATUS_ROUTE]: () => new Promise(() => undefined) });
    const pendingStatus = createFixture({ user: PRO_USER }).entitlements.getStatus();
    await jest.advanceTimersByTimeAsync(3000);
    expect((await pendingStatus).isPro).toBe(true);
  });
});

describe('purchase', () => {
  test('the store is given the account’s id', async () => {
    const { entitlements, storeClient } = createFixture();
    await entitlements.purchaseSubscription(TEST_OFFER);
    expect(storeClient.requestPurchase).toHaveBeenCalledWith(TEST_OFFER.productId, FREE_USER.id);
  });

  test('a purchase that the server accepts is finished', async () => {
    stubApi({ [PURCHASE_ROUTE]: () => PRO_USER });
    const { entitlements, purchase } = createFixture();
    expect(await entitlements.purchaseSubscription(TEST_OFFER)).toBe('active');
    expect(purchase.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('a purchase that does not reach the server stays unfinished', async () => {
    const { entitlements, purchase } = createFixture();
    expect(await entitlements.purchaseSubscription(TEST_OFFER)).toBe('undelivered');
    expect(purchase.finishTransaction).not.toHaveBeenCalled();
  });

  test('a restore reports a subscription that belongs to another account', async () => {
    stubApi({ [PURCHASE_ROUTE]: () => Promise.reject(new ApiError('conflict', 'Another account.')) });
    await expect(createFixture().entitlements.restorePurchases()).rejects.toThrow('Another account.');
  });
});

describe('purchase sync', () => {
  async function startSync(fixture) {
    const stopSync = fixture.entitlements.startPurchaseSync();
    await jest.advanceTimersByTimeAsync(0);
    return stopSync;
  }

  async function emitOnline({ network }) {
    network.subscribeToOnline.mock.lastCall[0]();
    await jest.advanceTimersByTimeAsync(0);
  }

  test('a purchase that completes later turns Pro on', async () => {
    stubApi({ [PURCHASE_ROUTE]: () => PRO_USER });
    const fixture = createFixture({ listPurchases: async () => [] });
    await startSync(fixture);
    await fixture.storeClient.subscribeToPurchases.mock.lastCall[0](fixture.purchase);
    expect(fixture.getCachedUser().isPro).toBe(true);
  });

  test.each([
    ['the network returns', emitOnline],
    ['30 seconds pass', () => jest.advanceTimersByTimeAsync(30_000)],
  ])('an undelivered purchase is sent again when %s', async (_description, triggerRetry) => {
    const fixture = createFixture();
    await startSync(fixture);
    stubApi({ [PURCHASE_ROUTE]: () => PRO_USER });
    await triggerRetry(fixture);
    expect(fixture.getCachedUser().isPro).toBe(true);
  });

  test('a delivered purchase is not sent again', async () => {
    const handlePurchase = jest.fn(() => PRO_USER);
    stubApi({ [PURCHASE_ROUTE]: handlePurchase });
    const fixture = createFixture();
    await startSync(fixture);
    await emitOnline(fixture);
    expect(handlePurchase.mock.calls).toEqual([[{ store: 'appStore', token: 'token' }]]);
  });

  test('nothing is retried once the sync has stopped', async () => {
    const fixture = createFixture();
    const stopSync = await startSync(fixture);
    stopSync();
    stubApi({ [PURCHASE_ROUTE]: () => PRO_USER });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(fixture.getCachedUser().isPro).toBe(false);
  });
});
