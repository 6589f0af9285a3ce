import type { PlayerCandidate } from '@golf/core';

/** The user's friends and past guests at their current handicaps, cached for offline use. */
export function usePlayerCandidates(): PlayerCandidate[] {
  return [];
}
