import type { Pricing } from './purchases';

export interface StorePurchase {
  /** The proof of purchase that the server verifies. */
  token: string;
  /** Stops the store from delivering the purchase again. */
  finishTransaction(): Promise<void>;
}

/** The device's side of an app store. */
export interface StoreClient {
  storeId: string;
  getPricing(productId: string): Promise<Pricing>;
  /** The store records `accountId` in the purchase, which binds it to that account. */
  requestPurchase(productId: string, accountId: string): Promise<StorePurchase | 'cancelled' | 'pending'>;
  /** Returns the active and the unfinished purchases, without prompting the user. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Reloads the purchases from the store, which may ask the user to sign in to it. */
  refreshPurchases(): Promise<'refreshed' | 'cancelled'>;
  /** Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(productId: string): Promise<void>;
}
