import { ApiError, type ErrorCode } from '@golf/core';
import { readJson } from '../../api/client';
import { NetworkError } from '../../api/errors';
import type { EntitlementsContext } from '../../services/purchases';
import { subscribeToReconnect } from '../../services/reconnect';
import type { StoreClient, StorePurchase } from '../../services/store-client';

const RETRY_DELAY_MS = 30_000;
const RETRYABLE_ERROR_CODES: readonly ErrorCode[] = ['internal', 'unavailable', 'rateLimited'];

export function isRetryableError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && RETRYABLE_ERROR_CODES.includes(error.code));
}

/** The transaction is finished only once the server has stored it; until then the store keeps it for a retry. */
export async function deliverPurchase(
  { api, updateCachedUser }: EntitlementsContext,
  storeId: string,
  purchase: StorePurchase,
): Promise<void> {
  const finishTransaction = (): Promise<void> => purchase.finishTransaction().catch(console.warn);
  try {
    const json = { store: storeId, token: purchase.token };
    await updateCachedUser(await readJson(api.subscriptions.purchases.$post({ json })));
  } catch (error) {
    const isStoredForOtherAccount = error instanceof ApiError && error.code === 'conflict';
    if (isStoredForOtherAccount) await finishTransaction();
    throw error;
  }
  await finishTransaction();
}

/** Delivers the store's purchases now, as they arrive, and after each failure. Returns the function that stops it. */
export function startPurchaseDelivery(context: EntitlementsContext, storeClient: StoreClient): () => void {
  const submittedTokens = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function deliverOnce(purchase: StorePurchase): Promise<void> {
    if (isStopped || submittedTokens.has(purchase.token)) return;
    submittedTokens.add(purchase.token);
    try {
      await deliverPurchase(context, storeClient.storeId, purchase);
    } catch (error) {
      // A refusal is shown when the user restores purchases.
      if (isStopped || !isRetryableError(error)) return;
      submittedTokens.delete(purchase.token);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(deliverListedPurchases, RETRY_DELAY_MS);
    }
  }

  function deliverListedPurchases(): void {
    storeClient.listPurchases().then((purchases) => Promise.all(purchases.map(deliverOnce)), console.warn);
  }

  const unsubscribeFromPurchases = storeClient.subscribeToPurchases(deliverOnce);
  const unsubscribeFromReconnect = subscribeToReconnect(context.network, deliverListedPurchases);
  deliverListedPurchases();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromPurchases();
    unsubscribeFromReconnect();
  };
}
