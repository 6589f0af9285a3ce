import { requireDefined } from '@golf/core';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { StoreClient, StorePurchase } from '../src/services/store-client';
import { hasErrorCode } from './native-errors';
import { getProductPricing, selectPlayOffer } from './store-pricing';

/** Runs before every call, because the store can close the connection at any time. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function fetchSubscription(productId: string): Promise<ProductSubscription> {
  await connectToStore();
  const [product] = (await fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error(`The store has no subscription with productId ${productId}`);
  return product;
}

function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

function toStorePurchase(purchase: Purchase): StorePurchase {
  return {
    token: requireDefined(purchase.purchaseToken, 'purchaseToken'),
    async finishTransaction() {
      // On Android finishing means acknowledging, which the server does from a job.
      if (Platform.OS === 'ios') await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

function createPurchaseRequest(product: ProductSubscription, accountId: string): RequestSubscriptionPropsByPlatforms {
  const sku = product.id;
  if (product.platform === 'ios') return { apple: { sku, appAccountToken: accountId } };
  const offerToken = requireDefined(selectPlayOffer(product).offerTokenAndroid, 'offerTokenAndroid');
  return { google: { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers: [{ sku, offerToken }] } };
}

/** expo-iap reports the outcome through its listeners, not through the result of `requestPurchase`. */
async function runPurchaseFlow(product: ProductSubscription, accountId: string): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      const handlePurchase = (purchase: Purchase): void => {
        if (purchase.productId === product.id) resolve(purchase);
      };
      // StoreKit answers a current subscriber with the existing transaction, which expo-iap would drop as a duplicate.
      listeners.push(purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }));
      listeners.push(purchaseErrorListener(reject));
      requestPurchase({ type: 'subs', request: createPurchaseRequest(product, accountId) }).catch(reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

async function listPurchases(): Promise<StorePurchase[]> {
  await connectToStore();
  const unfinishedPurchases = Platform.OS === 'ios' ? await getPendingTransactionsIOS() : [];
  const purchases = [...unfinishedPurchases, ...(await getAvailablePurchases())];
  const purchaseById = new Map(purchases.map((purchase) => [purchase.id, purchase]));
  return [...purchaseById.values()].filter(isPaid).map(toStorePurchase);
}

export const storeClient: StoreClient = {
  storeId: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  listPurchases,
  getPricing: async (productId) => getProductPricing(await fetchSubscription(productId)),

  async requestPurchase(productId, accountId) {
    const product = await fetchSubscription(productId);
    try {
      const purchase = await runPurchaseFlow(product, accountId);
      return isPaid(purchase) ? toStorePurchase(purchase) : 'pending';
    } catch (error) {
      if (isUserCancelledError(error)) return 'cancelled';
      if (hasErrorCode(error, ErrorCode.DeferredPayment) || hasErrorCode(error, ErrorCode.Pending)) return 'pending';
      const [ownedPurchase] = hasErrorCode(error, ErrorCode.AlreadyOwned) ? await listPurchases() : [];
      if (ownedPurchase) return ownedPurchase;
      throw error;
    }
  },

  async refreshPurchases() {
    await connectToStore();
    try {
      await restorePurchases();
      return 'refreshed';
    } catch (error) {
      if (isUserCancelledError(error)) return 'cancelled';
      throw error;
    }
  },

  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (isPaid(purchase)) listener(toStorePurchase(purchase));
    });
    return () => subscription.remove();
  },

  async openSubscriptionSettings(productId) {
    await connectToStore();
    await deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
