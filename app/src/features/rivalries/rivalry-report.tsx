import type { ReactNode } from 'react';

export function RivalryReport(_props: { opponentId: string; opponentName: string }): ReactNode {
  return null;
}
