import type { PublicRound, RoundResult } from '@golf/core';
import type { ReactNode } from 'react';

export function ShareCardButton(_props: { round: PublicRound; result: RoundResult }): ReactNode {
  return null;
}
