import { createServerEntitlements } from '../src/features/subscriptions/server-entitlements';
import type { PurchaseService } from '../src/services/purchases';
import { storeClient } from './store-client';

export const purchases: PurchaseService = {
  createEntitlements: (context) => createServerEntitlements(context, storeClient),
};
