import type { Round } from '@golf/core';
import type { ReactNode } from 'react';

export function GuestLinksSheet(_props: { round: Round; onClose(): void }): ReactNode {
  return null;
}
