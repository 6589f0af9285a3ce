import { randomUUID } from 'node:crypto';
import { idSchema } from '@golf/core';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import type { Clock, ExternalServices } from '../src/services';
import {
  createInvalidNotificationError,
  createInvalidPurchaseError,
  type Store,
  type SubscriptionReport,
} from '../src/subscriptions/store';

const DAY_COUNT_BY_PHASE = { trial: 7, paid: 365 };

/** app/dev/pretend-store.ts makes tokens of the form `{phase}.{accountId}.{random id}`. */
const tokenPartsSchema = z.tuple([z.enum(['trial', 'paid']), idSchema, idSchema]);
const lapseSchema = z.object({ lapsedToken: z.string() });

function createPretendStore(clock: Clock): Store {
  function createReport(token: string): SubscriptionReport {
    const tokenParts = tokenPartsSchema.safeParse(token.split('.')).data;
    if (!tokenParts) throw createInvalidPurchaseError();
    const [phase, accountId] = tokenParts;
    return {
      purchaseId: token,
      accountId,
      phase,
      willRenew: true,
      expiresAt: addDays(clock.now(), DAY_COUNT_BY_PHASE[phase]),
      // With constant times only a token's first report is stored, so a restore does not extend it.
      periodStartedAt: new Date(0),
      reportedAt: new Date(0),
    };
  }

  return {
    listing: {
      storeName: 'the pretend store',
      productId: 'pro',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    verifyPurchase: async (token) => createReport(token),
    async verifyNotification({ body }) {
      const lapsedToken = lapseSchema.safeParse(body).data?.lapsedToken;
      if (!lapsedToken) throw createInvalidNotificationError();
      const now = clock.now();
      return {
        id: randomUUID(),
        report: { ...createReport(lapsedToken), willRenew: false, expiresAt: now, reportedAt: now },
      };
    },
  };
}

/** Adds the verifier of the dev entry's store, which accepts every well-formed purchase. */
export function addPretendStore(services: ExternalServices): ExternalServices {
  return { ...services, stores: new Map(services.stores).set('pretendStore', createPretendStore(services.clock)) };
}
