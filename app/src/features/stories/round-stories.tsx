import type { Round } from '@golf/core';
import type { ReactNode } from 'react';

export function RoundStories(_props: { round: Round; version: number }): ReactNode {
  return null;
}
