import type { Match, MatchResult, PublicRound } from '@golf/core';
import type { ReactNode } from 'react';

export function MatchSwing(_props: { round: PublicRound; match: Match; matchResult: MatchResult }): ReactNode {
  return null;
}
