import { createServerEntitlements } from '../src/features/subscriptions/server-entitlements';
import type { PurchaseService } from '../src/services/purchases';

/** A browser honours a subscription, but has no store to buy one from. */
export const purchases: PurchaseService = {
  createEntitlements: (context) => createServerEntitlements(context, null),
};
