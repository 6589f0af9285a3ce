import { findUserPlayer, sortResultsForPlayer, type Round, type RoundResult } from '@golf/core';
import type { MatchViewProps } from '../scoring/match-status';

/** Lists the round's matches with their results, those that `userId` played first. */
export function listOwnMatchesFirst(round: Round, result: RoundResult, userId: string): MatchViewProps[] {
  const playerId = findUserPlayer(round, userId)?.id ?? null;
  return sortResultsForPlayer(result.matches, playerId).map((matchResult) => ({ round, matchResult }));
}
