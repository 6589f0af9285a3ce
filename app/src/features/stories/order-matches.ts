import { findUserPlayer, getItem, getMatchPlayerIds, type Round, type RoundResult } from '@golf/core';
import type { MatchViewProps } from '../scoring/match-banner';

/** Lists the round's matches with their results, those that `userId` played first. */
export function listOwnMatchesFirst(round: Round, result: RoundResult, userId: string): MatchViewProps[] {
  const playerId = findUserPlayer(round, userId)?.id;
  const isOwn = ({ match }: MatchViewProps): boolean => getMatchPlayerIds(match).some((id) => id === playerId);
  return round.matches
    .map((match, index) => ({ round, match, matchResult: getItem(result.matches, index) }))
    .sort((left, right) => Number(isOwn(right)) - Number(isOwn(left)));
}
