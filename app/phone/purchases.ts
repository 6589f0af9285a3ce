import type { PurchaseService } from '../src/services/purchases';

export const purchases: PurchaseService = {};
