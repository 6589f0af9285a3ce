import {
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { requireDefined, type StoreListing } from '@golf/core';
import { z } from 'zod';
import type { AppStoreEnvironment } from './settings';
import {
  createInvalidNotificationError,
  createInvalidPurchaseError,
  type Store,
  type StoreNotification,
  type SubscriptionReport,
} from './store';

interface AppStoreOptions {
  listing: StoreListing;
  bundleId: string;
  appId: number;
  rootCertificates: Buffer[];
  environments: AppStoreEnvironment[];
  /** Checks certificate revocation with the OCSP hosts that Apple's certificates name. */
  hasOnlineChecks: boolean;
}

const ENVIRONMENTS = { Production: Environment.PRODUCTION, Sandbox: Environment.SANDBOX };

/** A transaction from the app lacks renewal info, so every notification about the same period outranks it. */
const APP_TRANSACTION_REPORTED_AT = new Date(0);

const notificationBodySchema = z.object({ signedPayload: z.string() });

function createReport(
  transaction: JWSTransactionDecodedPayload,
  renewalInfo: JWSRenewalInfoDecodedPayload,
  reportedAt: Date,
): SubscriptionReport {
  const periodEndTime = requireDefined(transaction.expiresDate, 'expiresDate');
  const graceEndTime = renewalInfo.gracePeriodExpiresDate ?? 0;
  const periodPhase = transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : 'paid';
  return {
    purchaseId: requireDefined(transaction.originalTransactionId, 'originalTransactionId'),
    accountId: transaction.appAccountToken?.toLowerCase(),
    phase: graceEndTime > periodEndTime ? 'grace' : periodPhase,
    willRenew: renewalInfo.autoRenewStatus !== AutoRenewStatus.OFF,
    expiresAt: new Date(transaction.revocationDate ?? Math.max(periodEndTime, graceEndTime)),
    periodStartedAt: new Date(requireDefined(transaction.purchaseDate, 'purchaseDate')),
    reportedAt,
  };
}

async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
  productId: string,
): Promise<StoreNotification | null> {
  const { notificationUUID, signedDate, data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  if (transaction.productId !== productId) return null;
  const renewalInfo = data.signedRenewalInfo ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo) : {};
  return {
    id: requireDefined(notificationUUID, 'notificationUUID'),
    report: createReport(transaction, renewalInfo, new Date(requireDefined(signedDate, 'signedDate'))),
  };
}

/** Runs `decode` with each environment's verifier until one accepts the data. Throws `rejectionError` if none does. */
async function decodeInAnyEnvironment<Decoded>(
  verifiers: SignedDataVerifier[],
  decode: (verifier: SignedDataVerifier) => Promise<Decoded>,
  rejectionError: Error,
): Promise<Decoded> {
  for (const verifier of verifiers) {
    try {
      return await decode(verifier);
    } catch (error) {
      const isRejection =
        error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      if (!isRejection) throw error;
    }
  }
  throw rejectionError;
}

export function createAppStore(options: AppStoreOptions): Store {
  const { listing, bundleId, appId, rootCertificates, environments, hasOnlineChecks } = options;
  const verifiers = environments.map(
    (name) => new SignedDataVerifier(rootCertificates, hasOnlineChecks, ENVIRONMENTS[name], bundleId, appId),
  );
  return {
    listing,

    async verifyPurchase(signedTransaction) {
      const transaction = await decodeInAnyEnvironment(
        verifiers,
        (verifier) => verifier.verifyAndDecodeTransaction(signedTransaction),
        createInvalidPurchaseError(),
      );
      if (transaction.productId !== listing.productId) throw createInvalidPurchaseError();
      return createReport(transaction, {}, APP_TRANSACTION_REPORTED_AT);
    },

    async verifyNotification({ body }) {
      const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) throw createInvalidNotificationError();
      return decodeInAnyEnvironment(
        verifiers,
        (verifier) => decodeNotification(verifier, signedPayload, listing.productId),
        createInvalidNotificationError(),
      );
    },
  };
}
