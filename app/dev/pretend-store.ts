import { createApiClient } from '../src/api/client';
import type { StoreClient, StorePurchase } from '../src/services/store-client';

const STORE_ID = 'pretendStore';
/** The browser profile plays the store account, which keeps its latest purchase and gets one trial. */
const TOKEN_KEY = `${STORE_ID}.token`;

function toStorePurchase(token: string): StorePurchase {
  return { token, finishTransaction: async () => undefined };
}

/** Sells without payment. server/dev/pretend-store.ts verifies its tokens. */
export const pretendStoreClient: StoreClient = {
  storeId: STORE_ID,

  getPricing: async () => ({
    price: '$39.99',
    period: { count: 1, unit: 'year' },
    trialPeriod: localStorage.getItem(TOKEN_KEY) ? null : { count: 1, unit: 'week' },
  }),

  async requestPurchase(_productId, accountId) {
    const phase = localStorage.getItem(TOKEN_KEY) ? 'paid' : 'trial';
    const token = `${phase}.${accountId}.${crypto.randomUUID()}`;
    localStorage.setItem(TOKEN_KEY, token);
    return toStorePurchase(token);
  },

  async listPurchases() {
    const token = localStorage.getItem(TOKEN_KEY);
    return token ? [toStorePurchase(token)] : [];
  },

  refreshPurchases: async () => 'refreshed',
  subscribeToPurchases: () => () => undefined,

  async openSubscriptionSettings() {
    const lapsedToken = localStorage.getItem(TOKEN_KEY);
    if (!lapsedToken) return window.alert('Pretend store: this subscription was bought in another browser.');
    if (!window.confirm('Pretend store: let this subscription lapse now?')) return;
    const api = createApiClient({ serverUrl: window.location.origin });
    await api.subscriptions.notifications[':store'].$post({ param: { store: STORE_ID }, json: { lapsedToken } });
  },
};
