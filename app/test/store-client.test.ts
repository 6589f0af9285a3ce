import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { storeClient } from '../phone/store-client';

const PRODUCT_ID = 'golf_match_pro';
const ACCOUNT_ID = '7b0c9c3e-5d0a-4a59-8c55-0f6f3a1f2b11';
const YEARLY_PRICING = { price: '£29.99', period: { count: 1, unit: 'year' } };
const TRIAL_PERIOD = { count: 1, unit: 'week' };

const PAID_PHASE = { billingPeriod: 'P1Y', formattedPrice: '£29.99', priceAmountMicros: '29990000' };
const FREE_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: '0' };
const BASE_PLAN = { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } };
const TRIAL_OFFER = {
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, PAID_PHASE] },
};
const PRODUCTS = {
  ios: {
    id: PRODUCT_ID,
    type: 'subs',
    platform: 'ios',
    displayPrice: '£29.99',
    subscriptionPeriodNumberIOS: '1',
    subscriptionPeriodUnitIOS: 'year',
    subscriptionGroupIdIOS: 'group',
    subscriptionOffers: [{ type: 'introductory', paymentMode: 'free-trial', period: { value: 1, unit: 'week' } }],
  },
  android: {
    id: PRODUCT_ID,
    type: 'subs',
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [BASE_PLAN, TRIAL_OFFER],
  },
};

// expo-iap's own JavaScript runs; only its native module is replaced.
const nativeModule = {};
const nativeEvents = new EventEmitter();
jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule').mockReturnValue(nativeModule);

function resetNativeModule(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  nativeEvents.removeAllListeners();
  Object.assign(nativeModule, {
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
    initConnection: async () => true,
    syncIOS: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [PRODUCTS[platform]]),
    isEligibleForIntroOfferIOS: jest.fn(async () => true),
    getAvailableItems: jest.fn(async () => []),
    getPendingTransactionsIOS: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => void nativeEvents.emit('purchase-updated', createPurchase())),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(),
  });
}

function createPurchase(overrides = {}) {
  return {
    id: '1',
    transactionId: '1',
    productId: PRODUCT_ID,
    purchaseToken: 'token',
    purchaseState: 'purchased',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}

function mockPurchaseEvent(eventName, payload) {
  nativeModule.requestPurchase.mockImplementation(async () => void nativeEvents.emit(eventName, payload));
}

function requestPurchase() {
  return storeClient.requestPurchase(PRODUCT_ID, ACCOUNT_ID);
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => resetNativeModule(platform));

  test('the pricing has the recurring price and the trial', async () => {
    expect(await storeClient.getPricing(PRODUCT_ID)).toEqual({ ...YEARLY_PRICING, trialPeriod: TRIAL_PERIOD });
  });

  test('a product that the store lacks is an error', async () => {
    await expect(storeClient.getPricing('other')).rejects.toThrow('no subscription with productId other');
  });

  test('a purchase returns its token and stays unfinished', async () => {
    expect((await requestPurchase()).token).toBe('token');
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test('a purchase removes its listeners', async () => {
    await requestPurchase();
    expect(nativeEvents.eventNames()).toEqual([]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('the error %s gives the outcome %s', async (code, expectedOutcome) => {
    mockPurchaseEvent('purchase-error', { code, message: code });
    expect(await requestPurchase()).toBe(expectedOutcome);
  });

  test('an unpaid purchase is pending', async () => {
    mockPurchaseEvent('purchase-updated', createPurchase({ purchaseState: 'pending' }));
    expect(await requestPurchase()).toBe('pending');
  });

  test('buying an owned subscription returns the existing purchase', async () => {
    mockPurchaseEvent('purchase-error', { code: 'already-owned', message: 'Owned' });
    nativeModule.getAvailableItems.mockResolvedValue([createPurchase({ purchaseToken: 'existing' })]);
    expect((await requestPurchase()).token).toBe('existing');
  });

  test('a rejected request rejects the purchase', async () => {
    nativeModule.requestPurchase.mockRejectedValue(new Error('Store unavailable'));
    await expect(requestPurchase()).rejects.toThrow('Store unavailable');
  });

  test('subscribers receive only paid purchases', () => {
    const tokens = [];
    storeClient.subscribeToPurchases(({ token }) => tokens.push(token));
    nativeEvents.emit('purchase-updated', createPurchase({ id: '2', purchaseState: 'pending' }));
    nativeEvents.emit('purchase-updated', createPurchase({ id: '3', purchaseToken: 'paid' }));
    expect(tokens).toEqual(['paid']);
  });
});

describe('the App Store', () => {
  beforeEach(() => resetNativeModule('ios'));

  test('an ineligible account is offered no trial', async () => {
    nativeModule.isEligibleForIntroOfferIOS.mockResolvedValue(false);
    expect((await storeClient.getPricing(PRODUCT_ID)).trialPeriod).toBeNull();
  });

  test('a purchase carries the account id', async () => {
    await requestPurchase();
    expect(nativeModule.requestPurchase.mock.lastCall[0].request.apple).toEqual({
      sku: PRODUCT_ID,
      appAccountToken: ACCOUNT_ID,
    });
  });

  test('finishing a purchase finishes its transaction', async () => {
    await (await requestPurchase()).finishTransaction();
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(createPurchase(), false);
  });

  test('unfinished and active transactions are each listed once', async () => {
    const expiredPurchase = createPurchase({ id: '0', purchaseToken: 'expired' });
    nativeModule.getPendingTransactionsIOS.mockResolvedValue([expiredPurchase, createPurchase()]);
    nativeModule.getAvailableItems.mockResolvedValue([createPurchase()]);
    expect((await storeClient.listPurchases()).map(({ token }) => token)).toEqual(['expired', 'token']);
  });

  test('dismissing the store’s sign-in cancels a restore', async () => {
    nativeModule.syncIOS.mockRejectedValue({ code: 'user-cancelled' });
    expect(await storeClient.refreshPurchases()).toBe('cancelled');
  });
});

describe('Google Play', () => {
  beforeEach(() => resetNativeModule('android'));

  test('without a trial offer the base plan is priced', async () => {
    nativeModule.fetchProducts.mockResolvedValue([{ ...PRODUCTS.android, subscriptionOffers: [BASE_PLAN] }]);
    expect(await storeClient.getPricing(PRODUCT_ID)).toEqual({ ...YEARLY_PRICING, trialPeriod: null });
  });

  test('a purchase carries the account id and the trial’s offer token', async () => {
    await requestPurchase();
    expect(nativeModule.requestPurchase.mock.lastCall[0]).toMatchObject({
      obfuscatedAccountId: ACCOUNT_ID,
      subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'trial' }],
    });
  });

  test('acknowledgement is left to the server', async () => {
    await (await requestPurchase()).finishTransaction();
    expect(nativeModule.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });
});
