import { z } from 'zod';
import type { Feature, JobHandler } from '../feature';
import { getStore } from './store';
import { listSubscriptions } from './subscriptions';

const acknowledgementSchema = z.object({ store: z.string(), purchaseId: z.string() });

/** Google Play refunds a purchase that is not acknowledged within three days. */
const acknowledgePurchase: JobHandler = async ({ stores }, payload) => {
  const { store, purchaseId } = acknowledgementSchema.parse(payload);
  await getStore(stores, store).acknowledgePurchase?.(purchaseId);
};

export const subscriptionsFeature: Feature = {
  jobs: { acknowledgePurchase },
  exportUserData: async ({ db }, userId) => ({ subscriptions: await listSubscriptions(db, userId) }),
};
