import { listPlayerCandidates, type PlayerCandidate } from '@golf/core';
import { useMemo } from 'react';
import { usePeople } from './use-people';

/** The user's friends and past guests at their current handicaps, cached for offline use. */
export function usePlayerCandidates(): PlayerCandidate[] {
  const { data: people } = usePeople();
  return useMemo(() => listPlayerCandidates(people ?? []), [people]);
}
