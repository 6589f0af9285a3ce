import { findUserPlayer, getMatchPlayerIds, type Round, type RoundResult } from '@golf/core';
import type { MatchViewProps } from '../scoring/match-status';

/** Lists the round's matches with their results, those that `userId` played first. */
export function listOwnMatchesFirst(round: Round, result: RoundResult, userId: string): MatchViewProps[] {
  const playerId = findUserPlayer(round, userId)?.id;
  const isOwn = ({ matchResult }: MatchViewProps): boolean =>
    getMatchPlayerIds(matchResult.match).some((id) => id === playerId);
  return result.matches
    .map((matchResult) => ({ round, matchResult }))
    .sort((left, right) => Number(isOwn(right)) - Number(isOwn(left)));
}
