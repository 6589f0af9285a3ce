import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import type { Entitlements, EntitlementsContext, Offer } from '../../src/services/purchases';

export const TEST_OFFER: Offer = {
  storeName: 'the test store',
  productId: 'pro',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  price: '£29.99',
  period: { count: 1, unit: 'year' },
  trialPeriod: { count: 1, unit: 'week' },
};

/** Keeps the entitlement on the device, in the cached user, with neither a store nor a server. */
export function createLocalEntitlements({ getCachedUser, updateCachedUser }: EntitlementsContext): Entitlements {
  return {
    storeId: 'localStore',
    presentPaywall: () => router.push('/paywall'),
    async getStatus() {
      const { isPro, proExpiresAt } = getCachedUser();
      return { isPro, proExpiresAt, subscription: null };
    },
    getOffer: async () => (getCachedUser().proExpiresAt ? { ...TEST_OFFER, trialPeriod: null } : TEST_OFFER),
    async purchaseSubscription() {
      await updateCachedUser({ ...getCachedUser(), isPro: true, proExpiresAt: addDays(new Date(), 7).toISOString() });
      return 'active';
    },
    restorePurchases: async () => (getCachedUser().isPro ? 'active' : 'inactive'),
    manageSubscription: async () => undefined,
    startPurchaseSync: () => () => undefined,
  };
}

export const purchases = { createEntitlements: createLocalEntitlements };
