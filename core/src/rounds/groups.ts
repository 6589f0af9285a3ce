import type { MatchResult, RoundResult } from '../formats/result';
import { listRoundBalls, type Ball } from './ball';
import type { PublicRound } from './round';

/** Lists the playing groups in order, with the group of `playerId` first. */
export function listGroups(round: PublicRound, playerId: string | null): number[] {
  const groups = round.players.map((player) => player.group).sort((left, right) => left - right);
  const ownGroups = round.players.filter((player) => player.id === playerId).map((player) => player.group);
  return [...new Set([...ownGroups, ...groups])];
}

function getGroupPlayerIds(round: PublicRound, group: number): Set<string> {
  return new Set(round.players.filter((player) => player.group === group).map((player) => player.id));
}

/** A shared ball belongs to the group of each of its players. */
export function listGroupBalls(round: PublicRound, group: number): Ball[] {
  const playerIds = getGroupPlayerIds(round, group);
  return listRoundBalls(round).filter((ball) => ball.playerIds.some((id) => playerIds.has(id)));
}

/** Puts the matches of `playerId` first, and side matches after main matches. */
export function sortResultsForPlayer(matchResults: readonly MatchResult[], playerId: string | null): MatchResult[] {
  const isOwnMatch = ({ points }: MatchResult): boolean => playerId !== null && playerId in points;
  return [...matchResults].sort(
    (left, right) =>
      Number(isOwnMatch(right)) - Number(isOwnMatch(left)) || Number(left.match.isSide) - Number(right.match.isSide),
  );
}

/** Lists the results of the matches with a player in `group`, in the order of `sortResultsForPlayer`. */
export function listGroupResults(
  round: PublicRound,
  result: RoundResult,
  group: number,
  playerId: string | null,
): MatchResult[] {
  const playerIds = [...getGroupPlayerIds(round, group)];
  const groupResults = result.matches.filter(({ points }) => playerIds.some((id) => id in points));
  return sortResultsForPlayer(groupResults, playerIds.find((id) => id === playerId) ?? null);
}
