import { z } from 'zod';

export const storeParamSchema = z.object({ store: z.string().regex(/^[A-Za-z]{1,40}$/) });

/** `token` is the App Store's signed transaction or Google Play's purchase token. */
export const purchaseSchema = storeParamSchema.extend({ token: z.string().regex(/^\w[\w.-]{0,19999}$/) });

/** In `grace` a renewal has failed, and access continues while the store retries the payment. */
export type SubscriptionPhase = 'trial' | 'paid' | 'grace';

export interface Subscription {
  store: string;
  /** As it reads inside a sentence, such as "the App Store". */
  storeName: string;
  phase: SubscriptionPhase;
  willRenew: boolean;
}

/** What the server sells through one store. The price comes from the store itself. */
export interface StoreListing {
  storeName: string;
  productId: string;
  termsUrl: string;
  privacyUrl: string;
}
