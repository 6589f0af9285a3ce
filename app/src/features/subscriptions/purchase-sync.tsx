import type { ReactNode } from 'react';

export function PurchaseSync(): ReactNode {
  return null;
}
