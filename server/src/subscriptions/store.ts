import { ApiError, type StoreListing, type SubscriptionPhase } from '@golf/core';

/** What a store reported about one subscription. Reports are ordered by `periodStartedAt`, then `reportedAt`. */
export interface SubscriptionReport {
  /** The store's id, which stays the same across renewals. */
  purchaseId: string;
  /** The user id that the app attached to the purchase. A purchase made outside the app has none. */
  accountId?: string;
  phase: SubscriptionPhase;
  willRenew: boolean;
  /** The end of access, after any grace period or refund. */
  expiresAt: Date;
  periodStartedAt: Date;
  reportedAt: Date;
  /** An earlier purchase that this one supersedes. */
  replacedPurchaseId?: string;
  needsAcknowledgement?: boolean;
}

export interface StoreNotification {
  id: string;
  report: SubscriptionReport;
}

export interface NotificationRequest {
  body: unknown;
  authorization: string | undefined;
}

/** The server's side of an app store. The `verify` methods throw an `ApiError` for input that is not authentic. */
export interface Store {
  listing: StoreListing;
  verifyPurchase(token: string): Promise<SubscriptionReport>;
  /** Returns null for an authentic notification that does not concern the subscription, such as a test. */
  verifyNotification(request: NotificationRequest): Promise<StoreNotification | null>;
  acknowledgePurchase?(purchaseId: string): Promise<void>;
}

/** The configured stores, by id. */
export type Stores = ReadonlyMap<string, Store>;

export function getStore(stores: Stores, storeId: string): Store {
  const store = stores.get(storeId);
  if (!store) throw new ApiError('notFound', 'Golf Match Pro isn’t on sale in this store yet.');
  return store;
}

export function createInvalidPurchaseError(): ApiError {
  return new ApiError('invalid', 'The store didn’t confirm that purchase. Try Restore purchases.');
}

export function createInvalidNotificationError(): ApiError {
  return new ApiError('forbidden', 'The notification failed verification.');
}
