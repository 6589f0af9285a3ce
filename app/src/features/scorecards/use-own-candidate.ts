import type { PlayerCandidate } from '@golf/core';
import { useUser } from '../../account/context';

export function useOwnCandidate(): PlayerCandidate {
  const { id, displayName, handicapIndex } = useUser();
  return { name: displayName, handicapIndex, userId: id, guestId: null };
}
