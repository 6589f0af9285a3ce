import type { StoreListing } from '@golf/core';
import { min } from 'date-fns/min';
import { z } from 'zod';
import type { Clock } from '../services';
import type { IdTokenVerifier } from '../social-sign-in/id-tokens';
import type { PlayApi } from './play-api';
import {
  createInvalidNotificationError,
  createInvalidPurchaseError,
  type Store,
  type SubscriptionReport,
} from './store';

interface GooglePlayOptions {
  listing: StoreListing;
  playApi: PlayApi;
  verifyPushToken: IdTokenVerifier;
  /** The service account of the Pub/Sub push subscription. Any Google account can get a token for any audience. */
  pushEmail: string;
  clock: Clock;
}

const GRACE_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
/** A cancelled subscription only stops renewing, and keeps its access until it expires. */
const ENTITLED_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED', GRACE_STATE];
/** The API always returns the current period, so the time of the request alone orders reports. */
const PERIOD_STARTED_AT = new Date(0);

const pushBodySchema = z.object({ message: z.object({ messageId: z.string(), data: z.base64() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

function readPurchaseToken(base64Data: string): string | undefined {
  const notification = developerNotificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
  return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken;
}

export function createGooglePlay({ listing, playApi, verifyPushToken, pushEmail, clock }: GooglePlayOptions): Store {
  async function fetchReport(purchaseToken: string): Promise<SubscriptionReport | null> {
    const requestedAt = clock.now();
    const purchase = await playApi.findPurchase(purchaseToken);
    const lineItem = purchase?.lineItems.find(({ productId }) => productId === listing.productId);
    if (!purchase || !lineItem) return null;

    const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
    const expiryTime = lineItem.expiryTime ?? requestedAt;
    const periodPhase = lineItem.offerPhase?.freeTrial ? 'trial' : 'paid';
    return {
      purchaseId: purchaseToken,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      phase: purchase.subscriptionState === GRACE_STATE ? 'grace' : periodPhase,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      expiresAt: isEntitled ? expiryTime : min([expiryTime, requestedAt]),
      periodStartedAt: PERIOD_STARTED_AT,
      reportedAt: requestedAt,
      replacedPurchaseId: purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken,
      needsAcknowledgement: isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  return {
    listing,

    async verifyPurchase(purchaseToken) {
      const report = await fetchReport(purchaseToken);
      if (!report) throw createInvalidPurchaseError();
      return report;
    },

    /** A notification only names a purchase; its state is always read from the API. */
    async verifyNotification({ body, authorization = '' }) {
      const claims = await verifyPushToken(authorization.replace(/^Bearer /i, ''));
      const isFromPushAccount = claims?.email === pushEmail && claims.email_verified === true;
      const message = pushBodySchema.safeParse(body).data?.message;
      if (!isFromPushAccount || !message) throw createInvalidNotificationError();

      const purchaseToken = readPurchaseToken(message.data);
      const report = purchaseToken ? await fetchReport(purchaseToken) : null;
      return report && { id: message.messageId, report };
    },

    async acknowledgePurchase(purchaseToken) {
      const report = await fetchReport(purchaseToken);
      if (report?.needsAcknowledgement) await playApi.acknowledgePurchase(listing.productId, purchaseToken);
    },
  };
}
