import { ApiError, requireDefined, type StoreListing } from '@golf/core';
import { router } from 'expo-router';
import { readJson } from '../../api/client';
import type { Entitlements, EntitlementsContext, EntitlementStatus, PurchaseOutcome } from '../../services/purchases';
import type { StoreClient } from '../../services/store-client';
import { deliverPurchase, isRetryableError, startPurchaseDelivery } from './purchase-delivery';

const STATUS_TIMEOUT_MS = 3000;

function rethrowStoreError(error: unknown): never {
  console.warn(error);
  throw new ApiError('unavailable', 'The store couldn’t do that. Check your connection and try again.');
}

async function fetchStatus({ api, updateCachedUser }: EntitlementsContext): Promise<EntitlementStatus> {
  const { user, subscription } = await readJson(api.subscriptions.status.$get());
  await updateCachedUser(user);
  return { isPro: user.isPro, proExpiresAt: user.proExpiresAt, subscription };
}

/** A response that arrives after the timeout still updates the cached user. */
function getStatusOrLastKnown(context: EntitlementsContext): Promise<EntitlementStatus> {
  return new Promise((resolve) => {
    const resolveLastKnown = (): void => {
      const { isPro = false, proExpiresAt = null } = context.getCachedUser() ?? {};
      resolve({ isPro, proExpiresAt, subscription: null });
    };
    const timer = setTimeout(resolveLastKnown, STATUS_TIMEOUT_MS);
    void fetchStatus(context)
      .then(resolve, resolveLastKnown)
      .finally(() => clearTimeout(timer));
  });
}

/** The server alone decides who has the paid tier. `storeClient` is null on a device without a store. */
export function createServerEntitlements(context: EntitlementsContext, storeClient: StoreClient | null): Entitlements {
  const getStoreClient = (): StoreClient => requireDefined(storeClient, 'storeClient');
  const getOutcome = (): PurchaseOutcome => (context.getCachedUser()?.isPro ? 'active' : 'inactive');
  const fetchListing = (): Promise<StoreListing> =>
    readJson(context.api.subscriptions.listings[':store'].$get({ param: { store: getStoreClient().storeId } }));

  return {
    storeId: storeClient?.storeId ?? null,
    presentPaywall: () => router.push('/paywall'),
    getStatus: () => getStatusOrLastKnown(context),

    async getOffer() {
      const listing = await fetchListing();
      const pricing = await getStoreClient().getPricing(listing.productId).catch(rethrowStoreError);
      return { ...listing, ...pricing };
    },

    async purchaseSubscription({ productId }) {
      const purchase = await getStoreClient().requestPurchase(productId, context.userId).catch(rethrowStoreError);
      if (purchase === 'cancelled' || purchase === 'pending') return purchase;
      try {
        await deliverPurchase(context, getStoreClient().storeId, purchase);
      } catch (error) {
        if (isRetryableError(error)) return 'undelivered';
        throw error;
      }
      return getOutcome();
    },

    async restorePurchases() {
      if ((await getStoreClient().refreshPurchases().catch(rethrowStoreError)) === 'cancelled') return 'cancelled';
      const purchases = await getStoreClient().listPurchases().catch(rethrowStoreError);
      for (const purchase of purchases) await deliverPurchase(context, getStoreClient().storeId, purchase);
      // The account may have subscribed through another store.
      await fetchStatus(context);
      return getOutcome();
    },

    async manageSubscription() {
      const { productId } = await fetchListing();
      await getStoreClient().openSubscriptionSettings(productId).catch(rethrowStoreError);
    },

    startPurchaseSync: () => (storeClient ? startPurchaseDelivery(context, storeClient) : () => undefined),
  };
}
