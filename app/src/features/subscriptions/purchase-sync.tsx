import { useEffect, type ReactNode } from 'react';
import { useEntitlements } from './use-entitlements';

/** Delivers purchases that complete outside the Paywall for as long as the account is signed in. */
export function PurchaseSync(): ReactNode {
  const entitlements = useEntitlements();
  useEffect(() => entitlements.startPurchaseSync(), [entitlements]);
  return null;
}
