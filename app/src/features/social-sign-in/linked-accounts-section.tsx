import type { ReactNode } from 'react';

export function LinkedAccountsSection(): ReactNode {
  return null;
}
