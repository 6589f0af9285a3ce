import type { StoreListing, Subscription, User } from '@golf/core';
import type { ApiClient } from '../api/client';
import type { Network } from './services';

export interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Pricing {
  /** Formatted by the store, in the user's currency. */
  price: string;
  period: BillingPeriod;
  /** Null when the store account has already had its free trial. */
  trialPeriod: BillingPeriod | null;
}

export type Offer = StoreListing & Pricing;

export interface EntitlementStatus extends Pick<User, 'isPro' | 'proExpiresAt'> {
  /** Null without an active subscription, and in a last known status. */
  subscription: Subscription | null;
}

/** `pending` awaits approval or payment in the store. `undelivered` is paid, but has not reached the server yet. */
export type PurchaseOutcome = 'active' | 'inactive' | 'cancelled' | 'pending' | 'undelivered';

/** The paid tier of one signed-in account. Every change also updates the cached user's `isPro`. */
export interface Entitlements {
  /** The store of this device, or null where nothing can be bought. */
  storeId: string | null;
  presentPaywall(): void;
  /** Never rejects: when the server is slow or unreachable, it returns the last known status. */
  getStatus(): Promise<EntitlementStatus>;
  getOffer(): Promise<Offer>;
  purchaseSubscription(offer: Offer): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
  /** Delivers purchases that complete outside the Paywall. Returns the function that stops it. */
  startPurchaseSync(): () => void;
}

export interface EntitlementsContext {
  userId: string;
  api: ApiClient;
  network: Network;
  getCachedUser(): User | undefined;
  updateCachedUser(user: User): Promise<void>;
}

export interface PurchaseService {
  createEntitlements(context: EntitlementsContext): Entitlements;
}
