import type { PlayerCandidate } from '@golf/core';
import type { ReactNode } from 'react';

export function PlayerSuggestions(_props: {
  addedPeople: readonly Pick<PlayerCandidate, 'userId' | 'guestId'>[];
  onAdd(candidate: PlayerCandidate): void;
}): ReactNode {
  return null;
}
