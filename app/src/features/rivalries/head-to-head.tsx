import type { Round } from '@golf/core';
import type { ReactNode } from 'react';

export function HeadToHead(_props: { round: Round }): ReactNode {
  return null;
}
